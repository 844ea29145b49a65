import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
	return formatISO(date, { representation: 'date' });
}

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(text)` would parse it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
	return parseISO(calendarDate);
}
