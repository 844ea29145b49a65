import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useOpenScript } from '@/hooks/use-open-script';
import { useDraftManager } from '@/providers/journal-provider';

import { DraftProblemNotice } from '../script/draft-problem-notice';

/** Pins a notice above `children` while a closed draft is unsaved, for one draft at a time. */
export function UnsavedDraftFrame({ children }: { readonly children: ReactNode }): ReactNode {
	const draft = useStore(useDraftManager().store, (state) => state.unsavedDrafts[0]);
	const { openScript } = useOpenScript();
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background">
			{draft && (
				<View
					style={{
						paddingTop: insets.top,
						paddingLeft: insets.left,
						paddingRight: insets.right,
					}}
				>
					<View className="w-full max-w-2xl self-center px-4 py-2">
						<DraftProblemNotice
							draft={draft}
							onOpen={() => void openScript(draft.id)}
						/>
					</View>
				</View>
			)}
			<SafeAreaInsetsContext value={draft ? { ...insets, top: 0 } : insets}>
				{children}
			</SafeAreaInsetsContext>
		</View>
	);
}
