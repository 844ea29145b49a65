import { sql } from 'drizzle-orm';

import type { JournalDatabase } from '@/db/journal-database';
import { pendingScripts } from '@/db/schema';
import { isOneOf } from '@/db/sql-fragments';

const BATCH_SIZE = 50;

/** Indexes every pending script, in small transactions. Safe to call concurrently. */
export async function indexPendingScripts(database: JournalDatabase): Promise<void> {
	let hasMore = true;
	while (hasMore) {
		hasMore = await database.write(async (session) => {
			const rows = await session.select().from(pendingScripts).limit(BATCH_SIZE);
			const sortKeys = rows.map(({ sortKey }) => sortKey);
			await session.run(sql`
				insert or replace into search_index (rowid, text)
				select sort_key, title || char(10) || body from search_texts
				where ${isOneOf(sql`sort_key`, sortKeys)}`);
			await session.delete(pendingScripts).where(isOneOf(pendingScripts.sortKey, sortKeys));
			return rows.length === BATCH_SIZE;
		});
	}
}
