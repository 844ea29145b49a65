import { router } from 'expo-router';
import { useMemo } from 'react';

import { useDraftManager } from '@/providers/journal-provider';
import type { ScriptSeed } from '@/services/draft-manager';

import { usePaneLayout } from './use-pane-layout';

interface ScriptNavigation {
	/** Opens a blank page, or a script that starts from `seed`. Saves the open script first. */
	readonly openNewScript: (seed?: ScriptSeed) => void;
	/** Opens script `id`. Resolves with false if there is no such script. */
	readonly openScript: (id: string) => Promise<boolean>;
	/** Shows the active draft in the second pane or, without one, in the full-screen editor. */
	readonly showActiveDraft: () => void;
	/** Shows the active draft in the full-screen editor. */
	readonly showFullScreenEditor: () => void;
}

export function useOpenScript(): ScriptNavigation {
	const draftManager = useDraftManager();
	const { isTwoPane } = usePaneLayout();

	return useMemo(() => {
		function showFullScreenEditor(): void {
			if (draftManager.store.getState().isFullScreen) {
				router.dismissTo('/editor');
			} else {
				draftManager.setFullScreen(true);
				router.push('/editor');
			}
		}

		function showActiveDraft(): void {
			if (isTwoPane && !draftManager.store.getState().isFullScreen) {
				if (router.canDismiss()) router.dismissAll();
				router.navigate('/');
			} else {
				showFullScreenEditor();
			}
		}

		return {
			showActiveDraft,
			showFullScreenEditor,
			openNewScript(seed) {
				draftManager.openNewDraft(seed);
				showActiveDraft();
			},
			async openScript(id) {
				const isFound = await draftManager.openDraft(id);
				if (isFound) showActiveDraft();
				return isFound;
			},
		};
	}, [draftManager, isTwoPane]);
}
