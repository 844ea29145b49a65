import { DatabaseError } from '@/db/database-error';
import type { JournalDatabase } from '@/db/journal-database';
import { findSortKeyById, findSortKeys } from '@/db/library-queries';
import { selectLibraryRows } from '@/db/library-row-queries';
import { libraryStats } from '@/db/schema';
import type { LibraryFilter, LibraryPage, LibraryRow, LibraryStats } from '@/types/library';
import { normalizeSearchText } from '@/utils/search-text';
import { replaceUnstorableCharacters } from '@/utils/storable-text';

export const LIBRARY_PAGE_SIZE = 50;

function normalizeFilter(filter: LibraryFilter): LibraryFilter {
	const query = normalizeSearchText(replaceUnstorableCharacters(filter.query)).trim();
	return { ...filter, query };
}

/** Returns the next rows that match `filter`. Only the last page has fewer than a full page. */
export function listLibraryPage(
	database: JournalDatabase,
	{ filter, cursor }: { readonly filter: LibraryFilter; readonly cursor: number | null },
): Promise<LibraryPage> {
	const normalizedFilter = normalizeFilter(filter);
	return database.read(async (session) => {
		const sortKeys = await findSortKeys(session, normalizedFilter, {
			cursor: cursor ?? Number.MAX_SAFE_INTEGER,
			limit: LIBRARY_PAGE_SIZE,
		});
		return {
			rows: await selectLibraryRows(session, sortKeys, normalizedFilter.query),
			nextCursor: sortKeys[LIBRARY_PAGE_SIZE - 1] ?? null,
		};
	});
}

/** Returns one script as `listLibraryPage` would, or null if it is gone or does not match. */
export function getLibraryRow(
	database: JournalDatabase,
	{ id, filter }: { readonly id: string; readonly filter: LibraryFilter },
): Promise<LibraryRow | null> {
	const normalizedFilter = normalizeFilter(filter);
	return database.read(async (session) => {
		const sortKey = await findSortKeyById(session, normalizedFilter, id);
		if (sortKey === undefined) return null;
		const [row] = await selectLibraryRows(session, [sortKey], normalizedFilter.query);
		return row ?? null;
	});
}

export async function getLibraryStats(database: JournalDatabase): Promise<LibraryStats> {
	const { scriptCount, realizedCount } = libraryStats;
	const stats = await database.read((session) =>
		session.select({ scriptCount, realizedCount }).from(libraryStats).get(),
	);
	if (!stats) throw new DatabaseError('unknown', 'The library_stats table has no row');
	return stats;
}
