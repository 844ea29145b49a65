import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { Language } from '@/types/settings';

import { getTranslator } from './translation';

/** The Chinese patterns are numeric, so no date-fns locale is needed. */
const DATE_PATTERNS = {
	en: { long: 'd MMMM yyyy', longDay: 'd MMMM', short: 'd MMM yyyy', shortDay: 'd MMM' },
	zh: { long: 'yyyy年M月d日', longDay: 'M月d日', short: 'yyyy年M月d日', shortDay: 'M月d日' },
} as const;

/** Formats as "7 October 2026". */
export function formatLongDate(date: Date, language: Language): string {
	return format(date, DATE_PATTERNS[language].long);
}

/** Formats as "7 October" in the year of `today`, and as "7 October 2026" in other years. */
export function formatLongDay(date: Date, language: Language, today: Date): string {
	const patterns = DATE_PATTERNS[language];
	return format(date, isSameYear(date, today) ? patterns.longDay : patterns.long);
}

/** Formats as "Today", "Yesterday", "4 Jan" or "12 Dec 2026", relative to `today`. */
export function formatRecentDate(date: Date, language: Language, today: Date): string {
	const elapsedDays = differenceInCalendarDays(today, date);
	if (elapsedDays === 0) return getTranslator(language)('common.today');
	if (elapsedDays === 1) return getTranslator(language)('common.yesterday');
	const patterns = DATE_PATTERNS[language];
	return format(date, isSameYear(date, today) ? patterns.shortDay : patterns.short);
}

/** Formats as "20:00" or, for a 12-hour clock, as "8:00 PM" or "下午 8:00". */
export function formatTimeOfDay(date: Date, language: Language, uses24HourClock: boolean): string {
	if (uses24HourClock) return format(date, 'HH:mm');
	const key = date.getHours() < 12 ? 'common.timeBeforeNoon' : 'common.timeAfterNoon';
	return getTranslator(language)(key, { time: format(date, 'h:mm') });
}
