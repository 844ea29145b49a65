import { useTranslation } from 'react-i18next';

import { useExclusiveTransfer } from '@/hooks/use-exclusive-transfer';
import { useLanguage } from '@/hooks/use-language';
import { useRefreshJournal } from '@/hooks/use-refresh-journal';
import { useUpdateSettings } from '@/hooks/use-settings-query';
import { useDependencies } from '@/providers/dependencies-context';
import { useDatabase, useDraftManager } from '@/providers/journal-provider';
import { useOverlayActions } from '@/providers/overlay-provider';
import { useShowToast } from '@/providers/toast-provider';
import { startSearchIndexing } from '@/services/search-index-service';
import { createBackup } from '@/services/transfer/backup-service';
import { exportLibrary } from '@/services/transfer/export-service';
import { requireLibraryStats } from '@/services/transfer/library-batches';
import { restoreBackup } from '@/services/transfer/restore-service';
import { getFailureReason } from '@/services/transfer/transfer-error';
import type { ExportFormat } from '@/types/file-sharer';
import type { TransferKind } from '@/types/transfer';

import { ExportFormatSheet } from './export-format-sheet';
import { RestoreSummarySheet } from './restore-summary-sheet';
import { type RecoveryAction, TransferFailureSheet } from './transfer-failure-sheet';
import { useProgressSheet } from './use-progress-sheet';

/** Returns a function that takes the user through a whole-library transfer, failures included. */
export function useLibraryTransfers(): (kind: TransferKind) => void {
	const { t } = useTranslation();
	const { fileSharer, backupFiles } = useDependencies();
	const { presentSheet, requestConfirmation } = useOverlayActions();
	const database = useDatabase();
	const draftManager = useDraftManager();
	const language = useLanguage();
	const refreshJournal = useRefreshJournal();
	const updateSettings = useUpdateSettings();
	const showToast = useShowToast();
	const runExclusively = useExclusiveTransfer();
	const runWithProgress = useProgressSheet();

	async function shareLibrary(format: ExportFormat): Promise<void> {
		const file = await runWithProgress('export', (options) =>
			exportLibrary(database, format, { fileSharer, language, ...options }),
		);
		await fileSharer.shareFile(file, format);
	}

	async function chooseFormatAndShare(): Promise<void> {
		await requireLibraryStats(database);
		const format = await presentSheet<ExportFormat>((close) => (
			<ExportFormatSheet onSelect={close} />
		));
		if (format) await runWithRecovery('export', () => shareLibrary(format));
	}

	async function shareBackup(): Promise<void> {
		const file = await runWithProgress('backup', (options) =>
			createBackup(database, { fileSharer, backupFiles, language, ...options }),
		);
		await fileSharer.shareFile(file, 'foretold');
		await updateSettings({ lastBackupAt: new Date().toISOString() });
	}

	async function pickAndRestore(): Promise<void> {
		const uri = await backupFiles.pickFile();
		if (uri === null) return;
		const summary = await runWithProgress('restore', (options) =>
			restoreBackup(database, uri, { fileSharer, backupFiles, ...options }).finally(
				async () => {
					// An interrupted restore has added scripts too.
					await refreshJournal();
					startSearchIndexing(database);
				},
			),
		);
		await presentSheet((close) => <RestoreSummarySheet summary={summary} onClose={close} />);
	}

	async function runWithRecovery(kind: TransferKind, flow: () => Promise<void>): Promise<void> {
		try {
			await flow();
		} catch (error) {
			const reason = getFailureReason(error, fileSharer);
			if (reason === 'cancelled') {
				if (kind === 'restore') showToast(t('backup.restoreStopped'));
				return;
			}
			const action = await presentSheet<RecoveryAction>((close) => (
				<TransferFailureSheet reason={reason} onClose={close} />
			));
			if (action === 'export-text') await runWithRecovery(kind, () => shareLibrary('txt'));
			else if (action) await runWithRecovery(kind, flow);
		}
	}

	async function runTransfer(kind: TransferKind): Promise<void> {
		await draftManager.saveAllDrafts();
		if (kind !== 'restore' && draftManager.hasUnsavedDrafts()) {
			const isConfirmed = await requestConfirmation({
				title: t('export.unsaved.title'),
				message: t('export.unsaved.message'),
				confirmLabel: t('export.unsaved.confirm'),
			});
			if (!isConfirmed) return;
		}
		const flows = {
			export: chooseFormatAndShare,
			backup: shareBackup,
			restore: pickAndRestore,
		};
		await runWithRecovery(kind, flows[kind]);
	}

	return (kind) => void runExclusively(() => runTransfer(kind));
}
