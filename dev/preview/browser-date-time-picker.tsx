import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/types/date-time-picker';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({
	mode,
	label,
	value,
	maximumDate,
	onChange,
}: DateTimePickerProps): ReactNode {
	const pattern = INPUT_PATTERNS[mode];
	return (
		<input
			type={mode}
			aria-label={label}
			defaultValue={format(value, pattern)}
			max={maximumDate && format(maximumDate, pattern)}
			onChange={({ target }) => {
				const date = parse(target.value, pattern, value);
				if (target.validity.valid && isValid(date)) onChange(date);
			}}
		/>
	);
}
