import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/constants/app-version';
import { useIsPro } from '@/hooks/use-entitlement';
import { useSendFeedback } from '@/hooks/use-send-feedback';

import { useOpenRestorePurchaseSheet } from '../pro/restore-purchase-sheet';
import { GroupedList } from '../ui/grouped-list';
import { ListRow } from '../ui/list-row';

export function SupportSection(): ReactNode {
	const { t } = useTranslation();
	const isPro = useIsPro();
	const openRestoreSheet = useOpenRestorePurchaseSheet();
	const sendFeedback = useSendFeedback();
	return (
		<GroupedList title={t('settings.about')}>
			{!isPro && (
				<ListRow
					icon={RotateCcw}
					label={t('restorePurchase.title')}
					onPress={openRestoreSheet}
				/>
			)}
			<ListRow icon={Mail} label={t('feedback.title')} onPress={() => void sendFeedback()} />
			<ListRow
				icon={FileText}
				label={t('terms.title')}
				onPress={() => router.navigate('/terms')}
			/>
			<ListRow icon={Info} label={t('settings.version')} value={APP_VERSION} />
		</GroupedList>
	);
}
