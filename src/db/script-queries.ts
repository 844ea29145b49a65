import { eq, type SQL } from 'drizzle-orm';

import type { Script, ScriptText } from '@/types/script';
import { splitIntoBatches } from '@/utils/batches';
import { buildExcerpt } from '@/utils/row-text';
import { normalizeSearchText, normalizeWithAnchors } from '@/utils/search-text';

import { scriptBodies, scripts, searchTexts } from './schema';
import type { DatabaseSession } from './session';
import { allocateSortKeys, getBaseSortKey } from './sort-key';
import { insertTagLinks, SCRIPT_TAG_LABELS } from './tag-queries';

/** Rows per `insert`, well below SQLite's limit of 32,766 bound parameters. */
const INSERT_BATCH_SIZE = 100;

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

/** Inserts the body and search text of existing `scripts` rows, which become pending. */
async function insertTexts(
	session: DatabaseSession,
	texts: readonly (ScriptText & { readonly sortKey: number })[],
): Promise<void> {
	await session
		.insert(scriptBodies)
		.values(texts.map(({ sortKey, body }) => ({ sortKey, body })));
	await session.insert(searchTexts).values(
		texts.map(({ sortKey, title, body }) => {
			const { text, offsetAnchors } = normalizeWithAnchors(body);
			return { sortKey, title: normalizeSearchText(title), body: text, offsetAnchors };
		}),
	);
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
				excerpt: buildExcerpt(record.body),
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

/** Replaces the text of the script at `sortKey` and moves it to the position of `updatedAt`. */
export async function replaceScriptText(
	session: DatabaseSession,
	sortKey: number,
	change: Pick<Script, 'title' | 'body' | 'wordCount' | 'updatedAt'>,
): Promise<void> {
	// Deleted first, so that the cascade of the new key does not rewrite the old text.
	await session.delete(scriptBodies).where(eq(scriptBodies.sortKey, sortKey));
	await session.delete(searchTexts).where(eq(searchTexts.sortKey, sortKey));
	const rows = await allocateSortKeys(session, [
		{
			...change,
			excerpt: buildExcerpt(change.body),
			sortKey: getBaseSortKey(change.updatedAt),
		},
	]);
	await session
		.update(scripts)
		.set({ ...rows[0] })
		.where(eq(scripts.sortKey, sortKey));
	await insertTexts(session, rows);
}
