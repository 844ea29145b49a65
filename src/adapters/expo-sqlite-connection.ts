import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/sql-connection';

const DATABASE_NAME = 'foretold.db';

/** Wraps an open expo-sqlite database. */
export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
	return {
		async execute(sql, parameters = []) {
			const statement = await database.prepareAsync(sql);
			let rows: SqlValue[][];
			try {
				const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
					...parameters,
				]);
				rows = await result.getAllAsync();
			} catch (error) {
				// Finalizing a failed statement fails too, and must not replace the first error.
				await statement.finalizeAsync().catch(() => undefined);
				throw error;
			}
			await statement.finalizeAsync();
			return rows;
		},
		close: () => database.closeAsync(),
	};
}

/** Opens the journal's database file, creating it on first launch. */
export async function openExpoSqliteConnection(): Promise<SqlConnection> {
	// The default finalizes FTS5's internal statements too, which can crash on close.
	const database = await openDatabaseAsync(DATABASE_NAME, {
		finalizeUnusedStatementsBeforeClosing: false,
	});
	return createExpoSqliteConnection(database);
}
