import type { LibraryFilter, StatusFilter } from '@/types/library';
import { listQueryNgrams, visitNgrams } from '@/utils/ngrams';
import { getPassageQuery } from '@/utils/search-passages';

/** Each further n-gram costs an index lookup and removes few further candidates. */
const MAX_QUERY_NGRAM_COUNT = 8;

export interface IndexablePassage {
	readonly title: string;
	/** The passage's `body` and `overlap`. */
	readonly text: string;
	readonly tagIds: readonly string[];
	readonly status: Exclude<StatusFilter, 'all'>;
}

/** Returns `tagId` as one token of the `ascii` tokenizer that cannot equal an n-gram hash. */
function getTagTerm(tagId: string): string {
	return `tag${tagId.replace(/[^a-z0-9]/gi, '')}`;
}

/** Returns what `search_index` stores for a passage: n-gram hashes, tags and status. */
export function buildIndexDocument({ title, text, tagIds, status }: IndexablePassage): string {
	const hashes = new Set<number>();
	for (const part of [title, text]) visitNgrams(part, (hash) => hashes.add(hash));
	return [status, ...tagIds.map(getTagTerm), Array.from(hashes).join(' ')].join(' ');
}

/**
 * Returns an FTS5 query for terms that some passage has in every script that matches the normalized
 * `filter`, or null if everything matches. No search text reaches it, so none is read as syntax.
 */
export function buildIndexQuery({ query, tagIds, status }: LibraryFilter): string | null {
	const terms = [
		...listQueryNgrams(getPassageQuery(query), MAX_QUERY_NGRAM_COUNT),
		...tagIds.map(getTagTerm),
		...(status === 'all' ? [] : [status]),
	];
	return terms.length > 0 ? terms.join(' AND ') : null;
}
