import { addDays } from 'date-fns/addDays';

import { getLibraryStats } from '@/services/library-service';
import {
	deleteScript,
	getScript,
	importScripts,
	listScriptsByCreation,
	markScriptRealized,
	undoScriptDeletion,
	unmarkScriptRealized,
} from '@/services/script-service';
import {
	deleteTag,
	findOrCreateTag,
	findTagByName,
	listTags,
	renameTag,
	setScriptTags,
} from '@/services/tag-service';
import { formatCalendarDate } from '@/utils/calendar-date';

import { buildImportedScript, listMatchingIds, saveTestScript } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

let database;
beforeEach(async () => {
	database = await openTestDatabase();
});
afterEach(() => database.close());

async function getTagNames(id) {
	return (await getScript(database, id)).tags.map((tag) => tag.name);
}

describe('saveScript', () => {
	const firstSave = {
		id: 'lease',
		title: 'The flat',
		body: 'I signed the lease',
		categoryId: 'money',
		promptId: 'money-1',
	};

	test('stores a new script', async () => {
		await saveTestScript(database, firstSave);

		expect(await getScript(database, 'lease')).toEqual({
			...firstSave,
			wordCount: 4,
			isRealized: false,
			realizedAt: null,
			realizedNote: null,
			createdAt: '2026-03-01T00:00:00.000Z',
			updatedAt: '2026-03-01T00:00:00.000Z',
			tags: [],
		});
	});

	test('an edit changes the text, its count and updatedAt, and nothing else', async () => {
		await saveTestScript(database, firstSave);
		await setScriptTags(database, 'lease', [(await findOrCreateTag(database, 'home')).id]);
		await markScriptRealized(database, 'lease', { date: '2020-01-01', note: 'Yes' });
		const scriptBefore = await getScript(database, 'lease');

		await saveTestScript(database, { id: 'lease', body: 'I moved in', savedAfterMs: 1000 });

		expect(await getScript(database, 'lease')).toEqual({
			...scriptBefore,
			title: '',
			body: 'I moved in',
			wordCount: 3,
			updatedAt: '2026-03-01T00:00:01.000Z',
		});
	});

	test('stores an edit that keeps the length', async () => {
		await saveTestScript(database, firstSave);

		await saveTestScript(database, { ...firstSave, body: 'I signed the paper' });

		expect((await getScript(database, 'lease')).body).toBe('I signed the paper');
	});

	test('unchanged text leaves updatedAt as it is', async () => {
		await saveTestScript(database, firstSave);

		await saveTestScript(database, { ...firstSave, savedAfterMs: 1000 });

		expect((await getScript(database, 'lease')).updatedAt).toBe('2026-03-01T00:00:00.000Z');
	});

	test('of concurrent saves of a new script, the last wins', async () => {
		await Promise.all(
			['a', 'ab', 'abc'].map((body) => saveTestScript(database, { id: 'x', body })),
		);

		expect((await getScript(database, 'x')).body).toBe('abc');
	});

	test('accepts 200,000 emoji', async () => {
		const body = '🎉'.repeat(200_000);

		await saveTestScript(database, { id: 'long', body });

		expect((await getScript(database, 'long')).body === body).toBe(true);
	});

	test.each([
		['title', 201],
		['body', 200_001],
	])('rejects a %s of %i characters', async (field, length) => {
		const save = saveTestScript(database, { id: 'long', [field]: 'a'.repeat(length) });

		await expect(save).rejects.toThrow(RangeError);
		expect(await getScript(database, 'long')).toBeNull();
	});

	test('replaces NUL and lone surrogates and keeps the text after them', async () => {
		await saveTestScript(database, { id: 'pasted', body: 'a\0b\uD83Cc\uDF89🎉' });

		expect((await getScript(database, 'pasted')).body).toBe('a\uFFFDb\uFFFDc\uFFFD🎉');
	});
});

describe('realization', () => {
	beforeEach(() => saveTestScript(database, { id: 'lease', body: 'I signed' }));

	test('stores the calendar date and the note, and leaves updatedAt', async () => {
		await markScriptRealized(database, 'lease', { date: '2020-03-01', note: ' At last ' });

		expect(await getScript(database, 'lease')).toMatchObject({
			isRealized: true,
			realizedAt: '2020-03-01',
			realizedNote: 'At last',
			updatedAt: '2026-03-01T00:00:00.000Z',
		});
	});

	test('stores a blank note as null', async () => {
		await markScriptRealized(database, 'lease', {
			date: formatCalendarDate(new Date()),
			note: ' ',
		});

		expect((await getScript(database, 'lease')).realizedNote).toBeNull();
	});

	test('counts a script that is marked twice once', async () => {
		await markScriptRealized(database, 'lease', { date: '2020-03-01', note: '' });
		await markScriptRealized(database, 'lease', { date: '2020-03-02', note: '' });

		expect(await getLibraryStats(database)).toEqual({ scriptCount: 1, realizedCount: 1 });
	});

	test.each([
		['a future date', { date: formatCalendarDate(addDays(new Date(), 2)), note: '' }],
		['an impossible date', { date: '2020-02-30', note: '' }],
		['an instant', { date: '2020-03-01T07:30:00Z', note: '' }],
		['a note of 201 characters', { date: '2020-03-01', note: 'a'.repeat(201) }],
	])('rejects %s', async (_, realization) => {
		await expect(markScriptRealized(database, 'lease', realization)).rejects.toThrow(
			RangeError,
		);
	});

	test('unmarking clears the date and the note', async () => {
		await markScriptRealized(database, 'lease', { date: '2020-03-01', note: 'At last' });

		await unmarkScriptRealized(database, 'lease');

		expect(await getScript(database, 'lease')).toMatchObject({
			isRealized: false,
			realizedAt: null,
			realizedNote: null,
		});
	});
});

