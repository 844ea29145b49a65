import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import {
	type DraftState,
	getDraftProblem,
	hasUnsavedChanges,
	type ScriptDraft,
} from '@/services/script-draft';

import { DraftProblemNotice } from '../script/draft-problem-notice';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

interface EditorFooterProps {
	readonly draft: ScriptDraft;
	readonly isTyping: boolean;
}

function getSaveStatus(state: DraftState, isTyping: boolean): 'saved' | 'notSaved' | null {
	if (getDraftProblem(state) !== null) return 'notSaved';
	if (isTyping || state.storedText === null || hasUnsavedChanges(state)) return null;
	return 'saved';
}

/** The only component that a keystroke renders. */
function WordCountLabel({ draft, isTyping }: EditorFooterProps): ReactNode {
	const { t } = useTranslation();
	const count = useStore(draft.store, (state) => state.text.wordCount);
	const status = useStore(draft.store, (state) => getSaveStatus(state, isTyping));
	const wordCount = t('common.wordCount', { count });
	return (
		<AppText variant="caption" tone="muted" className="px-14 text-center">
			{status === null ? wordCount : `${wordCount} · ${t(`editor.${status}`)}`}
		</AppText>
	);
}

export function EditorFooter({ draft, isTyping }: EditorFooterProps): ReactNode {
	const { t } = useTranslation();
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	return (
		<View className="bg-background">
			<View className="w-full max-w-[672px] self-center px-4">
				<DraftProblemNotice draft={draft} />
			</View>
			<View className="min-h-11 justify-center">
				<WordCountLabel draft={draft} isTyping={isTyping} />
				{isKeyboardVisible && (
					<IconButton
						icon={ChevronDown}
						tone="muted"
						label={t('editor.hideKeyboard')}
						onPress={Keyboard.dismiss}
						className="absolute right-2"
					/>
				)}
			</View>
		</View>
	);
}
