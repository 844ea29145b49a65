import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { withUniwind } from 'uniwind';

import { FieldError } from './field-error';
import { Icon } from './icon';
import {
	type InputComponent,
	UncontrolledTextInput,
	type UncontrolledTextInputProps,
} from './uncontrolled-text-input';

const SheetTextInput = withUniwind(BottomSheetTextInput) as InputComponent;

interface TextFieldProps extends Omit<UncontrolledTextInputProps, 'inputComponent' | 'variant'> {
	readonly icon?: LucideIcon;
	/** A field in a sheet lifts the sheet above the keyboard. */
	readonly isInSheet?: boolean;
	readonly error?: string | null;
	readonly accessory?: ReactNode;
}

/** A single-line field with its error below it. The placeholder defaults to the label. */
export function TextField({
	icon,
	isInSheet = false,
	error,
	accessory,
	className,
	...props
}: TextFieldProps): ReactNode {
	return (
		<View className={twJoin('gap-2', className)}>
			<View
				className={twJoin(
					'min-h-12 flex-row items-center gap-2 rounded-2xl pl-4',
					isInSheet ? 'bg-background' : 'bg-surface shadow-surface',
					accessory ? 'pr-1' : 'pr-4',
				)}
			>
				{icon && <Icon glyph={icon} size={18} tone="muted" />}
				<UncontrolledTextInput
					inputComponent={isInSheet ? SheetTextInput : undefined}
					placeholder={props.label}
					disableFullscreenUI
					className="min-h-12 min-w-0 flex-1"
					{...props}
				/>
				{accessory}
			</View>
			{error ? <FieldError message={error} /> : null}
		</View>
	);
}
