import type { JournalDatabase } from '@/db/journal-database';
import type { LibraryStats } from '@/types/library';
import type { Script } from '@/types/script';
import type { TransferOptions } from '@/types/transfer';

import { throwIfCancelled, TransferError } from './transfer-error';
import { getLibraryStats } from '../library-service';
import { type CreationCursor, listScriptsByCreation } from '../script-service';

/** The number of scripts that a transfer holds in memory at once. */
export const TRANSFER_BATCH_SIZE = 100;

/** Returns the library's counts, or throws if it has no script. */
export async function requireLibraryStats(database: JournalDatabase): Promise<LibraryStats> {
	const stats = await getLibraryStats(database);
	if (stats.scriptCount === 0) throw new TransferError('empty-library');
	return stats;
}

/** Passes the whole library to `consumeBatch`, oldest first, in batches that are never empty. */
export async function forEachLibraryBatch(
	database: JournalDatabase,
	{ signal, onProgress }: TransferOptions,
	consumeBatch: (scripts: readonly Script[], firstIndex: number) => Promise<void> | void,
): Promise<void> {
	const { scriptCount: totalCount } = await getLibraryStats(database);
	let completedCount = 0;
	let cursor: CreationCursor | null = null;
	do {
		const page = await listScriptsByCreation(database, { cursor, limit: TRANSFER_BATCH_SIZE });
		if (page.scripts.length > 0) await consumeBatch(page.scripts, completedCount);
		completedCount += page.scripts.length;
		cursor = page.nextCursor;
		onProgress?.({ phase: 'copying', completedCount, totalCount });
		throwIfCancelled(signal);
	} while (cursor);
}
