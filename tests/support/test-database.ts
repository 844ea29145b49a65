import { randomUUID } from 'node:crypto';

import { openJournalDatabase } from '@/db/journal-database';

import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';

/** Opens a migrated journal on real SQLite, in memory unless `connection` is given. */
export function openTestDatabase(connection = openBetterSqliteConnection()) {
	return openJournalDatabase({ connection, generateUuid: randomUUID });
}
