import * as fc from 'fast-check';

import { calculateWordCount, updateWordCount } from '@/utils/word-count';

describe('calculateWordCount', () => {
	test.each([
		['', 0],
		[' \n\t', 0],
		['I felt calm and ready', 5],
		['我拿到了offer，很开心！', 8],
		['I didn’t second-guess it — $5,000 🎉', 5],
		['one\ntwo\u00A0three\u3000four', 4],
		['yes，no。maybe', 3],
		['Всё получилось', 2],
		['cafe\u0301 opened', 2],
		['ありがとう', 5],
		['𠮷田', 2],
		['…… —— ！？', 0],
	])('%j has %i words', (body, expectedCount) => {
		expect(calculateWordCount(body)).toBe(expectedCount);
	});
});

describe('updateWordCount', () => {
	test.each([
		['splitting a word', 'moved in', 'mo ved in', 3],
		['joining two words', 'moved in', 'movedin', 1],
		['turning punctuation into a word', 'a — b', 'a —1 b', 3],
		['committing pinyin', '我的jia', '我的家人', 4],
		['clearing the body', 'moved in', '', 0],
	])('counts %s', (_, previousBody, body, expectedCount) => {
		const previousCount = calculateWordCount(previousBody);

		expect(updateWordCount({ previousBody, previousCount, body })).toBe(expectedCount);
	});

	test('adjusts previousCount without recounting the unchanged text', () => {
		const edit = { previousBody: 'one two', previousCount: 100, body: 'one two three' };

		expect(updateWordCount(edit)).toBe(101);
	});

	test('equals a full recount after random edits', () => {
		const text = fc.string({
			unit: fc.constantFrom(...'aé1 \n-’家，。🎉𠮷\u0301'),
			maxLength: 12,
		});
		const edit = fc.record({
			share: fc.nat(1000),
			deletedLength: fc.nat(6),
			insertedText: text,
		});
		const repeatCount = fc.constantFrom(1, 1, 3, 2000);

		fc.assert(
			fc.property(
				text,
				repeatCount,
				fc.array(edit, { maxLength: 20 }),
				(seed, count, edits) => {
					let previousBody = seed.repeat(count);
					let previousCount = calculateWordCount(previousBody);
					for (const { share, deletedLength, insertedText } of edits) {
						const offset = Math.round((previousBody.length * share) / 1000);
						const body =
							previousBody.slice(0, offset) +
							insertedText +
							previousBody.slice(offset + deletedLength);

						previousCount = updateWordCount({ previousBody, previousCount, body });

						expect(previousCount).toBe(calculateWordCount(body));
						previousBody = body;
					}
				},
			),
			{ seed: 1, numRuns: 500 },
		);
	});
});
