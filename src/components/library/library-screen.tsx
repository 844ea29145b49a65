import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenScript } from '@/hooks/use-open-script';
import { usePaneLayout } from '@/hooks/use-pane-layout';
import { useDraftManager } from '@/providers/journal-provider';

import { LibraryList } from './library-list';
import { NewScriptButton } from './new-script-button';
import { EditorPane } from '../editor/editor-pane';
import { SafeAreaFrame } from '../layout/safe-area-frame';

/** When the window becomes too narrow for the second pane, its script continues in full screen. */
function useFullScreenWhenNarrow(isTwoPane: boolean): void {
	const draftManager = useDraftManager();
	const { showFullScreenEditor } = useOpenScript();
	const isFocused = useIsFocused();
	const moveDraftOutOfPane = useEffectEvent(() => {
		const { activeDraft, isFullScreen } = draftManager.store.getState();
		if (activeDraft === null || isFullScreen) return;
		if (isFocused) showFullScreenEditor();
		else draftManager.closeActiveDraft();
	});
	useEffect(() => {
		if (!isTwoPane) moveDraftOutOfPane();
	}, [isTwoPane]);
}

export function LibraryScreen(): ReactNode {
	const { isTwoPane, listWidth } = usePaneLayout();
	const selectedId = useStore(useDraftManager().store, ({ activeDraft }) =>
		isTwoPane ? activeDraft?.id : undefined,
	);
	useFullScreenWhenNarrow(isTwoPane);
	return (
		<SafeAreaFrame>
			<View className="flex-1 flex-row">
				<View
					className={isTwoPane ? 'border-r border-border' : 'flex-1'}
					style={isTwoPane && { width: listWidth }}
				>
					<LibraryList selectedId={selectedId} />
					<NewScriptButton />
				</View>
				{isTwoPane && <EditorPane />}
			</View>
		</SafeAreaFrame>
	);
}
