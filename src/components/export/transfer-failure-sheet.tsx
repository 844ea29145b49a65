import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PDF_CHARACTER_COUNT, MAX_PDF_SCRIPT_COUNT } from '@/constants/pdf-limits';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TransferFailureReason } from '@/types/transfer';

import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';

const RECOVERY_LABEL_KEYS = {
	retry: 'common.retry',
	'choose-file': 'backup.chooseAnother',
	'export-text': 'export.exportAsText',
} as const;

export type RecoveryAction = keyof typeof RECOVERY_LABEL_KEYS;

type ReportedReason = Exclude<TransferFailureReason, 'cancelled'>;

const FAILURES: Record<ReportedReason, { icon: LucideIcon; actions: readonly RecoveryAction[] }> = {
	'disk-full': { icon: HardDrive, actions: ['retry'] },
	'empty-library': { icon: PenLine, actions: [] },
	'pdf-too-large': { icon: BookOpen, actions: ['export-text'] },
	'print-timeout': { icon: Hourglass, actions: ['export-text', 'retry'] },
	'backup-empty': { icon: FileX, actions: ['choose-file'] },
	'backup-foreign': { icon: FileX, actions: ['choose-file'] },
	'backup-damaged': { icon: FileX, actions: ['choose-file'] },
	'backup-invalid-rows': { icon: FileX, actions: ['choose-file'] },
	'backup-newer-version': { icon: CircleArrowUp, actions: [] },
	unknown: { icon: CircleAlert, actions: ['retry'] },
};

interface TransferFailureSheetProps {
	readonly reason: ReportedReason;
	readonly onClose: (action?: RecoveryAction) => void;
}

export function TransferFailureSheet({ reason, onClose }: TransferFailureSheetProps): ReactNode {
	const { t } = useTranslation();
	const { icon, actions } = FAILURES[reason];
	const title = t(`export.failures.${reason}.title`);
	const message = t(`export.failures.${reason}.message`, {
		scriptLimit: MAX_PDF_SCRIPT_COUNT,
		characterLimit: MAX_PDF_CHARACTER_COUNT,
	});
	useAnnouncement(`${title}\n${message}`);

	return (
		<>
			<IconDisc icon={icon} size="small" />
			<SheetHeader title={title} description={message} />
			<View className="gap-3 pt-2">
				{actions.map((action, index) => (
					<PillButton
						key={action}
						variant={index === 0 ? 'primary' : 'secondary'}
						label={t(RECOVERY_LABEL_KEYS[action])}
						onPress={() => onClose(action)}
					/>
				))}
				<PillButton
					variant="secondary"
					label={t(actions.length > 0 ? 'common.cancel' : 'common.done')}
					onPress={onClose}
				/>
			</View>
		</>
	);
}
