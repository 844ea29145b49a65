import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';

import { indexNextBatch } from '@/db/search-index';
import { getLibraryRow, getLibraryStats } from '@/services/library-service';
import {
	deleteScript,
	importScripts,
	markScriptRealized,
	undoScriptDeletion,
	unmarkScriptRealized,
} from '@/services/script-service';
import { indexPendingScripts } from '@/services/search-index-service';
import {
	deleteTag,
	findOrCreateTag,
	findTagByName,
	listTags,
	renameTag,
	setScriptTags,
} from '@/services/tag-service';
import { PASSAGE_LENGTH } from '@/utils/search-passages';
import { normalizeSearchText } from '@/utils/search-text';

import {
	buildFilter,
	buildImportedScript,
	listAllPages,
	saveTestScript,
	START_TIME,
} from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

const TAG_NAMES = ['work', 'home', '健康'];
const FRAGMENTS = [
	...'ab 新家我%*?[]"ß🎉\n',
	'calm',
	' and ',
	'Café',
	'cafe\u0301',
	'ＣＡＬＭ',
	'didn’t',
];

const textOf = (constraints) =>
	fc.array(fc.constantFrom(...FRAGMENTS), constraints).map((parts) => parts.join(''));
const shortBody = textOf({ maxLength: 30, size: 'max' });
/** Has two passages, with random text across their boundary. */
const longBody = shortBody.map((text) =>
	('.'.repeat(PASSAGE_LENGTH - 10) + text).padEnd(2 * PASSAGE_LENGTH, '.'),
);
const tagName = fc.constantFrom(...TAG_NAMES);
const tagNames = fc.subarray(TAG_NAMES);
/** Few distinct instants, in any order: equal timestamps and a clock set back are both common. */
const content = fc.record({
	title: textOf({ maxLength: 3 }),
	body: fc.oneof({ arbitrary: shortBody, weight: 15 }, longBody),
	savedAfterMs: fc.nat(12),
});
const importedContents = (constraints) =>
	fc.array(fc.record({ content, tagNames, isRealized: fc.boolean() }), constraints);
const filter = fc.record({
	query: textOf({ maxLength: 3 }),
	tagNames: fc.oneof(fc.constant([]), tagNames),
	status: fc.constantFrom('all', 'all', 'open', 'realized'),
});

/** Applies each operation both to the database and to a naive in-memory copy. */
class MirroredLibrary {
	scripts = new Map();
	deletions = [];
	idCount = 0;

	constructor(database) {
		this.database = database;
	}

	pickScript(index) {
		return [...this.scripts.values()][index % this.scripts.size];
	}

	async getTagIds(names) {
		const tags = await Promise.all(names.map((name) => findOrCreateTag(this.database, name)));
		return tags.map((tag) => tag.id);
	}

	async createScript({ content }) {
		const id = `script-${this.idCount++}`;
		await saveTestScript(this.database, { id, ...content });
		this.scripts.set(id, { id, ...content, tagNames: [], isRealized: false });
	}

	async importScripts({ contents }) {
		const scripts = contents.map(({ content, ...fields }) => ({
			id: `script-${this.idCount++}`,
			...content,
			...fields,
		}));
		await importScripts(
			this.database,
			scripts.map((script) =>
				buildImportedScript({
					...script,
					realizedAt: script.isRealized ? '2020-01-01' : null,
				}),
			),
		);
		for (const script of scripts) this.scripts.set(script.id, script);
	}

	async editScript({ index, content }) {
		const script = this.pickScript(index);
		await saveTestScript(this.database, { id: script.id, ...content });
		if (script.title !== content.title || script.body !== content.body) {
			Object.assign(script, content);
		}
	}

	async setTags({ index, tagNames }) {
		const script = this.pickScript(index);
		await setScriptTags(this.database, script.id, await this.getTagIds(tagNames));
		script.tagNames = tagNames;
	}

	async toggleRealized({ index }) {
		const script = this.pickScript(index);
		script.isRealized = !script.isRealized;
		await (script.isRealized
			? markScriptRealized(this.database, script.id, { date: '2020-01-01', note: '' })
			: unmarkScriptRealized(this.database, script.id));
	}

	async deleteScript({ index }) {
		const script = this.pickScript(index);
		this.deletions.push({ script, deleted: await deleteScript(this.database, script.id) });
		this.scripts.delete(script.id);
	}

	async undoDeletion() {
		const deletion = this.deletions.shift();
		if (!deletion) return;
		await undoScriptDeletion(this.database, deletion.deleted);
		this.scripts.set(deletion.script.id, deletion.script);
	}

	async mergeTags({ name, otherName }) {
		const [tagId] = await this.getTagIds([name, otherName]);
		await renameTag(this.database, tagId, otherName);
		for (const script of this.scripts.values()) {
			script.tagNames = [
				...new Set(script.tagNames.map((n) => (n === name ? otherName : n))),
			];
		}
	}

	async deleteTag({ name }) {
		const tag = await findTagByName(this.database, name);
		if (tag) await deleteTag(this.database, tag.id);
		for (const script of this.scripts.values()) {
			script.tagNames = script.tagNames.filter((otherName) => otherName !== name);
		}
	}

