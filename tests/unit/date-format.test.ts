import { formatRecentDate, formatTimeOfDay } from '@/i18n/date-format';

const TODAY = new Date(2027, 0, 10, 0, 5);

test.each([
	[new Date(2027, 0, 10, 0, 1), 'en', 'Today'],
	[new Date(2027, 0, 9, 23, 59), 'en', 'Yesterday'],
	[new Date(2027, 0, 4), 'en', '4 Jan'],
	[new Date(2026, 11, 12), 'en', '12 Dec 2026'],
	[new Date(2027, 0, 4), 'zh', '1月4日'],
])('%s in %s is listed as %s', (date, language, expectedText) => {
	expect(formatRecentDate(date, language, TODAY)).toBe(expectedText);
});

test.each([
	[20, 'en', true, '20:00'],
	[20, 'en', false, '8:00 PM'],
	[0, 'en', false, '12:00 AM'],
	[20, 'zh', false, '下午 8:00'],
])(
	'hour %i in %s with uses24HourClock %s is %s',
	(hour, language, uses24HourClock, expectedText) => {
		expect(formatTimeOfDay(new Date(2027, 0, 10, hour), language, uses24HourClock)).toBe(
			expectedText,
		);
	},
);
