import * as fc from 'fast-check';

import { getLibraryRow } from '@/services/library-service';

import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';
import { buildFilter, formatSegments, saveTestScript } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

let connection;
let database;
beforeEach(async () => {
	connection = openBetterSqliteConnection();
	database = await openTestDatabase(connection);
});
afterEach(() => database.close());

/** Returns the heading and snippet of a script, with matches in square brackets. */
async function getRowText({ title = '', body, query = '' }) {
	await saveTestScript(database, { id: 'script', title, body });
	const row = await getLibraryRow(database, { id: 'script', filter: buildFilter({ query }) });
	return [formatSegments(row.heading), formatSegments(row.snippet)];
}

describe('without a query', () => {
	test('shows the title, then the body with whitespace collapsed', async () => {
		const script = { title: ' The  flat ', body: '\n I signed.\n\n\tThe keys\nwere mine. ' };

		expect(await getRowText(script)).toEqual(['The flat', 'I signed. The keys were mine.']);
	});

	test.each([
		[
			'the first non-blank line',
			'\n \nI moved in\nThe sun rose.',
			'I moved in',
			'The sun rose.',
		],
		['a short body whole', 'I signed the lease', 'I signed the lease', ''],
		[
			'a long line up to a sentence end',
			'I woke early. The kitchen was still blue with light.',
			'I woke early.',
			'The kitchen was still blue with light.',
		],
		[
			'a long sentence up to a word end',
			'They called me in just after lunchtime and said it.',
			'They called me in just after',
			'lunchtime and said it.',
		],
		[
			'Chinese up to a sentence end',
			'我搬进了新家。窗外就是大海，每天早上都能听见海浪。',
			'我搬进了新家。',
			'窗外就是大海，每天早上都能听见海浪。',
		],
		['16 Chinese characters', '家'.repeat(20), '家'.repeat(16), '家'.repeat(4)],
		['whole emoji', `a${'🎉'.repeat(20)}`, `a${'🎉'.repeat(15)}`, '🎉'.repeat(5)],
		['nothing for a blank body', ' \n', '', ''],
	])('heads an untitled script with %s', async (_, body, heading, snippet) => {
		expect(await getRowText({ title: ' ', body })).toEqual([heading, snippet]);
	});
});

describe('with a query', () => {
	test('highlights the title and keeps the start of the body', async () => {
		const script = { title: 'A Calm week', body: 'Everyone knew my name.', query: 'calm' };

		expect(await getRowText(script)).toEqual(['A [Calm] week', 'Everyone knew my name.']);
	});

	test('highlights every match in the snippet', async () => {
		const script = { title: 'Talk', body: 'I was calm and spoke calmly.', query: 'calm' };

		expect(await getRowText(script)).toEqual(['Talk', 'I was [calm] and spoke [calm]ly.']);
	});

	test('starts a later match at a word boundary after an ellipsis', async () => {
		const body =
			'They called me in after lunch and said it before I had sat down. I felt calm.';

		const [, snippet] = await getRowText({ title: 'Promotion', body, query: 'calm.' });

		expect(snippet).toBe('…I had sat down. I felt [calm.]');
	});

	test('leads a Chinese match with at most 13 characters', async () => {
		const body = `${'海'.repeat(500)}新家到了`;

		const [, snippet] = await getRowText({ title: '搬家', body, query: '新家' });

		expect(snippet).toBe(`…${'海'.repeat(13)}[新家]到了`);
	});

	test('highlights a match that runs from an untitled heading into the snippet', async () => {
		const body = 'They called me in just after lunchtime and said it.';

		expect(await getRowText({ body, query: 'after lunch' })).toEqual([
			'They called me in just [after]',
			'[lunch]time and said it.',
		]);
	});

	test.each([
		['lengthens', 'Große Straße '],
		['shortens', 're\u0301sume\u0301 '],
		['leaves as surrogate pairs', '🎉🎉 '],
	])('finds a match after long text that normalization %s', async (_, filler) => {
		const body = `${filler.repeat(5000)}the CAFE\u0301 opened`;

		const [, snippet] = await getRowText({ title: 'Title', body, query: 'café' });

		expect(snippet).toMatch(/^….{0,26} \[CAFE\u0301\] opened$/u);
	});

	test('highlights the whole of a long query', async () => {
		const query = 'I signed the lease, '.repeat(20).trim();
		const body = `${'海'.repeat(9000)}${query} done`;

		const [, snippet] = await getRowText({ title: 'Title', body, query });

		expect(snippet).toBe(`…${'海'.repeat(13)}[${query}] done`);
	});

	test('shows the match early in well-formed text, whatever surrounds it', async () => {
		const text = fc.string({
			unit: fc.constantFrom(...'ab \n.ßﬃ\u0301家。🎉'),
			maxLength: 400,
			size: 'max',
		});
		const title = fc.constantFrom('', 'Title');

		await fc.assert(
			fc.asyncProperty(title, text, text, async (title, before, after) => {
				const body = `${before}#${after}`;

				const [heading, snippet] = await getRowText({ title, body, query: '#' });

				expect(`${heading}\n${snippet}`).toMatch(/^.{0,42}\[#/m);
				expect([heading.isWellFormed(), snippet.isWellFormed()]).toEqual([true, true]);
			}),
			{ seed: 4, numRuns: 300 },
		);
	});

	test('reads only a window of a long body', async () => {
		await saveTestScript(database, { id: 'script', body: `${'a '.repeat(50_000)}calm` });
		const execute = jest.spyOn(connection, 'execute');

		await getLibraryRow(database, { id: 'script', filter: buildFilter({ query: 'calm' }) });

		const results = await Promise.all(execute.mock.results.map((result) => result.value));
		expect(JSON.stringify(results).length).toBeLessThan(1000);
	});
});
