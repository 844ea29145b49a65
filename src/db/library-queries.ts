import { and, desc, eq, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { LibraryFilter } from '@/types/library';

import { scripts, searchTexts } from './schema';
import type { DatabaseSession } from './session';

/** Returns the keys below `cursor`, descending, of the scripts that match. `query` is normalized. */
export async function findSortKeys(
	session: DatabaseSession,
	{ query, tagIds, status }: LibraryFilter,
	{ cursor, limit, id }: { cursor: number | null; limit: number; id?: string },
): Promise<number[]> {
	const conditions: (SQL | undefined)[] = tagIds.map(
		(tagId) =>
			sql`exists (select 1 from script_tags join tags on tags.key = tag_key where tags.id = ${tagId} and script_tags.sort_key = scripts.sort_key)`,
	);
	if (id !== undefined) conditions.push(eq(scripts.id, id));
	if (cursor !== null) conditions.push(lt(scripts.sortKey, cursor));
	if (status === 'open') conditions.push(isNull(scripts.realizedAt));
	if (status === 'realized') conditions.push(isNotNull(scripts.realizedAt));
	if (query !== '') {
		conditions.push(
			sql`(instr(${searchTexts.title}, ${query}) or instr(${searchTexts.body}, ${query}))`,
		);
	}
	const rows = await session
		.select({ sortKey: scripts.sortKey })
		.from(scripts)
		.leftJoin(searchTexts, eq(searchTexts.sortKey, scripts.sortKey))
		.where(and(...conditions))
		.orderBy(desc(scripts.sortKey))
		.limit(limit);
	return rows.map((row) => row.sortKey);
}
