import { useEffect } from 'react';

import { useDatabase, useDraftManager } from '@/providers/journal-provider';
import { startSearchIndexing } from '@/services/search-index-service';

import { useAppStateListener } from './use-app-state-listener';
import { useRefreshScript } from './use-refresh-script';

/** Saves drafts on every app state change, and keeps the library in step with their writes. */
export function useDraftLifecycle(): void {
	const database = useDatabase();
	const draftManager = useDraftManager();
	const refreshScript = useRefreshScript();

	// Leaving the foreground may be the last event before termination; returning retries failures.
	useAppStateListener(() => void draftManager.saveAllDrafts());
	useEffect(
		() => draftManager.subscribeToWrites((id) => void refreshScript(id)),
		[draftManager, refreshScript],
	);
	// Scripts stay unindexed if the app was terminated with the editor open.
	useEffect(() => startSearchIndexing(database), [database]);
}