	indexOneBatch() {
		return this.database.write(indexNextBatch);
	}

	indexAll() {
		return indexPendingScripts(this.database);
	}

	listExpectedScripts({ query, tagNames, status }) {
		const needle = normalizeSearchText(query).trim();
		return [...this.scripts.values()].filter(
			(script) =>
				[script.title, script.body].some((text) =>
					normalizeSearchText(text).includes(needle),
				) &&
				tagNames.every((name) => script.tagNames.includes(name)) &&
				(status === 'all' || script.isRealized === (status === 'realized')),
		);
	}
}

const defineOperation = (method, fields = {}) =>
	fc.record({ method: fc.constant(method), ...fields });
const index = fc.nat(1000);
const operation = fc.oneof(
	defineOperation('createScript', { content }),
	defineOperation('importScripts', { contents: importedContents({ maxLength: 10 }) }),
	defineOperation('editScript', { index, content }),
	defineOperation('setTags', { index, tagNames }),
	defineOperation('toggleRealized', { index }),
	defineOperation('deleteScript', { index }),
	defineOperation('undoDeletion'),
	defineOperation('mergeTags', { name: tagName, otherName: tagName }),
	defineOperation('deleteTag', { name: tagName }),
	defineOperation('indexOneBatch'),
	defineOperation('indexAll'),
);

/** Runs `check` on the libraries that random histories leave, each with random filters. */
function checkRandomLibraries(numRuns, check) {
	const property = fc.asyncProperty(
		importedContents({ minLength: 60, maxLength: 180, size: 'max' }),
		fc.array(operation, { minLength: 5, maxLength: 40, size: 'max' }),
		fc.array(filter, { minLength: 20, maxLength: 20 }),
		async (contents, operations, filters) => {
			const library = new MirroredLibrary(await openTestDatabase());
			await library.importScripts({ contents });
			await library.indexAll();
			for (const { method, ...fields } of operations) await library[method](fields);
			await check(library, filters);
			await library.database.close();
		},
	);
	return fc.assert(property, { seed: 20260301, numRuns, endOnFailure: true });
}

async function listPages(library, { tagNames, ...filter }) {
	return listAllPages(library.database, { ...filter, tagIds: await library.getTagIds(tagNames) });
}

const UNFILTERED = { query: '', tagNames: [], status: 'all' };

jest.setTimeout(120_000);

test('every page of every filter equals the oracle', () =>
	checkRandomLibraries(30, async (library, filters) => {
		// Equal timestamps have no prescribed order, but every filter must agree on one.
		const listOrder = (await listPages(library, UNFILTERED)).flat().map((row) => row.id);
		for (const filter of [UNFILTERED, ...filters]) {
			const expectedRows = library
				.listExpectedScripts(filter)
				.sort(
					(first, second) =>
						second.savedAfterMs - first.savedAfterMs ||
						listOrder.indexOf(first.id) - listOrder.indexOf(second.id),
				)
				.map((script) => ({
					id: script.id,
					updatedAt: new Date(START_TIME + script.savedAfterMs).toISOString(),
					isRealized: script.isRealized,
					tagNames: script.tagNames.toSorted(),
				}));

			const pages = await listPages(library, filter);

			expect(
				pages.flat().map(({ id, updatedAt, isRealized, tags }) => ({
					id,
					updatedAt,
					isRealized,
					tagNames: tags.map((tag) => tag.name),
				})),
			).toEqual(expectedRows);
			expect(pages.slice(0, -1).filter((rows) => rows.length !== 50)).toEqual([]);
		}
	}));

test('a single row equals the same row in its page', () =>
	checkRandomLibraries(5, async (library, filters) => {
		for (const { tagNames, ...fields } of filters) {
			const filter = buildFilter({ ...fields, tagIds: await library.getTagIds(tagNames) });
			const rows = (await listAllPages(library.database, filter)).flat();
			for (const id of [...library.scripts.keys()].slice(0, 10)) {
				expect(await getLibraryRow(library.database, { id, filter })).toEqual(
					rows.find((row) => row.id === id) ?? null,
				);
			}
		}
	}));

test('stats and tag counts equal the oracle', () =>
	checkRandomLibraries(12, async (library) => {
		const countScripts = (overrides) =>
			library.listExpectedScripts({ ...UNFILTERED, ...overrides }).length;
		const tags = await listTags(library.database);

		expect(await getLibraryStats(library.database)).toEqual({
			scriptCount: countScripts({}),
			realizedCount: countScripts({ status: 'realized' }),
		});
		expect(tags.map((tag) => tag.scriptCount)).toEqual(
			tags.map((tag) => countScripts({ tagNames: [tag.name] })),
		);
	}));

test('indexing ends with every passage in the index, in list order', () =>
	checkRandomLibraries(12, async (library) => {
		await library.indexAll();

		const selectValues = (query) => library.database.read((session) => session.values(query));
		expect(
			await selectValues(sql`
				select sort_key from search_index left join indexed_passages on position = search_index.rowid
				order by search_index.rowid`),
		).toEqual(await selectValues(sql`select sort_key from passages order by sort_key`));
	}));
