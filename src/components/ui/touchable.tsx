import { PressableFeedback, type PressableFeedbackProps } from 'heroui-native/pressable-feedback';
import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

export interface TouchableProps extends PressableFeedbackProps {
	/** The accessibility label. */
	readonly label: string;
}

/** The base of every control: labelled, at least 44 pt, and scaled and dimmed while pressed. */
export function Touchable({ label, className, ...props }: TouchableProps): ReactNode {
	return (
		<PressableFeedback
			role="button"
			aria-label={label}
			className={twMerge('min-h-11 min-w-11 overflow-visible active:opacity-75', className)}
			{...props}
		/>
	);
}
