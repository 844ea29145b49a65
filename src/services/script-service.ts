import { eq, sql } from 'drizzle-orm';

import type { DatabaseSession, JournalDatabase } from '@/db/journal-database';
import { scripts, tags } from '@/db/schema';
import {
	insertScripts,
	type ScriptRecord,
	selectScripts,
	type StoredScript,
	updateScriptText,
} from '@/db/script-queries';
import { isOneOf } from '@/db/sql-fragments';
import { ensureTag } from '@/db/tag-queries';
import type { Realization, Script, ScriptOrigin, ScriptText } from '@/types/script';
import { assertRealization, assertScriptText } from '@/utils/script-validation';
import { calculateWordCount } from '@/utils/word-count';

export interface ScriptSave extends ScriptText, ScriptOrigin {
	readonly id: string;
	readonly wordCount: number;
	readonly savedAt: Date;
}

/** What `undoScriptDeletion` needs to restore a script. */
export type DeletedScript = StoredScript;

/** A complete script, realized if `realizedAt` is set. Its words are counted on import. */
export interface ImportedScript extends Omit<Script, 'wordCount' | 'isRealized' | 'tags'> {
	readonly tagNames: readonly string[];
}

export interface CreationCursor {
	readonly createdAt: string;
	readonly id: string;
}

export interface ScriptPage {
	readonly scripts: readonly Script[];
	/** Null on the last page, which may be empty. */
	readonly nextCursor: CreationCursor | null;
}

export async function getScript(database: JournalDatabase, id: string): Promise<Script | null> {
	const [stored] = await database.read((session) =>
		selectScripts(session, eq(scripts.id, id), 1),
	);
	return stored?.script ?? null;
}

/**
 * Inserts a script or replaces its text. The origin and `createdAt` are set on insert only, and
 * unchanged text is not written. Rejects with a `RangeError` if the text is over a length limit.
 */
export async function saveScript(database: JournalDatabase, save: ScriptSave): Promise<void> {
	assertScriptText(save);
	const { id, title, body, wordCount, categoryId, promptId, savedAt } = save;
	const change = { title, body, wordCount, updatedAt: savedAt.toISOString() };

	await database.write(async (session) => {
		if (await updateScriptText(session, id, change)) return;
		await insertScripts(session, [
			{
				...change,
				id,
				categoryId,
				promptId,
				realizedAt: null,
				realizedNote: null,
				createdAt: change.updatedAt,
				tagIds: [],
			},
		]);
	});
}

function setRealization(
	database: JournalDatabase,
	id: string,
	fields: Pick<Script, 'realizedAt' | 'realizedNote'>,
): Promise<void> {
	return database.write(async (session) => {
		await session.update(scripts).set(fields).where(eq(scripts.id, id));
	});
}

/** Rejects with a `RangeError` if the date is after today or the note is too long. */
export async function markScriptRealized(
	database: JournalDatabase,
	id: string,
	realization: Realization,
): Promise<void> {
	assertRealization(realization);
	await setRealization(database, id, {
		realizedAt: realization.date,
		realizedNote: realization.note.trim() || null,
	});
}

export function unmarkScriptRealized(database: JournalDatabase, id: string): Promise<void> {
	return setRealization(database, id, { realizedAt: null, realizedNote: null });
}

/** Deletes a script permanently. Resolves to null if there is none with this `id`. */
export function deleteScript(database: JournalDatabase, id: string): Promise<DeletedScript | null> {
	return database.write(async (session) => {
		const [stored] = await selectScripts(session, eq(scripts.id, id), 1);
		await session.delete(scripts).where(eq(scripts.id, id));
		return stored ?? null;
	});
}

async function selectExistingIds(
	session: DatabaseSession,
	table: typeof scripts | typeof tags,
	records: readonly { readonly id: string }[],
): Promise<Set<string>> {
	const ids = records.map(({ id }) => id);
	const rows = await session.select({ id: table.id }).from(table).where(isOneOf(table.id, ids));
	return new Set(rows.map(({ id }) => id));
}

/**
 * Restores a deleted script at its list position, unless it exists. A tag that was renamed
 * meanwhile keeps its new name, and one that was deleted or merged returns under its old name.
 */
export function undoScriptDeletion(
	database: JournalDatabase,
	{ script, sortKey }: DeletedScript,
): Promise<void> {
	return database.write(async (session) => {
		if ((await selectExistingIds(session, scripts, [script])).size > 0) return;
		const existingTagIds = await selectExistingIds(session, tags, script.tags);
		const tagIds: string[] = [];
		for (const { id, name } of script.tags) {
			tagIds.push(
				existingTagIds.has(id)
					? id
					: (await ensureTag(session, name, database.generateUuid)).id,
			);
		}
		await insertScripts(session, [{ ...script, sortKey, tagIds }]);
	});
}

/** The part of `importScripts` that runs inside `write`, for callers with a wider transaction. */
export async function insertImportedScripts(
	session: DatabaseSession,
	importedScripts: readonly ImportedScript[],
	generateUuid: () => string,
): Promise<number> {
	const usedIds = await selectExistingIds(session, scripts, importedScripts);
	const tagIdsByName = new Map<string, string>();
	const records: ScriptRecord[] = [];
	for (const { tagNames, ...script } of importedScripts) {
		if (usedIds.has(script.id)) continue;
		usedIds.add(script.id);
		assertScriptText(script);
		const tagIds: string[] = [];
		for (const name of tagNames) {
			const tagId =
				tagIdsByName.get(name) ?? (await ensureTag(session, name, generateUuid)).id;
			tagIdsByName.set(name, tagId);
			tagIds.push(tagId);
		}
		records.push({ ...script, tagIds, wordCount: calculateWordCount(script.body) });
	}
	await insertScripts(session, records);
	return records.length;
}

/**
 * Inserts complete scripts and their missing tags in one transaction, skipping ids that exist, and
 * resolves to the number inserted. They are searchable at once, and fast to search after
 * `indexPendingScripts`.
 */
export function importScripts(
	database: JournalDatabase,
	importedScripts: readonly ImportedScript[],
): Promise<number> {
	return database.write((session) =>
		insertImportedScripts(session, importedScripts, database.generateUuid),
	);
}

/** Returns up to `limit` complete scripts after `cursor`, oldest first by `createdAt`. */
export async function listScriptsByCreation(
	database: JournalDatabase,
	{ cursor, limit }: { readonly cursor: CreationCursor | null; readonly limit: number },
): Promise<ScriptPage> {
	const condition = cursor
		? sql`(${scripts.createdAt}, ${scripts.id}) > (${cursor.createdAt}, ${cursor.id})`
		: undefined;
	const stored = await database.read((session) => selectScripts(session, condition, limit));
	const lastScript = stored[limit - 1]?.script;
	return {
		scripts: stored.map(({ script }) => script),
		nextCursor: lastScript ? { createdAt: lastScript.createdAt, id: lastScript.id } : null,
	};
}
