import { sql } from 'drizzle-orm';

import { indexedScripts } from './schema';
import { buildIndexDocument, type IndexableScript } from './search-terms';
import type { DatabaseSession } from './session';

/** Bounds on one transaction, and so on how long a save or a search waits for the indexer. */
const MAX_BATCH_SCRIPT_COUNT = 32;
const MAX_BATCH_TEXT_LENGTH = 48_000;

/** Scripts unindexed at a time to free their positions. */
const DISPLACED_SCRIPT_COUNT = 128;

interface PendingScript extends IndexableScript {
	/** Positions of the nearest indexed scripts below and above it in list order. */
	readonly olderPosition: number | null;
	readonly newerPosition: number | null;
}

type PendingRow = [
	number,
	string,
	number,
	string,
	'open' | 'realized',
	number | null,
	number | null,
];

async function selectOldestPending(session: DatabaseSession): Promise<PendingScript[]> {
	const rows = await session.values<PendingRow>(sql`
		select
			pending.sort_key,
			search_texts.title,
			length(search_texts.body),
			(select json_group_array(tags.id) from script_tags join tags on tags.key = tag_key
				where sort_key = pending.sort_key),
			iif(scripts.realized_at is null, 'open', 'realized'),
			(select position from indexed_scripts where sort_key < pending.sort_key
				order by sort_key desc limit 1),
			(select position from indexed_scripts where sort_key > pending.sort_key
				order by sort_key limit 1)
		from pending_scripts as pending
		cross join scripts using (sort_key)
		cross join search_texts using (sort_key)
		order by pending.sort_key
		limit ${MAX_BATCH_SCRIPT_COUNT}`);
	return rows.map(
		([sortKey, title, bodyLength, tagIds, status, olderPosition, newerPosition]) => ({
			sortKey,
			title,
			bodyLength,
			tagIds: JSON.parse(tagIds),
			status,
			olderPosition,
			newerPosition,
		}),
	);
}

/** Makes the indexed scripts just above `sortKey` pending, which frees their positions. */
async function displaceNewerScripts(session: DatabaseSession, sortKey: number): Promise<void> {
	await session.run(sql`
		delete from indexed_scripts where sort_key in (
			select sort_key from indexed_scripts where sort_key > ${sortKey}
			order by sort_key limit ${DISPLACED_SCRIPT_COUNT})`);
}

/**
 * Indexes the oldest pending scripts and returns whether there were any. Call it inside `write`.
 *
 * A script takes the position after its older neighbour's. That is free for a saved script, which
 * is the newest, and for one that returns to its former place. Otherwise (an old script is restored
 * from a backup, or the clock was set back) the newer scripts shift up, a batch at a time, until an
 * unused position absorbs the shift.
 */
export async function indexNextBatch(session: DatabaseSession): Promise<boolean> {
	const pendingScripts = await selectOldestPending(session);
	const entries: { position: number; sortKey: number; document: string }[] = [];
	let position = 0;
	let textLength = 0;

	for (const script of pendingScripts) {
		if (textLength >= MAX_BATCH_TEXT_LENGTH) break;
		const { sortKey, olderPosition, newerPosition, bodyLength } = script;
		position = Math.max(position, olderPosition ?? 0) + 1;
		if (position === newerPosition) {
			await displaceNewerScripts(session, sortKey);
			break;
		}
		entries.push({ position, sortKey, document: await buildIndexDocument(session, script) });
		textLength += bodyLength;
	}

	if (entries.length > 0) {
		await session.insert(indexedScripts).values(entries);
		const rows = entries.map(
			(entry) => sql`(cast(${entry.position} as integer), ${entry.document})`,
		);
		await session.run(
			sql`insert into search_index (rowid, terms) values ${sql.join(rows, sql`, `)}`,
		);
	}
	return pendingScripts.length > 0;
}