describe('deletion', () => {
	beforeEach(() =>
		importScripts(database, [
			buildImportedScript({ id: 'first' }),
			buildImportedScript({
				id: 'second',
				title: 'Promotion',
				body: 'It came',
				categoryId: 'career',
				promptId: 'career-1',
				realizedAt: '2026-03-05',
				realizedNote: 'At last',
				createdAt: '2026-02-01T00:00:00.000Z',
				tagNames: ['work', 'money'],
			}),
			buildImportedScript({ id: 'third' }),
		]),
	);

	test('resolves to null for an unknown id', async () => {
		expect(await deleteScript(database, 'unknown')).toBeNull();
	});

	test('keeps the tags, with no scripts', async () => {
		await deleteScript(database, 'second');

		expect((await listTags(database)).map((tag) => tag.scriptCount)).toEqual([0, 0]);
	});

	test('undo restores every field and both tags', async () => {
		const scriptBefore = await getScript(database, 'second');

		await undoScriptDeletion(database, await deleteScript(database, 'second'));

		expect(await getScript(database, 'second')).toEqual(scriptBefore);
	});

	test('two undos restore the list positions, even among equal timestamps', async () => {
		const firstDeletion = await deleteScript(database, 'second');
		const secondDeletion = await deleteScript(database, 'first');

		await undoScriptDeletion(database, firstDeletion);
		await undoScriptDeletion(database, secondDeletion);

		expect(await listMatchingIds(database)).toEqual(['third', 'second', 'first']);
	});

	test('a repeated undo adds no copy', async () => {
		const deleted = await deleteScript(database, 'second');

		await undoScriptDeletion(database, deleted);
		await undoScriptDeletion(database, deleted);

		expect((await getLibraryStats(database)).scriptCount).toBe(3);
	});

	test('undo links a tag that was renamed meanwhile', async () => {
		const deleted = await deleteScript(database, 'second');
		await renameTag(database, (await findTagByName(database, 'work')).id, 'career');

		await undoScriptDeletion(database, deleted);

		expect(await getTagNames('second')).toEqual(['career', 'money']);
	});

	test('undo recreates a tag that was deleted meanwhile', async () => {
		const deleted = await deleteScript(database, 'second');
		await deleteTag(database, (await findTagByName(database, 'work')).id);

		await undoScriptDeletion(database, deleted);

		expect(await getTagNames('second')).toEqual(['money', 'work']);
	});
});

describe('importScripts', () => {
	test('skips an id that exists and returns the number inserted', async () => {
		await saveTestScript(database, { id: 'kept', body: 'Mine' });
		const scripts = ['kept', 'new', 'new'].map((id) =>
			buildImportedScript({ id, body: 'Other' }),
		);

		expect(await importScripts(database, scripts)).toBe(1);
		expect((await getScript(database, 'kept')).body).toBe('Mine');
	});

	test('reuses a tag that differs only in case', async () => {
		await findOrCreateTag(database, 'Work');

		await importScripts(database, [
			buildImportedScript({ id: 'x', tagNames: ['work', 'WORK'] }),
		]);

		expect(await getTagNames('x')).toEqual(['Work']);
	});

	test('stores nothing if one script is invalid', async () => {
		const scripts = [
			buildImportedScript({ id: 'valid', tagNames: ['work'] }),
			buildImportedScript({ id: 'invalid', updatedAt: 'yesterday' }),
		];

		await expect(importScripts(database, scripts)).rejects.toThrow(RangeError);
		expect([await listMatchingIds(database), await listTags(database)]).toEqual([[], []]);
	});
});

test('listScriptsByCreation pages oldest first through equal timestamps', async () => {
	await importScripts(database, [
		buildImportedScript({ id: 'b' }),
		buildImportedScript({ id: 'a' }),
		buildImportedScript({ id: 'c', createdAt: '2020-01-01T00:00:00.000Z', savedAfterMs: 9 }),
	]);

	const firstPage = await listScriptsByCreation(database, { cursor: null, limit: 2 });
	const lastPage = await listScriptsByCreation(database, {
		cursor: firstPage.nextCursor,
		limit: 2,
	});

	expect([...firstPage.scripts, ...lastPage.scripts].map(({ id }) => id)).toEqual([
		'c',
		'a',
		'b',
	]);
	expect(lastPage.nextCursor).toBeNull();
});
