import { and, desc, eq, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { LibraryFilter } from '@/types/library';

import { passages, scripts } from './schema';
import { buildIndexQuery } from './search-terms';
import type { DatabaseSession } from './session';
import { buildTextCondition } from './text-match';

interface PageRange {
	/** Only sort keys below this value are returned. */
	readonly cursor: number;
	readonly limit: number;
}

const STATUS_CONDITIONS = {
	all: undefined,
	open: isNull(scripts.realizedAt),
	realized: isNotNull(scripts.realizedAt),
};

/** Returns the condition, on `scripts` joined to `passages`, that alone decides what matches. */
function buildFilterCondition({ query, tagIds, status }: LibraryFilter): SQL | undefined {
	const tagConditions = tagIds.map(
		(tagId) => sql`exists (
			select 1 from script_tags
			where sort_key = scripts.sort_key and tag_key = (select key from tags where id = ${tagId}))`,
	);
	const textCondition = query === '' ? undefined : buildTextCondition(query);
	return and(STATUS_CONDITIONS[status], ...tagConditions, textCondition);
}

async function listNewestKeys(
	session: DatabaseSession,
	{ cursor, limit }: PageRange,
): Promise<number[]> {
	const rows = await session
		.select({ sortKey: scripts.sortKey })
		.from(scripts)
		.where(lt(scripts.sortKey, cursor))
		.orderBy(desc(scripts.sortKey))
		.limit(limit);
	return rows.map((row) => row.sortKey);
}

/** Returns the sort keys, descending, of the scripts that match the normalized `filter`. */
export async function findSortKeys(
	session: DatabaseSession,
	filter: LibraryFilter,
	{ cursor, limit }: PageRange,
): Promise<number[]> {
	const indexQuery = buildIndexQuery(filter);
	if (indexQuery === null) return listNewestKeys(session, { cursor, limit });

	// Both halves stream in list order and stop at `limit`. `cross join` fixes the join order.
	const condition = buildFilterCondition(filter);
	const rows = await session.values<[number]>(sql`
		select sort_key from (
			select distinct candidates.sort_key from search_index
			cross join indexed_passages as candidates on position = search_index.rowid
			cross join scripts on scripts.sort_key = candidates.sort_key
			cross join passages on passages.key = candidates.passage_key
			where search_index match ${indexQuery}
				and search_index.rowid <= coalesce((
					select position from indexed_passages where sort_key < ${cursor}
					order by sort_key desc, position desc limit 1), 0)
				and ${condition}
			order by search_index.rowid desc limit ${limit})
		union
		select sort_key from (
			select distinct candidates.sort_key from pending_passages as candidates
			cross join scripts on scripts.sort_key = candidates.sort_key
			cross join passages on passages.key = candidates.passage_key
			where candidates.sort_key < ${cursor} and ${condition}
			order by candidates.sort_key desc limit ${limit})
		order by sort_key desc limit ${limit}`);
	return rows.map(([sortKey]) => sortKey);
}

/** Returns the sort key of the script `id` if it exists and matches the normalized `filter`. */
export async function findSortKeyById(
	session: DatabaseSession,
	filter: LibraryFilter,
	id: string,
): Promise<number | undefined> {
	const [row] = await session
		.select({ sortKey: scripts.sortKey })
		.from(scripts)
		.innerJoin(passages, eq(passages.sortKey, scripts.sortKey))
		.where(and(eq(scripts.id, id), buildFilterCondition(filter)))
		.limit(1);
	return row?.sortKey;
}
