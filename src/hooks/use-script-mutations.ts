import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase, useDraftManager } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import {
	deleteScript,
	markScriptRealized,
	undoScriptDeletion,
	unmarkScriptRealized,
} from '@/services/script-service';
import { startSearchIndexing } from '@/services/search-index-service';
import type { Realization } from '@/types/script';

import { useRefreshScript } from './use-refresh-script';
import { useShowWriteError } from './use-show-write-error';

/** Each function resolves with whether its write committed, and shows a toast if it did not. */
interface ScriptMutations {
	readonly markRealized: (id: string, realization: Realization) => Promise<boolean>;
	readonly unmarkRealized: (id: string) => Promise<boolean>;
	/** Deletes the script and offers Undo in a toast. */
	readonly deleteWithUndo: (id: string) => Promise<boolean>;
}

export function useScriptMutations(): ScriptMutations {
	const { t } = useTranslation();
	const database = useDatabase();
	const draftManager = useDraftManager();
	const refreshScript = useRefreshScript();
	const showToast = useShowToast();
	const showWriteError = useShowWriteError();

	return useMemo(() => {
		async function writeScript(id: string, write: () => Promise<void>): Promise<boolean> {
			try {
				await write();
			} catch (error) {
				showWriteError(error);
				return false;
			}
			await refreshScript(id);
			startSearchIndexing(database);
			return true;
		}

		/** A failed undo is offered again with no timeout, because it holds the script's only copy. */
		function offerUndo(
			id: string,
			restoreScript: () => Promise<void>,
			isPersistent = false,
		): void {
			async function undoDeletion(): Promise<void> {
				if (!(await writeScript(id, restoreScript))) offerUndo(id, restoreScript, true);
			}
			showToast(t('scriptActions.deleted'), {
				label: t('common.undo'),
				onPress: () => void undoDeletion(),
				isPersistent,
			});
		}

		return {
			markRealized: (id, realization) =>
				writeScript(id, () => markScriptRealized(database, id, realization)),
			unmarkRealized: (id) => writeScript(id, () => unmarkScriptRealized(database, id)),
			deleteWithUndo: (id) =>
				writeScript(id, async () => {
					await draftManager.saveAllDrafts();
					const deletedScript = await deleteScript(database, id);
					const removedDraft = draftManager.removeDraft(id);
					offerUndo(id, async () => {
						if (deletedScript) await undoScriptDeletion(database, deletedScript);
						if (removedDraft) await draftManager.restoreDraft(removedDraft);
					});
				}),
		};
	}, [database, draftManager, refreshScript, showToast, showWriteError, t]);
}
