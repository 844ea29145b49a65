import { type ComponentType, type ReactNode, type Ref, useRef, useState } from 'react';
import { Platform, Text, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useLanguage } from '@/hooks/use-language';
import { useThemeColor } from '@/hooks/use-theme-color';

import { getTypography, type TextVariant } from './app-text';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

export interface UncontrolledTextInputProps extends Omit<
	TextInputProps,
	'value' | 'defaultValue' | 'maxLength'
> {
	readonly label: string;
	/** Read once, on mount. To replace the text, change the component's `key`. */
	readonly initialText?: string;
	readonly variant?: TextVariant;
	readonly inputComponent?: InputComponent;
	readonly ref?: Ref<TextInput>;
}

interface MountedInputProps extends TextInputProps {
	readonly inputComponent: InputComponent;
	readonly getMountState: () => { readonly text: string; readonly isFocused: boolean };
	readonly ref?: Ref<TextInput>;
}

function MountedInput({
	inputComponent: Input,
	getMountState,
	...props
}: MountedInputProps): ReactNode {
	const [{ text, isFocused }] = useState(getMountState);
	// On Android, a change of frame makes an input measure its `defaultValue` and not the typed
	// text, which collapses one that has grown. A child has no frame of its own to change.
	if (Platform.OS === 'android' && props.multiline) {
		return (
			<Input {...props} autoFocus={isFocused}>
				<Text>{text}</Text>
			</Input>
		);
	}
	return <Input {...props} autoFocus={isFocused} defaultValue={text} />;
}

/**
 * A text input whose native text is never written from JavaScript, which would interrupt pinyin
 * composition. React Native resets an input to its `defaultValue` when its text style changes, so a
 * change of theme, language or text size remounts the input with the text typed so far.
 */
export function UncontrolledTextInput({
	label,
	initialText = '',
	variant = 'body',
	inputComponent = TextInput,
	autoFocus = false,
	className,
	onChangeText,
	onFocus,
	onBlur,
	...props
}: UncontrolledTextInputProps): ReactNode {
	const latestText = useRef(initialText);
	const isFocused = useRef(autoFocus);
	const typography = getTypography(variant, useLanguage());
	const textColor = useThemeColor('foreground');
	const { fontScale } = useWindowDimensions();

	return (
		<MountedInput
			key={`${typography.className} ${textColor} ${fontScale}`}
			inputComponent={inputComponent}
			getMountState={() => ({ text: latestText.current, isFocused: isFocused.current })}
			aria-label={label}
			// Otherwise iOS ends a scroll that starts on the input by focusing it.
			rejectResponderTermination={false}
			// A line height misplaces the text of a single-line input on iOS.
			className={twJoin(
				props.multiline ? typography.className : 'font-normal text-[16px]',
				'p-0 text-foreground',
				className,
			)}
			maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
			placeholderTextColor={useThemeColor('muted')}
			cursorColor={textColor}
			onChangeText={(text) => {
				latestText.current = text;
				onChangeText?.(text);
			}}
			onFocus={(event) => {
				isFocused.current = true;
				onFocus?.(event);
			}}
			onBlur={(event) => {
				isFocused.current = false;
				onBlur?.(event);
			}}
			{...props}
		/>
	);
}
