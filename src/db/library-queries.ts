import { and, desc, eq, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { LibraryFilter } from '@/types/library';

import { scripts } from './schema';
import { buildIndexQuery } from './search-terms';
import type { DatabaseSession } from './session';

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

/** Returns the condition on a `scripts` row that alone decides whether it matches `filter`. */
function buildFilterCondition({ query, tagIds, status }: LibraryFilter): SQL | undefined {
	const tagConditions = tagIds.map(
		(tagId) => sql`exists (
			select 1 from script_tags
			where sort_key = scripts.sort_key and tag_key = (select key from tags where id = ${tagId}))`,
	);
	const textCondition = sql`(
		select instr(title, ${query}) or instr(body, ${query}) from search_texts
		where sort_key = scripts.sort_key)`;
	return and(
		STATUS_CONDITIONS[status],
		...tagConditions,
		query === '' ? undefined : textCondition,
	);
}

async function selectNewestKeys(
	session: DatabaseSession,
	condition: SQL | undefined,
	limit: number,
): Promise<number[]> {
	const rows = await session
		.select({ sortKey: scripts.sortKey })
		.from(scripts)
		.where(condition)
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
	if (indexQuery === null) return selectNewestKeys(session, lt(scripts.sortKey, cursor), limit);

	// Both halves stream in list order and stop at `limit`; `cross join` fixes their outer table.
	const condition = buildFilterCondition(filter);
	const rows = await session.values<[number]>(sql`
		select sort_key from (
			select scripts.sort_key from search_index
			cross join indexed_scripts on position = search_index.rowid
			cross join scripts on scripts.sort_key = indexed_scripts.sort_key
			where search_index match ${indexQuery}
				and search_index.rowid <= coalesce((
					select position from indexed_scripts where sort_key < ${cursor}
					order by sort_key desc limit 1), 0)
				and ${condition}
			order by search_index.rowid desc limit ${limit})
		union all
		select sort_key from (
			select scripts.sort_key from pending_scripts
			cross join scripts on scripts.sort_key = pending_scripts.sort_key
			where pending_scripts.sort_key < ${cursor} and ${condition}
			order by pending_scripts.sort_key desc limit ${limit})
		order by sort_key desc limit ${limit}`);
	return rows.map(([sortKey]) => sortKey);
}

/** Returns the sort key of the script `id` if it matches the normalized `filter`. */
export function findSortKeysById(
	session: DatabaseSession,
	filter: LibraryFilter,
	id: string,
): Promise<number[]> {
	return selectNewestKeys(session, and(eq(scripts.id, id), buildFilterCondition(filter)), 1);
}
