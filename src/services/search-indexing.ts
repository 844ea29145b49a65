import type { JournalDatabase } from '@/db/journal-database';

import { indexPendingScripts } from './search-index-service';

/**
 * Indexes changed scripts in the background. A failure, such as a full disk, needs no handling:
 * search results stay exact for unindexed scripts, and the next call resumes the work.
 */
export function startSearchIndexing(database: JournalDatabase): void {
	indexPendingScripts(database).catch(() => undefined);
}
