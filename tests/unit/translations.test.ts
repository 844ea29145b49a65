import { i18n } from '@/i18n/translation';

/** Returns every string of a resource bundle by its dotted key. */
function flattenStrings(node, prefix = '') {
	return Object.entries(node).flatMap(([key, value]) =>
		typeof value === 'string'
			? [[prefix + key, value]]
			: flattenStrings(value, `${prefix}${key}.`),
	);
}

function listPlaceholders(text) {
	return [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
}

const english = new Map(flattenStrings(i18n.getResourceBundle('en', 'translation')));
const chinese = new Map(flattenStrings(i18n.getResourceBundle('zh', 'translation')));
const pluralKeys = [...english.keys()]
	.filter((key) => key.endsWith('_other'))
	.map((key) => key.replace(/_other$/, ''));

test('English and Chinese have the same keys', () => {
	expect([...chinese.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each Chinese string has the placeholders of its English string', () => {
	// A singular form may spell its number out, so only the general form is compared.
	const mismatchedKeys = [...english.keys()].filter(
		(key) =>
			!key.endsWith('_one') &&
			String(listPlaceholders(english.get(key))) !==
				String(listPlaceholders(chinese.get(key))),
	);

	expect(mismatchedKeys).toEqual([]);
});

test('no Chinese string calls a script 脚本', () => {
	expect([...chinese.values()].filter((text) => text.includes('脚本'))).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
	const { PluralRules } = Intl;
	let getTranslator;

	beforeAll(() => {
		delete Intl.PluralRules;
		jest.isolateModules(() => {
			({ getTranslator } = jest.requireActual('@/i18n/translation'));
		});
	});

	afterAll(() => {
		Intl.PluralRules = PluralRules;
	});

	test.each([
		['en', 0, '0 scripts'],
		['en', 1, '1 script'],
		['en', 2, '2 scripts'],
		['zh', 1, '1 篇'],
		['zh', 2, '2 篇'],
	])('in %s, a count of %i is "%s"', (language, count, expected) => {
		expect(getTranslator(language)('common.scriptCount', { count })).toBe(expected);
	});

	test.each(['en', 'zh'])('every plural in %s resolves for a count of one', (language) => {
		const translate = getTranslator(language);
		const unresolvedKeys = pluralKeys.filter(
			(key) => translate(key, { count: 1, fallbackLng: false }) === key,
		);

		expect(unresolvedKeys).toEqual([]);
	});
});
