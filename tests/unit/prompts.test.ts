import { CATEGORIES } from '@/constants/categories';
import { PROMPTS } from '@/constants/prompts';
import { getTranslator, i18n } from '@/i18n/translation';
import { isCategoryLocked, listPrompts } from '@/services/prompt-service';

function listUnlockedIds(isPro) {
	return CATEGORIES.filter((category) => !isCategoryLocked(category, isPro)).map(({ id }) => id);
}

test('money, confidence and morning are free', () => {
	expect(listUnlockedIds(false)).toEqual(['money', 'confidence', 'morning']);
});

test('Pro unlocks all eight categories', () => {
	expect(listUnlockedIds(true)).toHaveLength(8);
});

test.each(CATEGORIES)('$id has eight prompts', (category) => {
	expect(listPrompts(category)).toHaveLength(8);
});

describe.each([
	['en', /\b(I|my|me)\b/i],
	['zh', /我|自己/],
])('in %s', (language, firstPersonPattern) => {
	const lines = PROMPTS.map(({ textKey }) => getTranslator(language)(textKey));

	test('the bundle has one line for each prompt', () => {
		const { promptLines } = i18n.getResourceBundle(language, 'translation');

		expect(Object.keys(promptLines)).toEqual(PROMPTS.map(({ id }) => id));
	});

	test('no two lines are the same', () => {
		expect(new Set(lines).size).toBe(64);
	});

	test('every line is in the first person', () => {
		expect(lines.filter((line) => !firstPersonPattern.test(line))).toEqual([]);
	});

	test('every line is left open', () => {
		expect(lines.filter((line) => /[.!?。！？]$/.test(line))).toEqual([]);
	});
});
