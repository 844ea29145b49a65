import { sql } from 'drizzle-orm';

import { indexNextBatch } from '@/db/search-index';
import { getLibraryRow, getLibraryStats } from '@/services/library-service';
import { importScripts } from '@/services/script-service';
import { indexPendingScripts } from '@/services/search-index-service';
import { listTags } from '@/services/tag-service';
import { PASSAGE_LENGTH } from '@/utils/search-passages';

import {
	buildFilter,
	buildImportedScript,
	listAllPages,
	listMatchingIds,
	saveTestScript,
} from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

let database;
beforeEach(async () => {
	database = await openTestDatabase();
});
afterEach(() => database.close());

function buildScripts(length, getOverrides = () => ({})) {
	return Array.from({ length }, (_, index) =>
		buildImportedScript({ id: `script-${index}`, savedAfterMs: index, ...getOverrides(index) }),
	);
}

async function countPendingPassages() {
	const [count] = await database.read((session) =>
		session.get(sql`select count(*) from pending_passages`),
	);
	return count;
}

describe.each([
	['before indexing', async () => {}],
	['after indexing', () => indexPendingScripts(database)],
])('search %s', (_, prepareIndex) => {
	async function addScripts(...scripts) {
		await importScripts(database, scripts.map(buildImportedScript));
		await prepareIndex();
	}

	test.each([
		['我搬进了新家', '新家'],
		['我搬进了新家', '家'],
		['我拿到了offer，很开心', '了OFFER,很'],
		['The promotion came', 'MOTI'],
		['The promotion came', 'on ca'],
		['The promotion came', '  came '],
		['The promotion came', 'r'],
		['My café opened', 'CAFÉ'],
		['My café opened', 'cafe'],
		['I didn’t worry', "didn't"],
		['We won 🎉', '🎉'],
	])('finds %j by %j', async (body, query) => {
		await addScripts({ id: 'match', body }, { id: 'other', body: 'Nothing else' });

		expect(await listMatchingIds(database, { query })).toEqual(['match']);
	});

	test.each(['%', '"', '*', '?', '[', ']', '[a-z]', '_', '\\', 'a OR b', "'; --", 'NEAR(', '\0'])(
		'takes %j literally',
		async (query) => {
			await addScripts(
				{ id: 'match', body: `10${query} raise` },
				{ id: 'other', body: '10 days b' },
			);

			expect(await listMatchingIds(database, { query })).toEqual(['match']);
		},
	);

	test('finds a title', async () => {
		await addScripts({ id: 'match', title: 'Promotion', body: 'It came' });

		expect(await listMatchingIds(database, { query: 'promo' })).toEqual(['match']);
	});

	test.each(['newhome', 'new home', 'new\nhome'])(
		'does not join title and body in %j',
		async (query) => {
			await addScripts({ id: 'script', title: 'New', body: 'home' });

			expect(await listMatchingIds(database, { query })).toEqual([]);
		},
	);

	test('rejects a script that has only the fragments of the query', async () => {
		await addScripts({ id: 'script', body: '新家，家人' });

		expect(await listMatchingIds(database, { query: '新家人' })).toEqual([]);
	});

	test.each([0, 1, 2, 6, 7])(
		'finds a phrase %i before the end of a passage',
		async (distance) => {
			await addScripts({
				id: 'match',
				body: `${'.'.repeat(PASSAGE_LENGTH - distance)}🎉 my keys`.padEnd(
					2 * PASSAGE_LENGTH,
					'.',
				),
			});

			expect(await listMatchingIds(database, { query: '🎉 my keys' })).toEqual(['match']);
		},
	);

	test('matches a query longer than a passage to its last character', async () => {
		const text = Array.from({ length: 2000 }, (_, index) => index).join(' ');
		await addScripts({ id: 'match', body: `Once ${text}!` }, { id: 'other', body: `${text}?` });

		expect(await listMatchingIds(database, { query: `${text}!` })).toEqual(['match']);
	});

	test('lists a script once however many of its passages match', async () => {
		await addScripts(
			{ id: 'short', body: 'calm' },
			{ id: 'long', body: 'calm'.repeat(50_000) },
		);

		expect(await listMatchingIds(database, { query: 'calm' })).toEqual(['long', 'short']);
	});

	test('follows an edit at once', async () => {
		await addScripts({ id: 'script', body: 'old flat' });

		await saveTestScript(database, { id: 'script', body: 'new house' });

		expect(await listMatchingIds(database, { query: 'flat' })).toEqual([]);
		expect(await listMatchingIds(database, { query: 'house' })).toEqual(['script']);
	});

	test('requires the text, every tag and the status together', async () => {
		const match = { body: 'raise', tagNames: ['work', 'money'], realizedAt: '2026-03-02' };
		await addScripts(
			{ ...match, id: 'match' },
			{ ...match, id: 'other-text', body: 'lease' },
			{ ...match, id: 'one-tag', tagNames: ['work'] },
			{ ...match, id: 'open', realizedAt: null },
		);
		const tagIds = (await listTags(database)).map((tag) => tag.id);

		const ids = await listMatchingIds(database, { query: 'raise', tagIds, status: 'realized' });

		expect(ids).toEqual(['match']);
	});

	test('filters by 500 tags at once', async () => {
		const tagNames = Array.from({ length: 500 }, (_, index) => `tag ${index}`);
		await addScripts({ id: 'match', tagNames }, { id: 'other', tagNames: tagNames.slice(1) });
		const tagIds = (await listTags(database)).map((tag) => tag.id);

		expect(await listMatchingIds(database, { tagIds })).toEqual(['match']);
	});
});

