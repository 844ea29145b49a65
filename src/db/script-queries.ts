import { and, eq, type SQL } from 'drizzle-orm';

import type { Script, ScriptText } from '@/types/script';
import { splitIntoBatches } from '@/utils/batches';
import { buildExcerpt } from '@/utils/row-text';
import { buildSearchPassages } from '@/utils/search-passages';

import { insertPassages, selectPassages, updatePassages } from './passage-queries';
import { scriptBodies, scripts } from './schema';
import type { DatabaseSession } from './session';
import { allocateSortKeys, getBaseSortKey } from './sort-key';
import { INSERT_BATCH_SIZE } from './sql-fragments';
import { insertTagLinks, SCRIPT_TAG_LABELS } from './tag-queries';

export interface StoredScript {
	readonly script: Script;
	readonly sortKey: number;
}

/** A complete script to insert. It is realized if `realizedAt` is set. */
export interface ScriptRecord extends Omit<Script, 'isRealized' | 'tags'> {
	readonly tagIds: readonly string[];
	/** The list position to take if it is unused. By default it follows from `updatedAt`. */
	readonly sortKey?: number;
}

/** Returns the complete scripts that satisfy `condition`, oldest first by `createdAt`. */
export async function selectScripts(
	session: DatabaseSession,
	condition: SQL | undefined,
	limit: number,
): Promise<StoredScript[]> {
	const rows = await session
		.select({
			sortKey: scripts.sortKey,
			id: scripts.id,
			title: scripts.title,
			body: scriptBodies.body,
			wordCount: scripts.wordCount,
			categoryId: scripts.categoryId,
			promptId: scripts.promptId,
			realizedAt: scripts.realizedAt,
			realizedNote: scripts.realizedNote,
			createdAt: scripts.createdAt,
			updatedAt: scripts.updatedAt,
			tags: SCRIPT_TAG_LABELS,
		})
		.from(scripts)
		.innerJoin(scriptBodies, eq(scriptBodies.sortKey, scripts.sortKey))
		.where(condition)
		.orderBy(scripts.createdAt, scripts.id)
		.limit(limit);
	return rows.map(({ sortKey, ...fields }) => ({
		sortKey,
		script: { ...fields, isRealized: fields.realizedAt !== null },
	}));
}

/** Returns the columns of `scripts` that follow from `body`. */
function summarizeBody(body: string): { excerpt: string; bodyLength: number } {
	return { excerpt: buildExcerpt(body), bodyLength: body.length };
}

/** Inserts the bodies and the passages, which become pending, of existing `scripts` rows. */
async function insertTexts(
	session: DatabaseSession,
	texts: readonly (ScriptText & { readonly sortKey: number })[],
): Promise<void> {
	const rows = texts.map((text) => ({ ...text, ...buildSearchPassages(text) }));
	await session.insert(scriptBodies).values(rows);
	const passageRows = rows.flatMap((row) =>
		row.passages.map((passage) => ({ ...passage, sortKey: row.sortKey })),
	);
	await insertPassages(session, passageRows);
}

/** Inserts complete scripts, whose ids must be unused. Call it inside `write`. */
export async function insertScripts(
	session: DatabaseSession,
	records: readonly ScriptRecord[],
): Promise<void> {
	for (const batch of splitIntoBatches(records, INSERT_BATCH_SIZE)) {
		const rows = await allocateSortKeys(
			session,
			batch.map((record) => ({
				...record,
				...summarizeBody(record.body),
				sortKey: record.sortKey ?? getBaseSortKey(record.updatedAt),
			})),
		);
		await session.insert(scripts).values(rows);
		await insertTexts(session, rows);
		await insertTagLinks(
			session,
			rows.flatMap(({ sortKey, tagIds }) => tagIds.map((tagId) => ({ sortKey, tagId }))),
		);
	}
}

/** The fields that an edit changes. */
export type TextChange = Pick<Script, 'title' | 'body' | 'wordCount' | 'updatedAt'>;

async function hasBody(session: DatabaseSession, sortKey: number, body: string): Promise<boolean> {
	const condition = and(eq(scriptBodies.sortKey, sortKey), eq(scriptBodies.body, body));
	return (await session.$count(scriptBodies, condition)) > 0;
}

/**
 * Replaces the text of the script `id` and moves it to the position of `updatedAt`, unless the text
 * is unchanged. Returns false if there is no such script.
 */
export async function updateScriptText(
	session: DatabaseSession,
	id: string,
	change: TextChange,
): Promise<boolean> {
	const stored = await session
		.select({ sortKey: scripts.sortKey, title: scripts.title, bodyLength: scripts.bodyLength })
		.from(scripts)
		.where(eq(scripts.id, id))
		.get();
	if (!stored) return false;
	const { sortKey } = stored;
	const mayBeUnchanged =
		stored.title === change.title && stored.bodyLength === change.body.length;
	if (mayBeUnchanged && (await hasBody(session, sortKey, change.body))) return true;

	const storedPassages = await selectPassages(session, sortKey);
	const { passages, offsetAnchors } = buildSearchPassages(
		change,
		storedPassages.map(({ body }) => body),
	);
	const [row] = await allocateSortKeys(session, [
		{ ...change, ...summarizeBody(change.body), sortKey: getBaseSortKey(change.updatedAt) },
	]);
	if (!row) throw new Error('allocateSortKeys returned no row');

	// Deleted first, so that the cascade of the new key does not rewrite the old body.
	await session.delete(scriptBodies).where(eq(scriptBodies.sortKey, sortKey));
	await session.update(scripts).set(row).where(eq(scripts.sortKey, sortKey));
	await session.insert(scriptBodies).values({ ...row, offsetAnchors });
	await updatePassages(session, {
		previousSortKey: sortKey,
		sortKey: row.sortKey,
		storedPassages,
		newPassages: passages,
	});
	return true;
}
