import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/hooks/haptics';
import { useScriptExport } from '@/hooks/use-script-export';
import { useScriptMutations } from '@/hooks/use-script-mutations';
import { useShowWriteError } from '@/hooks/use-show-write-error';
import { useDatabase, useDraftManager } from '@/providers/journal-provider';
import { useOverlayActions } from '@/providers/overlay-provider';
import { useShowToast } from '@/providers/toast-provider';
import { getScriptDetails } from '@/services/script-details-service';
import { isBlankText } from '@/services/script-draft';

import { RealizedSheet } from './realized-sheet';
import type { ScriptAction } from './script-menu';

/** Notes typed in a realized sheet that was then dismissed, by script id. */
const unsubmittedNotes = new Map<string, string>();

/** Returns a function that runs a menu action on a script, with its sheet or confirmation. */
export function useScriptActions(): (action: ScriptAction, scriptId: string) => void {
	const { t } = useTranslation();
	const database = useDatabase();
	const draftManager = useDraftManager();
	const { presentSheet, requestConfirmation } = useOverlayActions();
	const { markRealized, unmarkRealized, deleteWithUndo } = useScriptMutations();
	const exportScript = useScriptExport();
	const showToast = useShowToast();
	const showWriteError = useShowWriteError();

	async function presentRealizedSheet(id: string): Promise<void> {
		await draftManager.saveAllDrafts();
		const details = await getScriptDetails(database, id);
		if (details === null) {
			const draft = draftManager.getDraft(id);
			const isUnsaved = draft !== undefined && !isBlankText(draft.getText());
			return showToast(t(isUnsaved ? 'scriptActions.saveFirst' : 'scriptActions.writeFirst'));
		}
		await presentSheet((close) => (
			<RealizedSheet
				writtenAt={new Date(details.createdAt)}
				initialNote={unsubmittedNotes.get(id) ?? ''}
				onNoteChange={(note) => unsubmittedNotes.set(id, note)}
				onSubmit={async (realization) => {
					if (!(await markRealized(id, realization))) return;
					unsubmittedNotes.delete(id);
					playSuccessHaptic();
					close();
				}}
			/>
		));
	}

	async function confirmUnmarking(id: string): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('realized.unmarkTitle'),
			message: t('realized.unmarkMessage'),
			confirmLabel: t('scriptActions.unmarkRealized'),
		});
		if (isConfirmed) await unmarkRealized(id);
	}

	async function confirmDeletion(id: string): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('scriptActions.deleteTitle'),
			message: t('scriptActions.deleteMessage'),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) await deleteWithUndo(id);
	}

	const handlers: Record<ScriptAction, (id: string) => Promise<void>> = {
		markRealized: presentRealizedSheet,
		unmarkRealized: confirmUnmarking,
		exportText: (id) => exportScript(id, 'txt'),
		exportPdf: (id) => exportScript(id, 'pdf'),
		delete: confirmDeletion,
	};
	return (action, scriptId) => void handlers[action](scriptId).catch(showWriteError);
}
