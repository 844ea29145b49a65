import * as fc from 'fast-check';

import { selectPassages } from '@/db/passage-queries';
import { indexPendingScripts } from '@/services/search-index-service';
import { PASSAGE_LENGTH } from '@/utils/search-passages';

import {
	formatSegments,
	listAllPages,
	listMatchingIds,
	saveTestScript,
} from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

/** About four passages of distinct words, already in normalized form. */
const LONG_BODY = Array.from({ length: 2400 }, (_, index) => `w${index}家`).join(' ');

const edit = fc.record({
	offset: fc.oneof(fc.nat(LONG_BODY.length), fc.constantFrom(0, Infinity)),
	removedLength: fc.constantFrom(0, 1, 70, PASSAGE_LENGTH + 1),
	paddingLength: fc.constantFrom(0, 5, PASSAGE_LENGTH),
	isIndexed: fc.boolean(),
});

async function readPassages(database) {
	const [[{ sortKey }]] = await listAllPages(database);
	return database.read((session) => selectPassages(session, sortKey));
}

/** Applies `edits` to a long script, each inserting a marker, and calls `check` after each save. */
async function applyEdits(edits, check) {
	const database = await openTestDatabase();
	let body = LONG_BODY;
	await saveTestScript(database, { id: 'long', body });
	for (const [index, { offset, removedLength, paddingLength, isIndexed }] of edits.entries()) {
		if (isIndexed) await indexPendingScripts(database);
		await saveTestScript(database, {
			id: `other ${index}`,
			body: '',
			savedAfterMs: 2 * index + 1,
		});
		const insertedText = `<${index}>${'.'.repeat(paddingLength)}`;
		body = body.slice(0, offset) + insertedText + body.slice(offset + removedLength);
		await saveTestScript(database, { id: 'long', body, savedAfterMs: 2 * index + 2 });
		await check(database, body);
	}
}

function assertAfterRandomEdits(check) {
	const edits = fc.array(edit, { minLength: 1, maxLength: 6 });
	return fc.assert(
		fc.asyncProperty(edits, (editList) => applyEdits(editList, check)),
		{ seed: 11, numRuns: 30 },
	);
}

test('after random edits the passages tile the body', () =>
	assertAfterRandomEdits(async (database, body) => {
		const passages = await readPassages(database);
		expect(passages.map((passage) => passage.body).join('')).toBe(body);
		for (const { start, body: text, overlap } of passages) {
			expect(text + overlap).toBe(body.slice(start, start + text.length + 64));
		}
	}));

test('after random edits a word is highlighted exactly if the body still has it', () =>
	assertAfterRandomEdits(async (database, body) => {
		for (const query of ['<0>', 'w3家', 'w700家', 'w1500家', 'w2399家']) {
			const rows = (await listAllPages(database, { query })).flat();
			const isHighlighted = rows.some((row) =>
				formatSegments([...row.heading, ...row.snippet]).includes(`[${query}]`),
			);
			expect(isHighlighted).toBe(body.includes(query));
		}
	}));

test('an edit moves a long script first in the results for its unchanged text', async () => {
	const database = await openTestDatabase();
	await saveTestScript(database, { id: 'long', body: LONG_BODY });
	await saveTestScript(database, { id: 'short', body: 'w2399家', savedAfterMs: 1 });
	await indexPendingScripts(database);
	await saveTestScript(database, { id: 'long', body: `a${LONG_BODY}`, savedAfterMs: 2 });
	await indexPendingScripts(database);
	expect(await listMatchingIds(database, { query: 'w2399家' })).toEqual(['long', 'short']);
});

test('an edit at the start rewrites no later passage', async () => {
	const database = await openTestDatabase();
	await saveTestScript(database, { id: 'long', body: LONG_BODY });
	const keysBefore = (await readPassages(database)).map(({ key }) => key);
	await saveTestScript(database, { id: 'long', body: `a${LONG_BODY}`, savedAfterMs: 1 });
	expect((await readPassages(database)).map(({ key }) => key).slice(1)).toEqual(
		keysBefore.slice(1),
	);
});
