import { format } from 'date-fns/format';

export interface ClockTime {
	readonly hour: number;
	readonly minute: number;
}

/** Splits an `HH:mm` string into numbers. */
export function parseClockTime(time: string): ClockTime {
	return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** Returns the local time of `date` as `HH:mm`. */
export function formatClockTime(date: Date): string {
	return format(date, 'HH:mm');
}

/** Returns a date whose local time is `time` (`HH:mm`), on a day with no daylight-saving change. */
export function convertClockTimeToDate(time: string): Date {
	const { hour, minute } = parseClockTime(time);
	return new Date(2024, 0, 15, hour, minute);
}
