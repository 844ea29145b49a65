import { type SQL, sql } from 'drizzle-orm';

import { getPassageQuery } from '@/utils/search-passages';

const PASSAGE_TEXT = sql`(passages.body || passages.overlap)`;

/** Tests whether the current `passages` row contains `text`. GLOB scans 3 times faster than instr. */
function buildPassageCondition(text: string): SQL {
	const literalPattern = text.replace(/[*?[]/g, '[$&]');
	return sql`${PASSAGE_TEXT} glob ${`*${literalPattern}*`}`;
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
		select start + instr(${PASSAGE_TEXT}, ${query}) - 1 from passages
		where passages.sort_key = ${sortKey} and ${buildPassageCondition(query)}
		order by start limit 1), -1)`;
}

/** Returns a condition that some passage of a script meets exactly if the script has `query`. */
export function buildTextCondition(query: string): SQL {
	const passageQuery = getPassageQuery(query);
	const bodyCondition =
		passageQuery === query
			? buildPassageCondition(query)
			: sql`${buildPassageCondition(passageQuery)} and ${buildFirstMatchOffset(sql`scripts.sort_key`, query)} >= 0`;
	return sql`(instr(passages.title, ${query}) or (${bodyCondition}))`;
}
