import { desc, sql } from 'drizzle-orm';

import type { LibraryRow } from '@/types/library';
import { type BodyWindow, buildRowText, getWindowRange } from '@/utils/row-text';
import { estimateSourceOffset } from '@/utils/search-text';

import { scriptBodies, scripts } from './schema';
import type { DatabaseSession } from './session';
import { isOneOf } from './sql-fragments';
import { SCRIPT_TAG_LABELS } from './tag-queries';
import { buildFirstMatchOffset } from './text-match';

/** Returns, by sort key, the text around the first match of `query` in each body that has one. */
async function selectBodyWindows(
	session: DatabaseSession,
	sortKeys: readonly number[],
	query: string,
): Promise<Map<number, BodyWindow>> {
	if (query === '') return new Map();
	const matches = await session
		.select({
			sortKey: scriptBodies.sortKey,
			offsetAnchors: scriptBodies.offsetAnchors,
			offset: buildFirstMatchOffset(sql`script_bodies.sort_key`, query),
		})
		.from(scriptBodies)
		.where(isOneOf(scriptBodies.sortKey, sortKeys));
	const ranges = matches
		.filter(({ offset }) => offset >= 0)
		.map(({ sortKey, offset, offsetAnchors }) => {
			const { start, length } = getWindowRange(
				estimateSourceOffset(offset, offsetAnchors),
				estimateSourceOffset(offset + query.length, offsetAnchors),
			);
			return [sortKey, start, length];
		});
	const rows = await session.values<[number, number, string]>(sql`
		select ${scriptBodies.sortKey}, value ->> 1,
			substr(${scriptBodies.body}, (value ->> 1) + 1, value ->> 2)
		from json_each(${JSON.stringify(ranges)}) cross join ${scriptBodies}
		where ${scriptBodies.sortKey} = value ->> 0`);
	return new Map(
		rows.map(([sortKey, start, text]) => [sortKey, { text, isAtBodyStart: start === 0 }]),
	);
}

/** Returns the rows at `sortKeys` in list order, with the normalized `query` highlighted. */
export async function selectLibraryRows(
	session: DatabaseSession,
	sortKeys: readonly number[],
	query: string,
): Promise<LibraryRow[]> {
	if (sortKeys.length === 0) return [];
	const bodyWindows = await selectBodyWindows(session, sortKeys, query);
	const rows = await session
		.select({
			id: scripts.id,
			sortKey: scripts.sortKey,
			title: scripts.title,
			excerpt: scripts.excerpt,
			wordCount: scripts.wordCount,
			realizedAt: scripts.realizedAt,
			updatedAt: scripts.updatedAt,
			tags: SCRIPT_TAG_LABELS,
		})
		.from(scripts)
		.where(isOneOf(scripts.sortKey, sortKeys))
		.orderBy(desc(scripts.sortKey));
	return rows.map(({ id, sortKey, title, excerpt, wordCount, realizedAt, updatedAt, tags }) => ({
		id,
		sortKey,
		...buildRowText({ title, excerpt, query, bodyWindow: bodyWindows.get(sortKey) }),
		wordCount,
		isRealized: realizedAt !== null,
		updatedAt,
		tags,
	}));
}
