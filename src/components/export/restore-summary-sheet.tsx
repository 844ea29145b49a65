import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { RestoreSummary } from '@/types/transfer';

import { IconDisc } from '../ui/icon-disc';
import { ListRow } from '../ui/list-row';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';

interface RestoreSummarySheetProps {
	readonly summary: RestoreSummary;
	readonly onClose: () => void;
}

export function RestoreSummarySheet({ summary, onClose }: RestoreSummarySheetProps): ReactNode {
	const { t } = useTranslation();
	const { addedCount, existingCount, updatedCount, conflictCount } = summary;
	const outcome = addedCount + updatedCount + conflictCount > 0 ? 'restored' : 'unchanged';
	const title = t(`backup.summary.${outcome}Title`);
	useAnnouncement(title);

	return (
		<>
			<IconDisc icon={Check} size="small" />
			<SheetHeader title={title} description={t(`backup.summary.${outcome}Message`)} />
			<View>
				<ListRow
					icon={Plus}
					label={t('backup.summary.added')}
					value={t('common.scriptCount', { count: addedCount })}
				/>
				<ListRow
					icon={Library}
					label={t('backup.summary.existing')}
					value={t('common.scriptCount', { count: existingCount })}
				/>
				{updatedCount > 0 && (
					<ListRow
						icon={Tag}
						label={t('backup.summary.updated')}
						description={t('backup.summary.updatedHint')}
						value={t('common.scriptCount', { count: updatedCount })}
					/>
				)}
				{conflictCount > 0 && (
					<ListRow
						icon={Copy}
						label={t('backup.summary.conflicts')}
						description={t('backup.summary.conflictsHint')}
						value={t('common.scriptCount', { count: conflictCount })}
					/>
				)}
			</View>
			<PillButton label={t('common.done')} onPress={onClose} />
		</>
	);
}
