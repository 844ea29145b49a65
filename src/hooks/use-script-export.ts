import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/dependencies-context';
import { useDatabase, useDraftManager } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import { isBlankText } from '@/services/script-draft';
import { exportScript } from '@/services/transfer/export-service';
import { getLatestScript } from '@/services/transfer/latest-script';
import { getFailureReason } from '@/services/transfer/transfer-error';
import type { ExportFormat } from '@/types/file-sharer';
import type { TransferFailureReason } from '@/types/transfer';

import { useIsPro } from './use-entitlement';
import { useExclusiveTransfer } from './use-exclusive-transfer';
import { useLanguage } from './use-language';

/** A PDF that takes longer than this gets a toast, so that the tap does not seem lost. */
const SLOW_PDF_DELAY_MS = 700;

function getFailureKey(reason: TransferFailureReason): 'diskFull' | 'printTimeout' | 'unknown' {
	if (reason === 'disk-full') return 'diskFull';
	return reason === 'print-timeout' ? 'printTimeout' : 'unknown';
}

/** Returns a function that offers one script to the share sheet, and reports its own failures. */
export function useScriptExport(): (scriptId: string, format: ExportFormat) => Promise<void> {
	const { t } = useTranslation();
	const { fileSharer } = useDependencies();
	const database = useDatabase();
	const draftManager = useDraftManager();
	const language = useLanguage();
	const isPro = useIsPro();
	const showToast = useShowToast();
	const runExclusively = useExclusiveTransfer();

	async function shareScript(scriptId: string, format: ExportFormat): Promise<void> {
		const script = await getLatestScript(database, draftManager, scriptId);
		if (script === null || isBlankText(script)) return showToast(t('scriptActions.writeFirst'));

		const slowPdfTimer = setTimeout(() => {
			if (format === 'pdf') showToast(t('export.preparingPdf'));
		}, SLOW_PDF_DELAY_MS);
		const file = await exportScript(script, format, { fileSharer, language }).finally(() =>
			clearTimeout(slowPdfTimer),
		);
		await fileSharer.shareFile(file, format);
	}

	return async function startExport(scriptId, format): Promise<void> {
		if (format === 'pdf' && !isPro) return router.navigate('/pro');
		try {
			await runExclusively(() => shareScript(scriptId, format));
		} catch (error) {
			showToast(
				t(`export.scriptFailures.${getFailureKey(getFailureReason(error, fileSharer))}`),
				{
					label: t('common.retry'),
					onPress: () => void startExport(scriptId, format),
				},
			);
		}
	};
}
