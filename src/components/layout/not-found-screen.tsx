import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from './scroll-page';
import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

export function NotFoundScreen({
	subject = 'page',
}: {
	readonly subject?: 'page' | 'script';
}): ReactNode {
	const { t } = useTranslation();
	const isScript = subject === 'script';
	return (
		<ScrollPage className="justify-center">
			<StatusMessage
				picture={<IconDisc icon={Compass} />}
				title={t(isScript ? 'notFound.scriptTitle' : 'notFound.title')}
				message={t(isScript ? 'notFound.scriptMessage' : 'notFound.message')}
			>
				<PillButton label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
			</StatusMessage>
		</ScrollPage>
	);
}
