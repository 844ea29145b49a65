import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/types/sql-connection';

/** Opens SQLite in Node. Like expo-sqlite, it prepares each statement anew. */
export function openBetterSqliteConnection(path = ':memory:'): SqlConnection {
	const database = new Database(path);
	return {
		async execute(sql, parameters = []) {
			const statement = database.prepare<[readonly SqlValue[]], SqlValue[]>(sql);
			if (statement.reader) return statement.raw().all(parameters);
			statement.run(parameters);
			return [];
		},
		async close() {
			database.close();
		},
	};
}
