import { type SQL, sql } from 'drizzle-orm';

import { getPassageQuery } from '@/utils/search-passages';

/** Returns the 1-based offset of `text` in the current `passages` row, or 0. */
function findInPassage(text: string): SQL {
	return sql`instr(passages.body || passages.overlap, ${text})`;
}

/**
 * Returns the code point offset of the first match of the normalized `query` in the normalized body
 * of the script at `sortKey`, or -1. A query too long for one passage is sought in all of them joined.
 */
export function buildFirstMatchOffset(sortKey: SQL, query: string): SQL<number> {
	if (getPassageQuery(query) !== query) {
		return sql`(
			select instr(group_concat(body, '' order by start), ${query}) - 1 from passages
			where passages.sort_key = ${sortKey})`;
	}
	return sql`coalesce((
		select start + ${findInPassage(query)} - 1 from passages
		where passages.sort_key = ${sortKey} and ${findInPassage(query)}
		order by start limit 1), -1)`;
}

/** Returns a condition that some passage of a script meets exactly if the script has `query`. */
export function buildTextCondition(query: string): SQL {
	const passageQuery = getPassageQuery(query);
	const bodyCondition =
		passageQuery === query
			? findInPassage(query)
			: sql`${findInPassage(passageQuery)} and ${buildFirstMatchOffset(sql`scripts.sort_key`, query)} >= 0`;
	return sql`(instr(passages.title, ${query}) or (${bodyCondition}))`;
}
