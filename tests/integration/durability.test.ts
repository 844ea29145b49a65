import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';

import { sql } from 'drizzle-orm';

import { isDiskFullError } from '@/db/database-error';
import { getScript } from '@/services/script-service';
import { indexPendingScripts } from '@/services/search-index-service';

import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';
import { buildRevisionBody, listMatchingIds, saveTestScript } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

let directory;
let path;
beforeEach(() => {
	directory = mkdtempSync(join(tmpdir(), 'foretold-test-'));
	path = join(directory, 'journal.db');
});
afterEach(() => rmSync(directory, { recursive: true }));

function openDatabaseFile() {
	return openTestDatabase(openBetterSqliteConnection(path));
}

describe('a killed writer', () => {
	/** Kills a writer `delayMs` after its first save and returns the last revision it acknowledged. */
	async function runAndKillWriter(firstRevision, delayMs) {
		const writerPath = require.resolve('../support/autosave-process');
		const writer = spawn(
			process.execPath,
			['--require', 'tsx/cjs', writerPath, path, firstRevision],
			{
				stdio: ['ignore', 'pipe', 'inherit'],
			},
		);
		let output = '';
		writer.stdout.on('data', (chunk) => (output += chunk));
		const closed = once(writer, 'close');
		await Promise.race([once(writer.stdout, 'data'), closed]);
		await setTimeout(delayMs);
		writer.kill('SIGKILL');
		const [, signal] = await closed;
		expect(signal).toBe('SIGKILL');
		return Number(output.trim().split('\n').at(-1));
	}

	test('loses no acknowledged save and leaves the database intact, 20 times over', async () => {
		let storedRevision = 0;
		for (let round = 0; round < 20; round += 1) {
			const acknowledgedRevision = await runAndKillWriter(storedRevision + 1, round * 7);

			const database = await openDatabaseFile();
			const script = await getScript(database, 'script');
			storedRevision = Number(script.title);
			const query = `revision ${storedRevision};`;
			expect(storedRevision).toBeGreaterThanOrEqual(acknowledgedRevision);
			expect(script.body === buildRevisionBody(storedRevision)).toBe(true);
			expect(await listMatchingIds(database, { query })).toEqual(['script']);
			expect(
				await database.read((session) => session.values(sql`pragma integrity_check`)),
			).toEqual([['ok']]);
			await database.close();
		}
	}, 240_000);
});

describe('a full disk', () => {
	const longSave = { id: 'script', body: 'My private words. '.repeat(5000) };
	let database;

	/** SQLite raises a limit below the current size to that size. */
	function setMaxPageCount(pageCount) {
		return database.read((session) =>
			session.run(sql.raw(`pragma max_page_count = ${pageCount}`)),
		);
	}

	beforeEach(async () => {
		database = await openDatabaseFile();
		await saveTestScript(database, { id: 'script', body: 'I got the keys' });
		await setMaxPageCount(1);
	});
	afterEach(() => database.close());

	test('rejects a save with a disk-full error', async () => {
		const error = await saveTestScript(database, longSave).catch((reason) => reason);

		expect(isDiskFullError(error)).toBe(true);
	});

	test('keeps the journal text out of the error', async () => {
		const error = await saveTestScript(database, longSave).catch((reason) => reason);

		expect(inspect(error, { showHidden: true, depth: null })).not.toMatch(/private words/i);
	});

	test('keeps the previous text, which stays searchable', async () => {
		await expect(saveTestScript(database, longSave)).rejects.toThrow();

		expect((await getScript(database, 'script')).body).toBe('I got the keys');
		expect(await listMatchingIds(database, { query: 'keys' })).toEqual(['script']);
	});

	test('accepts a retry once there is space', async () => {
		await expect(saveTestScript(database, longSave)).rejects.toThrow();
		await setMaxPageCount(100_000);

		await saveTestScript(database, longSave);

		expect((await getScript(database, 'script')).body).toBe(longSave.body);
	});

	test('leaves search exact when indexing fails', async () => {
		const body = Array.from({ length: 20_000 }, (_, index) =>
			String.fromCharCode(0x4e00 + index),
		);
		await setMaxPageCount(100_000);
		await saveTestScript(database, { id: 'long', body: body.join('') });
		await setMaxPageCount(1);

		await expect(indexPendingScripts(database)).rejects.toMatchObject({ reason: 'disk-full' });

		expect(await listMatchingIds(database, { query: '家' })).toEqual(['long']);
	});

	test('cannot stop an up-to-date database from opening, which takes no new space', async () => {
		const measureDirectory = () =>
			readdirSync(directory).reduce(
				(sum, name) => sum + statSync(join(directory, name)).size,
				0,
			);
		await database.close();
		const sizeBefore = measureDirectory();

		database = await openDatabaseFile();
		await listMatchingIds(database, { query: 'keys' });

		expect(measureDirectory()).toBe(sizeBefore);
	});
});
