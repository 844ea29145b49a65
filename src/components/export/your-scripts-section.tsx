import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '@/hooks/use-entitlement';
import { useLanguage } from '@/hooks/use-language';
import { useSettingsQuery } from '@/hooks/use-settings-query';
import { useToday } from '@/hooks/use-today';
import { formatRecentDate } from '@/i18n/date-format';

import { useLibraryTransfers } from './use-library-transfers';
import { GroupedList } from '../ui/grouped-list';
import { ListRow } from '../ui/list-row';

export function YourScriptsSection(): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const today = useToday();
	const isPro = useIsPro();
	const lastBackupAt = useSettingsQuery().data?.lastBackupAt;
	const startTransfer = useLibraryTransfers();

	const backupStatus = lastBackupAt
		? t('backup.lastBackup', {
				date: formatRecentDate(new Date(lastBackupAt), language, today),
			})
		: t('backup.noBackup');

	return (
		<GroupedList title={t('export.sectionTitle')} footnote={t('export.sectionNote')}>
			<ListRow
				icon={FileDown}
				label={t('export.library')}
				badge={isPro ? undefined : t('common.pro')}
				onPress={() => (isPro ? startTransfer('export') : router.navigate('/pro'))}
			/>
			<ListRow
				icon={Archive}
				label={t('backup.create')}
				description={backupStatus}
				onPress={() => startTransfer('backup')}
			/>
			<ListRow
				icon={ArchiveRestore}
				label={t('backup.restore')}
				onPress={() => startTransfer('restore')}
			/>
		</GroupedList>
	);
}
