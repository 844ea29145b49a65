import * as fc from 'fast-check';

import { listQueryNgrams, visitNgrams } from '@/utils/ngrams';
import {
	estimateSourceOffset,
	findMatchRanges,
	MAX_OFFSET_ERROR,
	normalizeSearchText,
	normalizeWithAnchors,
} from '@/utils/search-text';
import { countCodePoints } from '@/utils/text-length';

const mixedText = fc.string({
	unit: fc.constantFrom(...'abc  .Éßﬃ\u0301家，Σ🎉'),
	maxLength: 300,
	size: 'max',
});

describe('normalizeSearchText', () => {
	test.each([
		['Latin case', 'PROMOTION', 'promotion'],
		['Cyrillic case', 'МЕЧТА', 'мечта'],
		['Greek final sigma', 'ΟΔΟΣ οδος', 'οδοσ οδοσ'],
		['Turkish I', 'İSTANBUL ılık', 'istanbul ilik'],
		['sharp s', 'Straße ẞ', 'strasse ss'],
		['composed accents', 'Café Việt Łódź Øl', 'cafe viet lodz ol'],
		['decomposed accents', 'cafe\u0301', 'cafe'],
		['full-width forms', 'ＯＫ１，\u3000！', 'ok1, !'],
		['half-width kana', 'ｶﾞﾝﾊﾞﾚ', 'ガンバレ'],
		['curly quotes', '“didn’t”', '"didn\'t"'],
	])('folds %s', (_, text, expectedText) => {
		expect(normalizeSearchText(text)).toBe(expectedText);
	});

	test('keeps Chinese, Hangul, Cyrillic й and emoji', () => {
		expect(normalizeSearchText('新家。…한글 й 🎉')).toBe('新家。…한글 й 🎉');
	});

	test('changes nothing when applied again, for every character of the first two planes', () => {
		const text = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code)).join(
			' ',
		);
		const characters = normalizeSearchText(text).split(' ');

		expect(characters.filter((normal) => normalizeSearchText(normal) !== normal)).toEqual([]);
	});
});

describe('findMatchRanges', () => {
	test.each([
		['Calm and calm', 'calm', ['Calm', 'calm']],
		['Große Straße am See', 'see', ['See']],
		['Straße', 'strasse', ['Straße']],
		['Maße', 'mas', ['Maß']],
		['re\u0301sume\u0301 sent', 'resume', ['re\u0301sume\u0301']],
		['İİİ 🎉 家', '家', ['家']],
		['calm', '', []],
	])('finds in %j the source of %j', (source, query, expectedMatches) => {
		const ranges = findMatchRanges(source, query);

		expect(ranges.map(({ start, end }) => source.slice(start, end))).toEqual(expectedMatches);
	});
});

test('an estimated source offset is within MAX_OFFSET_ERROR of the true one', () => {
	fc.assert(
		fc.property(mixedText, mixedText, (before, after) => {
			const { text, offsetAnchors } = normalizeWithAnchors(`${before}#${after}`);
			const offset = countCodePoints(text.slice(0, text.indexOf('#')));

			const error = estimateSourceOffset(offset, offsetAnchors) - countCodePoints(before);

			expect(Math.abs(error)).toBeLessThanOrEqual(MAX_OFFSET_ERROR);
		}),
		{ seed: 2, numRuns: 300 },
	);
});

describe('n-grams', () => {
	test('a substring has at least one n-gram, and none that its text lacks', () => {
		const query = fc.string({ unit: fc.constantFrom(...'abc .家🎉'), minLength: 1 });
		fc.assert(
			fc.property(mixedText, query, mixedText, (before, substring, after) => {
				const textHashes = new Set();
				visitNgrams(before + substring + after, (hash) => textHashes.add(hash));

				const queryHashes = listQueryNgrams(substring, Infinity);

				expect(queryHashes).not.toEqual([]);
				expect(queryHashes.filter((hash) => !textHashes.has(hash))).toEqual([]);
			}),
			{ seed: 3, numRuns: 500 },
		);
	});
});
