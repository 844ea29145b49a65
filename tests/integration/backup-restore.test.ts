import { readFileSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { sql } from 'drizzle-orm';

import { getIsPro } from '@/services/entitlement-service';
import { listLibraryPage } from '@/services/library-service';
import { importScripts } from '@/services/script-service';
import { findOrCreateTag, renameTag } from '@/services/tag-service';
import { createBackup } from '@/services/transfer/backup-service';
import { restoreBackup } from '@/services/transfer/restore-service';

import { openTestDatabase } from '../support/test-database';
import {
	buildScript,
	buildNumberedScripts,
	cancelDuringPhase,
	readLibrary,
} from '../support/transfer';
import { createTestFiles } from '../support/transfer-files';

const EMPTY_LIBRARY = { scripts: [], tags: [] };

let source;
let target;
let files;

beforeEach(async () => {
	source = await openTestDatabase();
	target = await openTestDatabase();
	files = createTestFiles();
});

afterEach(async () => {
	files.deleteDirectory();
	await source.close();
	await target.close();
});

async function createBackupOf(scripts) {
	await importScripts(source, scripts);
	return (await createBackup(source, files)).uri;
}

function executeInFile(path, statements) {
	new Database(path).exec(statements).close();
}

describe('a backup', () => {
	test('holds only scripts, tags and their links', async () => {
		const backup = new Database(await createBackupOf([buildScript()]));

		const tableNames = backup
			.prepare("select name from sqlite_schema where type = 'table'")
			.pluck()
			.all();

		expect(tableNames).toEqual(['scripts', 'tags', 'script_tags']);
		backup.close();
	});

	test('is a single .foretold file', async () => {
		await createBackupOf([buildScript()]);

		expect(files.listFileNames()).toEqual([
			expect.stringMatching(/^Foretold backup-[\d-]{10}\.foretold$/),
		]);
	});

	test('of an empty library is refused', async () => {
		await expect(createBackup(source, files)).rejects.toHaveProperty('reason', 'empty-library');
	});

	test('leaves no file when cancelled', async () => {
		await importScripts(source, buildNumberedScripts(250));

		const result = createBackup(source, { ...files, ...cancelDuringPhase('copying') });

		await expect(result).rejects.toHaveProperty('reason', 'cancelled');
		expect(files.listFileNames()).toEqual([]);
	});

	test('names a full disk that SQLite reports', async () => {
		await importScripts(source, buildNumberedScripts(250));
		const { openDatabase } = files.backupFiles;
		files.backupFiles.openDatabase = async (file) => {
			const connection = await openDatabase(file);
			await connection.execute('pragma max_page_count = 10');
			return connection;
		};

		await expect(createBackup(source, files)).rejects.toHaveProperty('reason', 'disk-full');
	});
});

describe('a restore', () => {
	test('counts the scripts that it added and those that were there', async () => {
		const scripts = buildNumberedScripts(250);
		await importScripts(target, scripts.slice(0, 20));

		const summary = await restoreBackup(target, await createBackupOf(scripts), files);

		expect(summary).toEqual({
			addedCount: 230,
			existingCount: 20,
			updatedCount: 0,
			conflictCount: 0,
		});
	});

	test('keeps scripts that the backup lacks', async () => {
		await importScripts(target, [buildScript({ title: 'Only here' })]);

		await restoreBackup(target, await createBackupOf([buildScript()]), files);

		expect((await readLibrary(target)).scripts.map(({ title }) => title).sort()).toEqual([
			'Only here',
			'Promotion',
		]);
	});

	test.each(['title', 'body', 'realizedNote'])(
		'keeps both versions if the %s differs',
		async (field) => {
			const script = buildScript({ realizedAt: '2026-12-01' });
			await importScripts(target, [{ ...script, [field]: 'library' }]);

			const summary = await restoreBackup(
				target,
				await createBackupOf([{ ...script, [field]: 'backup' }]),
				files,
			);

			const { scripts } = await readLibrary(target);
			expect(summary.conflictCount).toBe(1);
			expect(scripts.find(({ id }) => id === script.id)[field]).toBe('library');
			expect(scripts.find(({ id }) => id !== script.id)[field]).toBe('backup');
		},
	);

	test('changes nothing the second time, also after a conflict', async () => {
		const script = buildScript({ tagNames: ['work'] });
		await importScripts(target, [{ ...script, body: 'Edited since' }]);
		const uri = await createBackupOf([script, buildScript()]);
		await restoreBackup(target, uri, files);
		const expected = await readLibrary(target);

		const summary = await restoreBackup(target, uri, files);

		expect(summary).toEqual({
			addedCount: 0,
			existingCount: 2,
			updatedCount: 0,
			conflictCount: 0,
		});
		expect(await readLibrary(target)).toEqual(expected);
	});

	test('leaves a script that was realized after the backup as it is', async () => {
		const script = buildScript();
		await importScripts(target, [
			{ ...script, realizedAt: '2026-12-01', realizedNote: 'Done' },
		]);
		const expected = await readLibrary(target);

		await restoreBackup(target, await createBackupOf([script]), files);

		expect(await readLibrary(target)).toEqual(expected);
	});

	test('gives the same text the realization and tags that only the backup has', async () => {
		const script = buildScript();
		const realization = { realizedAt: '2026-12-01', realizedNote: 'Done' };
		await importScripts(target, [{ ...script, tagNames: ['home'] }]);

		await restoreBackup(
			target,
			await createBackupOf([{ ...script, ...realization, tagNames: ['work'] }]),
			files,
		);

		expect((await readLibrary(target)).scripts).toMatchObject([
			{ ...realization, tags: [{ name: 'home' }, { name: 'work' }] },
		]);
	});

	test('reports a script that gained a tag as updated', async () => {
		const script = buildScript();
		await importScripts(target, [script]);

		const summary = await restoreBackup(
			target,
			await createBackupOf([{ ...script, tagNames: ['work'] }]),
			files,
		);

		expect(summary).toMatchObject({ existingCount: 0, updatedCount: 1 });
	});

	test('merges tags by name, ignoring case', async () => {
		const { id } = await findOrCreateTag(target, 'Été');

		await restoreBackup(
			target,
			await createBackupOf([buildScript({ tagNames: ['ÉTÉ'] })]),
			files,
		);

		expect((await readLibrary(target)).tags).toMatchObject([
			{ id, name: 'Été', scriptCount: 1 },
		]);
	});

	test('keeps both names of a tag that was renamed after the backup', async () => {
		const uri = await createBackupOf([buildScript({ tagNames: ['job'] })]);
		await renameTag(source, (await findOrCreateTag(source, 'job')).id, 'work');

		await restoreBackup(source, uri, files);

		expect((await readLibrary(source)).tags).toMatchObject([{ name: 'job' }, { name: 'work' }]);
	});

	test('makes the scripts searchable', async () => {
		await restoreBackup(target, await createBackupOf([buildScript()]), files);

		const filter = { query: 'lunch', tagIds: [], status: 'all' };
		expect((await listLibraryPage(target, { filter, cursor: null })).rows).toHaveLength(1);
	});

	test('accepts a renamed file', async () => {
		const uri = await createBackupOf([buildScript()]);
		renameSync(uri, `${uri} (1).bin`);

		expect(await restoreBackup(target, `${uri} (1).bin`, files)).toHaveProperty(
			'addedCount',
			1,
		);
	});

	test('deletes its copy of the file', async () => {
		await restoreBackup(target, await createBackupOf([buildScript()]), files);

		expect(files.listFileNames()).toHaveLength(1);
	});

	test('cannot unlock Pro', async () => {
		const uri = await createBackupOf([buildScript()]);
		executeInFile(
			uri,
			'create table entitlement (id, is_pro); insert into entitlement values (1, 1)',
		);

		await restoreBackup(target, uri, files);

		expect(await getIsPro(target)).toBe(false);
	});

	test.each([
		['checking', 0],
		['copying', 100],
	])(
		'cancelled while %s keeps %i scripts and completes when run again',
		async (phase, keptCount) => {
			const uri = await createBackupOf(buildNumberedScripts(250));
			const result = restoreBackup(target, uri, { ...files, ...cancelDuringPhase(phase) });
			await expect(result).rejects.toHaveProperty('reason', 'cancelled');

			expect(await restoreBackup(target, uri, files)).toHaveProperty(
				'existingCount',
				keptCount,
			);
			expect(await readLibrary(target)).toEqual(await readLibrary(source));
		},
	);

	test('stopped by a full disk completes once there is space', async () => {
		const uri = await createBackupOf(buildNumberedScripts(500));
		await target.read((session) => session.run(sql`pragma max_page_count = 60`));
		await expect(restoreBackup(target, uri, files)).rejects.toHaveProperty(
			'reason',
			'disk-full',
		);
		await target.read((session) => session.run(sql`pragma max_page_count = 100000`));

		await restoreBackup(target, uri, files);

		expect(await readLibrary(target)).toEqual(await readLibrary(source));
	});
});

describe('a bad file leaves the library unchanged', () => {
	let uri;

	beforeEach(async () => {
		const longScript = buildScript({ body: 'a'.repeat(20_000), tagNames: ['work'] });
		uri = await createBackupOf([...buildNumberedScripts(150), longScript]);
	});

	async function expectRefusal(reason) {
		await expect(restoreBackup(target, uri, files)).rejects.toHaveProperty('reason', reason);
		expect(await readLibrary(target)).toEqual(EMPTY_LIBRARY);
	}

	test('an empty file', async () => {
		truncateSync(uri, 0);

		await expectRefusal('backup-empty');
	});

	test.each([1, 4096, 20_000])('a file without its last %i bytes', async (missingByteCount) => {
		truncateSync(uri, readFileSync(uri).length - missingByteCount);

		await expectRefusal('backup-damaged');
	});

	test('a file with only its header', async () => {
		truncateSync(uri, 100);

		await expectRefusal('backup-damaged');
	});

	test('a file with an overwritten page', async () => {
		writeFileSync(uri, readFileSync(uri).fill(0xff, 4096, 8192));

		await expectRefusal('backup-damaged');
	});

	test('a text file', async () => {
		writeFileSync(uri, 'Promotion\n\nThey called me in after lunch.');

		await expectRefusal('backup-foreign');
	});

	test.each([
		['backup-foreign', 'pragma application_id = 0'],
		['backup-newer-version', 'pragma user_version = 2'],
		['backup-damaged', 'drop table script_tags'],
		['backup-invalid-rows', "update tags set name = ' '"],
		['backup-invalid-rows', "update tags set name = printf('%.31c', 'a')"],
	])('%s after: %s', async (reason, statement) => {
		executeInFile(uri, statement);

		await expectRefusal(reason);
	});

	test.each([
		"title = printf('%.201c', 'a')",
		"body = printf('%.200001c', 'a')",
		"body = x'00'",
		"realized_at = '2026-12-01', realized_note = printf('%.201c', 'a')",
		"realized_at = '2026-02-30'",
		"realized_note = 'a note without a date'",
		"created_at = 'yesterday'",
		"updated_at = ''",
		"id = 'a/b'",
	])('a script in the last batch with %s', async (assignment) => {
		executeInFile(uri, `update scripts set ${assignment} where title = 'Script 150'`);

		await expectRefusal('backup-invalid-rows');
	});
});

test('a version 1 backup restores whole', async () => {
	const fixtureDirectory = join(__dirname, '../fixtures');
	const expected = JSON.parse(readFileSync(join(fixtureDirectory, 'backup-v1.json'), 'utf8'));

	await restoreBackup(target, join(fixtureDirectory, 'backup-v1.foretold'), files);

	expect(await readLibrary(target)).toEqual(expected);
});
