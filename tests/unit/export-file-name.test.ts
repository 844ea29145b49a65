import * as fc from 'fast-check';

import { buildExportFileName } from '@/utils/export-file-name';

function buildName(title, date = new Date(2027, 2, 1, 12)) {
	return buildExportFileName({ title, fallbackTitle: 'Untitled', date, extension: 'txt' });
}

test.each([
	['Promotion', 'Promotion-2027-03-01.txt'],
	['Win #1: 100%', 'Win #1- 100%-2027-03-01.txt'],
	['海边的家 🏠', '海边的家 🏠-2027-03-01.txt'],
	['', 'Untitled-2027-03-01.txt'],
	['  \n', 'Untitled-2027-03-01.txt'],
	['a\\b/c:d*e?f"g<h>i|j[k]l', 'a-b-c-d-e-f-g-h-i-j-k-l-2027-03-01.txt'],
	['a\tb\0c\ud800d', 'a-b-c-d-2027-03-01.txt'],
	['.hidden', '-hidden-2027-03-01.txt'],
	['../up', '-.-up-2027-03-01.txt'],
])('the title %j gives %s', (title, expected) => {
	expect(buildName(title)).toBe(expected);
});

test('the date is the local date, also just before midnight', () => {
	expect(buildName('A', new Date(2027, 2, 1, 23, 59))).toBe('A-2027-03-01.txt');
});

test('a title of 200 Chinese characters is shortened and keeps its date and extension', () => {
	expect(buildName('家'.repeat(200))).toBe(`${'家'.repeat(80)}-2027-03-01.txt`);
});

test('shortening never splits an emoji', () => {
	expect(buildName(`a${'🎉'.repeat(199)}`)).toBe(`a${'🎉'.repeat(59)}-2027-03-01.txt`);
});

test('any title gives a name of at most 255 bytes, also when decomposed', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
			expect(Buffer.byteLength(buildName(title))).toBeLessThanOrEqual(255);
			expect(Buffer.byteLength(buildName(title).normalize('NFD'))).toBeLessThanOrEqual(255);
		}),
	);
});
