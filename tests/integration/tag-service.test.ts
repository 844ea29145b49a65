import { getScript, importScripts } from '@/services/script-service';
import {
	deleteTag,
	findOrCreateTag,
	findTagByName,
	listTags,
	renameTag,
	setScriptTags,
} from '@/services/tag-service';

import { buildImportedScript, listMatchingIds } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

let database;
let job;
let work;
beforeEach(async () => {
	database = await openTestDatabase();
	await importScripts(database, [
		buildImportedScript({ id: 'job-only', tagNames: ['job'] }),
		buildImportedScript({ id: 'work-only', tagNames: ['Work'] }),
		buildImportedScript({ id: 'both', tagNames: ['Work', 'job'] }),
	]);
	job = await findTagByName(database, 'job');
	work = await findTagByName(database, 'work');
});
afterEach(() => database.close());

async function listTagCounts() {
	return (await listTags(database)).map((tag) => `${tag.name} ${tag.scriptCount}`);
}

test('tags are listed most used first, then by name', async () => {
	await findOrCreateTag(database, 'art');

	expect(await listTagCounts()).toEqual(['job 2', 'Work 2', 'art 0']);
});

test('adding " ÉTÉ " reuses "Été"', async () => {
	const tag = await findOrCreateTag(database, 'Été');

	expect(await findOrCreateTag(database, ' ÉTÉ ')).toEqual(tag);
});

test('an empty name is rejected', async () => {
	await expect(findOrCreateTag(database, ' ')).rejects.toThrow(RangeError);
});

test('findTagByName is null for an unknown name', async () => {
	expect(await findTagByName(database, 'home')).toBeNull();
});

test('setScriptTags replaces the tags and leaves updatedAt', async () => {
	await setScriptTags(database, 'job-only', [work.id]);

	expect(await getScript(database, 'job-only')).toMatchObject({
		tags: [{ id: work.id, name: 'Work' }],
		updatedAt: '2026-03-01T00:00:00.000Z',
	});
});

test('setScriptTags ignores repeated and deleted tags', async () => {
	await deleteTag(database, job.id);

	await setScriptTags(database, 'job-only', [work.id, work.id, job.id]);

	expect(await listTagCounts()).toEqual(['Work 3']);
});

test('renaming can change only the case', async () => {
	await renameTag(database, job.id, ' JOB ');

	expect(await listTagCounts()).toEqual(['JOB 2', 'Work 2']);
});

test('renaming "job" to "work" leaves "Work" on the scripts of both', async () => {
	await renameTag(database, job.id, 'work');

	expect(await listTags(database)).toEqual([{ ...work, scriptCount: 3 }]);
	expect(await listMatchingIds(database, { tagIds: [work.id] })).toHaveLength(3);
});

test('renaming to a name that is too long is rejected', async () => {
	await expect(renameTag(database, job.id, 'a'.repeat(31))).rejects.toThrow(RangeError);
});

test('deleting a tag removes it from its scripts', async () => {
	await deleteTag(database, job.id);

	expect((await getScript(database, 'both')).tags).toEqual([{ id: work.id, name: 'Work' }]);
});
