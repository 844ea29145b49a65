import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { openJournalDatabase } from '@/db/journal-database';
import { MIGRATIONS } from '@/db/migration';
import { getScript } from '@/services/script-service';
import { getSettings } from '@/services/settings-service';

import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';
import journal from '../../drizzle/meta/_journal.json';
import { saveTestScript } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

const BREAKPOINT = '--> statement-breakpoint';

describe('the queue', () => {
	const setLanguage = sql`update settings set language = 'zh'`;
	let database;
	beforeEach(async () => {
		database = await openTestDatabase();
	});
	afterEach(() => database.close());

	test('a read never sees a write that is then rolled back', async () => {
		const write = database.write(async (session) => {
			await session.run(setLanguage);
			await setImmediate();
			throw new Error('Abandoned');
		});
		const read = getSettings(database);

		await expect(write).rejects.toThrow('Abandoned');
		expect((await read).language).toBe('system');
	});

	test('a failed query reports SQLite’s message without its parameters', async () => {
		const read = database.read((session) => session.run(sql`select ${'private'} from missing`));

		await expect(read).rejects.toMatchObject({
			name: 'DatabaseError',
			reason: 'unknown',
			message: 'no such table: missing',
		});
	});

	test.each([
		['foreign_keys', 1],
		['secure_delete', 1],
		['synchronous', 2],
	])('runs with %s = %i', async (pragma, expectedValue) => {
		const row = await database.read((session) => session.get(sql.raw(`pragma ${pragma}`)));

		expect(row).toEqual([expectedValue]);
	});
});

describe('migration', () => {
	let directory;
	let path;

	function openWithMigrations(...laterMigrations) {
		return openJournalDatabase({
			connection: openBetterSqliteConnection(path),
			generateUuid: randomUUID,
			migrations: [...MIGRATIONS, ...laterMigrations],
		});
	}

	async function readStoredBody(...laterMigrations) {
		const database = await openWithMigrations(...laterMigrations);
		const script = await getScript(database, 'script');
		await database.close();
		return script?.body;
	}

	beforeEach(async () => {
		directory = mkdtempSync(join(tmpdir(), 'foretold-test-'));
		path = join(directory, 'journal.db');
		const database = await openWithMigrations();
		await saveTestScript(database, { id: 'script', body: 'I got the keys' });
		await database.close();
	});
	afterEach(() => rmSync(directory, { recursive: true }));

	test('the bundle holds every migration of the journal, in order', () => {
		const files = journal.entries.map(({ tag }) => require.resolve(`../../drizzle/${tag}.sql`));

		expect(MIGRATIONS).toEqual(files.map((file) => readFileSync(file, 'utf8')));
	});

	test('each later migration is applied exactly once', async () => {
		const migration = `update script_bodies set body = body || '!'`;

		await readStoredBody(migration);

		expect(await readStoredBody(migration, migration)).toBe('I got the keys!!');
	});

	test('rebuilding a table keeps the rows that reference it', async () => {
		const rebuild = [
			'create table new_scripts as select * from scripts',
			'create unique index new_scripts_sort_key on new_scripts (sort_key)',
			'drop table scripts',
			'alter table new_scripts rename to scripts',
		].join(BREAKPOINT);

		expect(await readStoredBody(rebuild)).toBe('I got the keys');
	});

	test.each([
		['fails halfway', `delete from script_bodies${BREAKPOINT}select * from missing`],
		['orphans rows', 'delete from scripts'],
	])('a migration that %s changes nothing', async (_, migration) => {
		await expect(openWithMigrations(migration)).rejects.toMatchObject({ reason: 'unknown' });

		expect(await readStoredBody()).toBe('I got the keys');
	});

	test('a database from a newer version is refused and left unchanged', async () => {
		await readStoredBody('create table later (id integer)');
		const bytesBefore = readFileSync(path);

		await expect(openWithMigrations()).rejects.toMatchObject({ reason: 'newer-version' });

		expect(readFileSync(path).equals(bytesBefore)).toBe(true);
	});

	test('a damaged file is refused and left unchanged', async () => {
		const contents = 'not a database '.repeat(100);
		writeFileSync(path, contents);

		await expect(openWithMigrations()).rejects.toMatchObject({ reason: 'unknown' });

		expect(readFileSync(path, 'utf8')).toBe(contents);
	});
});
