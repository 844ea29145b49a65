import { isValid } from 'date-fns/isValid';

import { formatCalendarDate, parseCalendarDate } from './calendar-date';
import { isOverLengthLimit } from './text-length';
import { MAX_BODY_LENGTH, MAX_REALIZED_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import type { Realization, ScriptText } from '../types/script';

function assertLength(fieldName: string, text: string, maxLength: number): void {
	if (isOverLengthLimit(text, maxLength)) {
		throw new RangeError(`${fieldName} is longer than ${maxLength} code points`);
	}
}

/** Throws a `RangeError` if `title` or `body` is over its length limit. */
export function assertScriptText({ title, body }: ScriptText): void {
	assertLength('title', title, MAX_TITLE_LENGTH);
	assertLength('body', body, MAX_BODY_LENGTH);
}

/** Throws a `RangeError` if `date` is malformed or after today, or if `note` is too long. */
export function assertRealization({ date, note }: Realization): void {
	const parsedDate = parseCalendarDate(date);
	if (!isValid(parsedDate) || formatCalendarDate(parsedDate) !== date) {
		throw new RangeError('date is not a calendar date in the form YYYY-MM-DD');
	}
	if (date > formatCalendarDate(new Date())) throw new RangeError(`date ${date} is after today`);
	assertLength('note', note.trim(), MAX_REALIZED_NOTE_LENGTH);
}
