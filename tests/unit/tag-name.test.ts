import { getTagNameKey, validateTagName } from '@/utils/tag-name';

describe('validateTagName', () => {
	test('trims the name', () => {
		expect(validateTagName('\u3000 big goals ')).toEqual({ isValid: true, name: 'big goals' });
	});

	test('rejects whitespace alone', () => {
		expect(validateTagName(' \n')).toEqual({ isValid: false, reason: 'empty' });
	});

	test('accepts 30 emoji', () => {
		expect(validateTagName('🎉'.repeat(30)).isValid).toBe(true);
	});

	test('rejects 31 characters', () => {
		expect(validateTagName('a'.repeat(31))).toEqual({ isValid: false, reason: 'too-long' });
	});
});

describe('getTagNameKey', () => {
	test.each([
		['Été', ' ÉTÉ '],
		['Été', 'E\u0301te\u0301'],
		['Мечта', 'МЕЧТА'],
		['Straße', 'STRASSE'],
	])('equates %j and %j', (name, otherName) => {
		expect(getTagNameKey(name)).toBe(getTagNameKey(otherName));
	});

	test('keeps accents distinct', () => {
		expect(getTagNameKey('été')).not.toBe(getTagNameKey('ete'));
	});
});
