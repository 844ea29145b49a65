import type { JournalDatabase } from '@/db/journal-database';
import { indexNextBatch } from '@/db/search-index';

/**
 * Indexes every pending script. Each batch is a small transaction, so saves and reads interleave,
 * and concurrent calls share the work. Search is exact without it; the index makes it fast.
 */
export async function indexPendingScripts(database: JournalDatabase): Promise<void> {
	let hasMore = true;
	while (hasMore) hasMore = await database.write(indexNextBatch);
}

/**
 * Indexes changed scripts in the background. A failure, such as a full disk, needs no handling:
 * search results stay exact for unindexed scripts, and the next call resumes the work.
 */
export function startSearchIndexing(database: JournalDatabase): void {
	indexPendingScripts(database).catch(() => undefined);
}
