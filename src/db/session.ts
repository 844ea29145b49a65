import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/types/sql-connection';
import { replaceUnstorableCharacters } from '@/utils/storable-text';

import { convertDriverError } from './database-error';

/** The Drizzle instance that `read` and `write` callbacks receive. */
export type DatabaseSession = SqliteRemoteDatabase;

function toStorableValue(value: SqlValue): SqlValue {
	return typeof value === 'string' ? replaceUnstorableCharacters(value) : value;
}

export function createSession(connection: SqlConnection): DatabaseSession {
	return drizzle(async (statement, parameters: SqlValue[], method) => {
		try {
			const rows = await connection.execute(statement, parameters.map(toStorableValue));
			// For `get`, Drizzle expects the first row, or undefined, despite its declared type.
			return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
		} catch (error) {
			throw convertDriverError(error);
		}
	});
}

/**
 * Runs `callback` in a transaction. On a full disk SQLite may roll back by itself; the explicit
 * `rollback` then fails, and Drizzle's own `transaction` would throw that failure instead.
 */
export async function runTransaction<Result>(
	session: DatabaseSession,
	callback: (session: DatabaseSession) => Promise<Result>,
): Promise<Result> {
	await session.run(sql`begin immediate`);
	try {
		const result = await callback(session);
		await session.run(sql`commit`);
		return result;
	} catch (error) {
		await session.run(sql`rollback`).catch(() => undefined);
		throw error;
	}
}
