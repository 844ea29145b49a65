import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type TextInput, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useScriptDraft } from '@/hooks/use-script-draft';
import { isSameText, type ScriptDraft } from '@/services/script-draft';

import { EditorFooter } from './editor-footer';
import { EditorToolbar } from './editor-toolbar';
import { ScriptByline } from './script-byline';
import { UncontrolledTextInput } from '../ui/uncontrolled-text-input';

/** Keeps one line of the body visible between the caret and the footer. */
const CARET_CLEARANCE = 30;

interface ScriptEditorProps {
	/** Must not change. Key the editor by the draft's id. */
	readonly draft: ScriptDraft;
	/** Distance from the bottom of the editor to the bottom of the window. */
	readonly bottomOffset: number;
	readonly navigationButton: ReactNode;
}

export function ScriptEditor({
	draft,
	bottomOffset,
	navigationButton,
}: ScriptEditorProps): ReactNode {
	const { t } = useTranslation();
	const { editTitle, editBody } = useScriptDraft(draft);
	const replacementCount = useStore(draft.store, (state) => state.replacementCount);
	const [isTyping, setIsTyping] = useState(false);
	const [footerHeight, setFooterHeight] = useState(0);
	const bodyRef = useRef<TextInput>(null);
	const { title, body } = draft.getText();
	const [isUntouchedNewScript] = useState(
		() => draft.openingScript === null && isSameText({ title, body }, draft.openingText),
	);

	useEffect(() => {
		const { length } = draft.openingText.body;
		if (isUntouchedNewScript && length > 0) bodyRef.current?.setSelection(length, length);
	}, [draft, isUntouchedNewScript]);

	const stopTyping = (): void => setIsTyping(false);
	useEffect(() => {
		const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
		return () => subscription.remove();
	}, []);

	return (
		<View className="flex-1">
			<EditorToolbar
				draft={draft}
				isTyping={isTyping}
				navigationButton={navigationButton}
				onReveal={stopTyping}
			/>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + CARET_CLEARANCE}
				keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
				disableScrollOnKeyboardHide
				keyboardShouldPersistTaps="handled"
				onScrollBeginDrag={stopTyping}
				contentContainerStyle={{ flexGrow: 1 }}
			>
				<View
					key={replacementCount}
					className="w-full max-w-[688px] grow self-center px-6 pt-2"
				>
					<UncontrolledTextInput
						multiline
						scrollEnabled={false}
						variant="scriptTitle"
						label={t('editor.title')}
						placeholder={t('editor.title')}
						initialText={title}
						enterKeyHint="next"
						submitBehavior="submit"
						onSubmitEditing={() => bodyRef.current?.focus()}
						onBlur={stopTyping}
						onChangeText={(text) => {
							editTitle(text);
							setIsTyping(true);
						}}
						className="min-h-11"
					/>
					<ScriptByline draft={draft} />
					<UncontrolledTextInput
						ref={bodyRef}
						multiline
						scrollEnabled={false}
						variant="scriptBody"
						label={t('editor.body')}
						placeholder={t('editor.bodyPlaceholder')}
						initialText={body}
						autoFocus={isUntouchedNewScript && replacementCount === 0}
						textAlignVertical="top"
						onBlur={stopTyping}
						onChangeText={(text) => {
							editBody(text);
							setIsTyping(true);
						}}
						className="min-h-32 grow pb-12"
					/>
				</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView
				offset={{ opened: bottomOffset }}
				onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
			>
				<EditorFooter draft={draft} isTyping={isTyping} />
			</KeyboardStickyView>
		</View>
	);
}
