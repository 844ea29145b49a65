import { eq, sql } from 'drizzle-orm';

import type { LibraryFilter, StatusFilter } from '@/types/library';
import { listQueryNgrams, MAX_NGRAM_LENGTH, visitNgrams } from '@/utils/ngrams';

import { searchTexts } from './schema';
import type { DatabaseSession } from './session';

/** Each further n-gram costs an index lookup and removes few further candidates. */
const MAX_QUERY_NGRAM_COUNT = 8;

/** Code points of a body that are read and hashed without yielding the JavaScript thread. */
export const BODY_SLICE_LENGTH = 16_000;

export interface IndexableScript {
	readonly sortKey: number;
	/** Normalized. */
	readonly title: string;
	/** Code points in the normalized body. */
	readonly bodyLength: number;
	readonly tagIds: readonly string[];
	readonly status: Exclude<StatusFilter, 'all'>;
}

/** Returns `tagId` as one token of the `ascii` tokenizer that cannot equal an n-gram hash. */
function getTagTerm(tagId: string): string {
	return `tag${tagId.replace(/[^a-z0-9]/gi, '')}`;
}

/** Returns what `search_index` stores for `script`: its n-gram hashes, its tags and its status. */
export async function buildIndexDocument(
	session: DatabaseSession,
	script: IndexableScript,
): Promise<string> {
	const hashes = new Set<number>();
	const addHash = (hash: number): unknown => hashes.add(hash);
	visitNgrams(script.title, addHash);
	for (let start = 0; start < script.bodyLength; start += BODY_SLICE_LENGTH) {
		// Slices overlap, so that each n-gram is whole in one of them.
		const length = BODY_SLICE_LENGTH + MAX_NGRAM_LENGTH - 1;
		const slice = await session
			.select({ text: sql<string>`substr(${searchTexts.body}, ${start + 1}, ${length})` })
			.from(searchTexts)
			.where(eq(searchTexts.sortKey, script.sortKey))
			.get();
		visitNgrams(slice?.text ?? '', addHash);
	}
	return [...hashes, ...script.tagIds.map(getTagTerm), script.status].join(' ');
}

/**
 * Returns an FTS5 query for terms that every script matching the normalized `filter` has, or null
 * if `filter` matches everything. It holds only letters and digits, so no search text is syntax.
 */
export function buildIndexQuery({ query, tagIds, status }: LibraryFilter): string | null {
	const terms = [
		...listQueryNgrams(query, MAX_QUERY_NGRAM_COUNT),
		...tagIds.map(getTagTerm),
		...(status === 'all' ? [] : [status]),
	];
	return terms.length > 0 ? terms.join(' AND ') : null;
}