describe('paging', () => {
	test('returns 50 rows a page, newest first', async () => {
		const scripts = buildScripts(120);
		await importScripts(database, scripts);

		const pages = await listAllPages(database);

		expect(pages.map((rows) => rows.length)).toEqual([50, 50, 20]);
		expect(pages.flat().map((row) => row.id)).toEqual(scripts.map(({ id }) => id).reverse());
	});

	test('lists each of 1,200 scripts with one timestamp once', async () => {
		await saveTestScript(database, { id: 'next-millisecond', savedAfterMs: 1 });
		await importScripts(
			database,
			buildScripts(1200, () => ({ savedAfterMs: 0 })),
		);

		const ids = await listMatchingIds(database);

		expect(ids).toHaveLength(1201);
		expect(new Set(ids).size).toBe(1201);
	});

	test('treats a query of whitespace as no query', async () => {
		await saveTestScript(database, { id: 'script', body: 'calm' });

		expect(await listMatchingIds(database, { query: '  ' })).toEqual(['script']);
	});
});

describe('indexing', () => {
	test('concurrent calls leave nothing pending', async () => {
		await importScripts(database, buildScripts(150));

		await Promise.all([indexPendingScripts(database), indexPendingScripts(database)]);

		expect(await countPendingPassages()).toBe(0);
	});

	test('an edit leaves the index itself untouched', async () => {
		const readIndex = () =>
			database.read((session) =>
				session.values(sql`select id, hex(block) from search_index_data`),
			);
		await saveTestScript(database, { id: 'script', body: 'old flat' });
		await indexPendingScripts(database);
		const indexBefore = await readIndex();

		await saveTestScript(database, { id: 'script', body: 'new house' });

		expect(await readIndex()).toEqual(indexBefore);
	});

	test('a read runs between two batches', async () => {
		await importScripts(database, buildScripts(150));

		const indexing = indexPendingScripts(database);
		const pendingCount = await countPendingPassages();
		await indexing;

		expect(pendingCount).toBeGreaterThan(0);
		expect(pendingCount).toBeLessThan(150);
	});

	test('search keeps list order at each step of indexing a script older than the rest', async () => {
		const scripts = buildScripts(300, () => ({ body: 'calm' }));
		await importScripts(database, scripts.slice(1));
		await indexPendingScripts(database);
		await importScripts(database, scripts.slice(0, 1));
		const expectedIds = scripts.map(({ id }) => id).reverse();

		do {
			expect(await listMatchingIds(database, { query: 'calm' })).toEqual(expectedIds);
		} while (await database.write(indexNextBatch));
	});
});

describe('getLibraryRow', () => {
	test('is null for a script that does not match', async () => {
		await saveTestScript(database, { id: 'script', body: 'calm' });
		const filter = buildFilter({ status: 'realized' });

		expect(await getLibraryRow(database, { id: 'script', filter })).toBeNull();
	});

	test('is null for a script that does not exist', async () => {
		expect(await getLibraryRow(database, { id: 'script', filter: buildFilter() })).toBeNull();
	});
});

test('a new library is empty', async () => {
	expect(await getLibraryStats(database)).toEqual({ scriptCount: 0, realizedCount: 0 });
});
