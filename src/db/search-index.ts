import { eq, sql } from 'drizzle-orm';

import { indexedPassages, passages, pendingPassages, scripts, stalePositions } from './schema';
import { buildIndexDocument, type IndexablePassage } from './search-terms';
import type { DatabaseSession } from './session';
import { SCRIPT_TAG_LABELS } from './tag-queries';

/** Passages in one transaction, which bounds how long a save or a search waits for the indexer. */
const BATCH_SIZE = 32;

/** Passages unindexed at a time to free their positions. */
const DISPLACED_PASSAGE_COUNT = 128;

interface PendingPassage extends IndexablePassage {
	readonly passageKey: number;
	readonly sortKey: number;
	/** The last position of this or an older script. */
	readonly olderPosition: number | null;
	/** The first position of a newer script. */
	readonly newerPosition: number | null;
}

async function selectOldestPending(session: DatabaseSession): Promise<PendingPassage[]> {
	const rows = await session
		.select({
			passageKey: pendingPassages.passageKey,
			sortKey: pendingPassages.sortKey,
			title: passages.title,
			text: sql<string>`${passages.body} || ${passages.overlap}`,
			tags: SCRIPT_TAG_LABELS,
			realizedAt: scripts.realizedAt,
			olderPosition: sql<number | null>`(
				select position from indexed_passages where sort_key <= pending_passages.sort_key
				order by sort_key desc, position desc limit 1)`,
			newerPosition: sql<number | null>`(
				select position from indexed_passages where sort_key > pending_passages.sort_key
				order by sort_key, position limit 1)`,
		})
		.from(pendingPassages)
		.innerJoin(passages, eq(passages.key, pendingPassages.passageKey))
		.innerJoin(scripts, eq(scripts.sortKey, pendingPassages.sortKey))
		.orderBy(pendingPassages.sortKey)
		.limit(BATCH_SIZE);
	return rows.map(({ tags, realizedAt, ...passage }) => ({
		...passage,
		tagIds: tags.map((tag) => tag.id),
		status: realizedAt === null ? 'open' : 'realized',
	}));
}

async function removeStalePositions(session: DatabaseSession): Promise<void> {
	if ((await session.$count(stalePositions)) === 0) return;
	await session.run(sql`
		delete from search_index where rowid in (select position from stale_positions)`);
	await session.delete(stalePositions);
}

/** Frees `position` and those just after it by making their passages pending. */
async function displacePassages(session: DatabaseSession, position: number): Promise<void> {
	await session.run(sql`
		delete from indexed_passages
		where position >= ${position} and position < ${position + DISPLACED_PASSAGE_COUNT}`);
}

/**
 * Indexes the oldest pending passages and returns whether there were any. Call it inside `write`.
 *
 * A passage takes the position after its older neighbour's. That is free for a saved script, which
 * is the newest, and for one that returns to its former position. Otherwise (an old script is
 * restored from a backup, or the clock was set back) the newer passages shift up, a batch at a time,
 * until unused positions absorb the shift.
 */
export async function indexNextBatch(session: DatabaseSession): Promise<boolean> {
	await removeStalePositions(session);
	const batch = await selectOldestPending(session);
	const entries: (typeof indexedPassages.$inferInsert)[] = [];
	let position = 0;

	for (const passage of batch) {
		position = Math.max(position, passage.olderPosition ?? 0) + 1;
		if (position === passage.newerPosition) {
			await displacePassages(session, position);
			break;
		}
		// One statement for each passage yields the JavaScript thread between them.
		await session.run(sql`
			insert into search_index (rowid, terms)
			values (cast(${position} as integer), ${buildIndexDocument(passage)})`);
		entries.push({ position, passageKey: passage.passageKey, sortKey: passage.sortKey });
	}

	if (entries.length > 0) await session.insert(indexedPassages).values(entries);
	return batch.length > 0;
}
