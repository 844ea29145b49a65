import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqliteConnection } from '@/adapters/expo-sqlite-connection';
import { getScript } from '@/services/script-service';
import { indexPendingScripts } from '@/services/search-index-service';

import { listMatchingIds, saveTestScript } from '../support/service-fixtures';
import { openTestDatabase } from '../support/test-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/**
 * Stands in for expo-sqlite on real SQLite, with the behaviour of its iOS module: bound text ends
 * at the first NUL, and finalizing a statement that failed throws.
 */
function createNativeDatabase() {
	const database = new Database(':memory:');
	const openStatements = new Set();
	return {
		openStatements,
		closeAsync: jest.fn(async () => database.close()),
		async prepareAsync(sql) {
			const statement = database.prepare(sql);
			let hasFailed = false;
			openStatements.add(statement);
			return {
				async executeForRawResultAsync(parameters) {
					const values = parameters.map((value) =>
						typeof value === 'string' ? value.split('\0')[0] : value,
					);
					hasFailed = true;
					const result = statement.reader
						? statement.raw().all(values)
						: statement.run(values);
					hasFailed = false;
					return { getAllAsync: async () => (statement.reader ? result : []) };
				},
				async finalizeAsync() {
					openStatements.delete(statement);
					if (hasFailed) throw new Error('finalizeAsync failed');
				},
			};
		},
	};
}

let nativeDatabase;
let connection;
beforeEach(async () => {
	nativeDatabase = createNativeDatabase();
	openDatabaseAsync.mockResolvedValue(nativeDatabase);
	connection = await openExpoSqliteConnection();
});

test('opens foretold.db without finalizing unused statements on close', () => {
	expect(openDatabaseAsync).toHaveBeenLastCalledWith('foretold.db', {
		finalizeUnusedStatementsBeforeClosing: false,
	});
});

test('returns rows as arrays, so that columns of one name stay apart', async () => {
	const rows = await connection.execute('select ? as id, ? as id, ?', ['a', 2, null]);

	expect(rows).toEqual([['a', 2, null]]);
});

test('finalizes every statement, failed or not', async () => {
	await connection.execute('select 1');
	await expect(connection.execute(`select json('{')`)).rejects.toMatchObject({
		message: 'malformed JSON',
	});

	expect(nativeDatabase.openStatements.size).toBe(0);
});

test('reports a full disk although finalizing fails too', async () => {
	const database = await openTestDatabase(connection);
	await connection.execute('pragma max_page_count = 1');

	const save = saveTestScript(database, { id: 'script', body: 'a'.repeat(50_000) });

	await expect(save).rejects.toMatchObject({ reason: 'disk-full' });
});

test('text after a NUL is stored and found', async () => {
	const database = await openTestDatabase(connection);

	await saveTestScript(database, { id: 'script', body: 'Pasted\0 the keys' });
	await indexPendingScripts(database);

	expect((await getScript(database, 'script')).body).toBe('Pasted\uFFFD the keys');
	expect(await listMatchingIds(database, { query: 'keys' })).toEqual(['script']);
});

test('closes the native database', async () => {
	await connection.close();

	expect(nativeDatabase.closeAsync).toHaveBeenCalledTimes(1);
});
