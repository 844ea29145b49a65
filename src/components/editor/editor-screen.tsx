import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { goBack } from '@/hooks/go-back';
import { usePaneLayout } from '@/hooks/use-pane-layout';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useDraftManager } from '@/providers/journal-provider';

import { ScriptEditor } from './script-editor';
import { SafeAreaFrame } from '../layout/safe-area-frame';
import { IconButton } from '../ui/icon-button';

/** Shows the active draft in full screen. Every way of leaving unmounts it, which saves. */
export function EditorScreen(): ReactNode {
	const { t } = useTranslation();
	const draftManager = useDraftManager();
	const draft = useStore(draftManager.store, (state) => state.activeDraft);
	const { isTwoPane } = usePaneLayout();
	const isFocused = useIsFocused();
	const insets = useSafeAreaInsets();

	const leaveFullScreen = useStableCallback(() => {
		if (isTwoPane) void draftManager.saveAllDrafts();
		else draftManager.closeActiveDraft();
		draftManager.setFullScreen(false);
	});
	useEffect(() => leaveFullScreen, [leaveFullScreen]);

	// There is no draft once the script is deleted, or if a link opened this route.
	useEffect(() => {
		if (draft === null && isFocused) goBack();
	}, [draft, isFocused]);

	return (
		<SafeAreaFrame>
			{draft !== null && (
				<ScriptEditor
					key={draft.id}
					draft={draft}
					bottomOffset={insets.bottom}
					navigationButton={
						<IconButton
							icon={isTwoPane ? Minimize2 : ChevronLeft}
							label={t(isTwoPane ? 'editor.collapse' : 'common.back')}
							onPress={goBack}
						/>
					}
				/>
			)}
			<View style={{ height: insets.bottom }} />
		</SafeAreaFrame>
	);
}
