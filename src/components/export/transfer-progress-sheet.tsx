import { Spinner } from 'heroui-native/spinner';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useThemeColor } from '@/hooks/use-theme-color';
import type { TransferKind, TransferProgress } from '@/types/transfer';

import { AppText } from '../ui/app-text';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';

/** Returns undefined while printing, since the renderer reports no progress. */
function calculatePercent(progress: TransferProgress | null): number | undefined {
	if (progress?.phase === 'printing') return undefined;
	if (progress?.phase !== 'copying') return 0;
	return Math.round((100 * progress.completedCount) / Math.max(progress.totalCount, 1));
}

interface TransferProgressSheetProps {
	readonly kind: TransferKind;
	/** Holds null until the first report. */
	readonly progressStore: StoreApi<TransferProgress | null>;
	readonly onCancel: () => void;
}

export function TransferProgressSheet({
	kind,
	progressStore,
	onCancel,
}: TransferProgressSheetProps): ReactNode {
	const { t } = useTranslation();
	const progress = useStore(progressStore);
	const [isCancelling, setIsCancelling] = useState(false);
	const spinnerColor = useThemeColor('muted');
	const title = t(`export.progress.${kind}`);
	const percent = calculatePercent(progress);
	useAnnouncement(title);

	return (
		<>
			<SheetHeader title={title} />
			<View className="gap-3 pb-2">
				{percent !== undefined && (
					<View
						accessible
						role="progressbar"
						aria-label={title}
						aria-valuemin={0}
						aria-valuemax={100}
						aria-valuenow={percent}
						className="h-2 overflow-hidden rounded-full bg-default"
					>
						<View
							className="h-full rounded-full bg-foreground"
							style={{ width: `${percent}%` }}
						/>
					</View>
				)}
				<View className="flex-row items-center gap-2">
					<Spinner size="sm" color={spinnerColor} aria-hidden />
					<AppText variant="detail" tone="muted" className="flex-1">
						{progress
							? t(`export.progress.${progress.phase}`, { ...progress })
							: t('export.progress.starting')}
					</AppText>
				</View>
			</View>
			<PillButton
				variant="secondary"
				label={t('common.cancel')}
				isDisabled={isCancelling}
				onPress={() => {
					setIsCancelling(true);
					onCancel();
				}}
			/>
		</>
	);
}
