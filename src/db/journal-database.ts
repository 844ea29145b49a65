import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';

import type { SqlConnection } from '@/types/sql-connection';

import { unwrapQueryError } from './database-error';
import { applyMigrations, MIGRATIONS } from './migration';
import { createSession, type DatabaseSession, runTransaction } from './session';

export type { DatabaseSession } from './session';

/**
 * One connection behind one queue. A callback has the connection to itself, so it must not await
 * another `read` or `write`, which would deadlock.
 */
export interface JournalDatabase {
	read<Result>(callback: (session: DatabaseSession) => Promise<Result>): Promise<Result>;
	/** Runs `callback` in one transaction, and resolves once that is durable. */
	write<Result>(callback: (session: DatabaseSession) => Promise<Result>): Promise<Result>;
	readonly generateUuid: () => string;
	/** Closes the connection after the queued callbacks. */
	close(): Promise<void>;
}

interface JournalDatabaseOptions {
	readonly connection: SqlConnection;
	readonly generateUuid: () => string;
	readonly migrations?: readonly string[];
}

const PRAGMAS = [
	// Keeps the WAL index in memory. Otherwise opening creates a file, which a full disk refuses.
	'locking_mode = exclusive',
	'journal_mode = wal',
	'synchronous = full',
	'secure_delete = on',
	'temp_store = memory',
	// 8 MB of page cache, whatever the size of the library.
	'cache_size = -8000',
	// Autosaves rewrite the same pages, so a checkpoint every 8 MB halves the default's copying.
	'wal_autocheckpoint = 2000',
	// Shrinks the WAL file to 16 MB after a large transaction.
	'journal_size_limit = 16000000',
];

/** Configures and migrates the database. On failure it closes `connection` and changes no data. */
export async function openJournalDatabase({
	connection,
	generateUuid,
	migrations = MIGRATIONS,
}: JournalDatabaseOptions): Promise<JournalDatabase> {
	const session = createSession(connection);
	const mutex = new Mutex();

	async function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
		try {
			return await mutex.runExclusive(task);
		} catch (error) {
			throw unwrapQueryError(error);
		}
	}

	try {
		for (const pragma of PRAGMAS) await session.run(sql.raw(`pragma ${pragma}`));
		await applyMigrations(session, migrations);
		await session.run(sql`pragma foreign_keys = on`);
	} catch (error) {
		await connection.close().catch(() => undefined);
		throw unwrapQueryError(error);
	}

	return {
		read: (callback) => enqueue(() => callback(session)),
		write: (callback) => enqueue(() => runTransaction(session, callback)),
		generateUuid,
		close: () => enqueue(() => connection.close()),
	};
}
