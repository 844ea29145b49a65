import type { Language } from './settings';

/** Mounting the picker shows it: inline on iOS, as a dialog on Android. */
export interface DateTimePickerProps {
	readonly mode: 'date' | 'time';
	readonly label: string;
	readonly language: Language;
	readonly value: Date;
	readonly maximumDate?: Date;
	readonly onChange: (value: Date) => void;
	/** Called when a dialog has closed. The owner then unmounts the picker. */
	readonly onClose: () => void;
}
