import { and, eq } from 'drizzle-orm';

import type { BackupScript, BackupTag } from '@/db/backup-schema';
import type { DatabaseSession, JournalDatabase } from '@/db/journal-database';
import { scriptBodies, scripts, tags } from '@/db/schema';
import { selectScripts, type StoredScript } from '@/db/script-queries';
import { isOneOf } from '@/db/sql-fragments';
import { ensureTag, insertTagLinks } from '@/db/tag-queries';
import type { Script } from '@/types/script';
import type { RestoreSummary } from '@/types/transfer';
import { getTagNameKey, requireTagName } from '@/utils/tag-name';

import { insertImportedScripts } from '../script-service';

/** Adds the tags whose names the library lacks. A tag keeps its id unless another tag has it. */
export function mergeTags(
	database: JournalDatabase,
	backupTags: readonly BackupTag[],
): Promise<void> {
	return database.write(async (session) => {
		for (const { id, name, createdAt } of backupTags) {
			await session
				.insert(tags)
				.values({ id, name: requireTagName(name), nameKey: getTagNameKey(name), createdAt })
				.onConflictDoNothing();
			await ensureTag(session, name, database.generateUuid);
		}
	});
}

function hasConflictingText(script: Script, backupScript: BackupScript): boolean {
	const hasTwoNotes = script.realizedNote !== null && backupScript.realizedNote !== null;
	return (
		script.title !== backupScript.title ||
		script.body !== backupScript.body ||
		(hasTwoNotes && script.realizedNote !== backupScript.realizedNote)
	);
}

/** Finds the copy that an earlier restore added: it has a new id but the same `createdAt`. */
async function hasRestoredCopy(
	session: DatabaseSession,
	{ createdAt, title, body, realizedNote }: BackupScript,
): Promise<boolean> {
	const condition = and(
		eq(scripts.createdAt, createdAt),
		eq(scripts.title, title),
		eq(scriptBodies.body, body),
		realizedNote === null ? undefined : eq(scripts.realizedNote, realizedNote),
	);
	return (await selectScripts(session, condition, 1)).length > 0;
}

/** Adds the tags, realized date and note that only the backup has. Returns whether it had any. */
async function addMissingDetails(
	session: DatabaseSession,
	{ script, sortKey }: StoredScript,
	backupScript: BackupScript,
	generateUuid: () => string,
): Promise<boolean> {
	const realizedAt = script.realizedAt ?? backupScript.realizedAt;
	const realizedNote = script.realizedNote ?? backupScript.realizedNote;
	const lacksRealization =
		realizedAt !== script.realizedAt || realizedNote !== script.realizedNote;
	if (lacksRealization) {
		await session
			.update(scripts)
			.set({ realizedAt, realizedNote })
			.where(eq(scripts.sortKey, sortKey));
	}
	const nameKeys = script.tags.map((tag) => getTagNameKey(tag.name));
	const missingNames = backupScript.tagNames.filter(
		(name) => !nameKeys.includes(getTagNameKey(name)),
	);
	for (const name of missingNames) {
		const tag = await ensureTag(session, name, generateUuid);
		await insertTagLinks(session, [{ sortKey, tagId: tag.id }]);
	}
	return lacksRealization || missingNames.length > 0;
}

/** Merges `backupScripts` in one transaction that only adds. Repeating it changes nothing. */
export function mergeScripts(
	database: JournalDatabase,
	backupScripts: readonly BackupScript[],
): Promise<RestoreSummary> {
	const { generateUuid } = database;
	return database.write(async (session) => {
		const ids = backupScripts.map(({ id }) => id);
		const storedScripts = await selectScripts(session, isOneOf(scripts.id, ids), ids.length);
		const storedById = new Map(storedScripts.map((stored) => [stored.script.id, stored]));

		const newScripts: BackupScript[] = [];
		const copies: BackupScript[] = [];
		let updatedCount = 0;
		for (const backupScript of backupScripts) {
			const stored = storedById.get(backupScript.id);
			if (!stored) {
				newScripts.push(backupScript);
			} else if (!hasConflictingText(stored.script, backupScript)) {
				if (await addMissingDetails(session, stored, backupScript, generateUuid)) {
					updatedCount += 1;
				}
			} else if (!(await hasRestoredCopy(session, backupScript))) {
				copies.push({ ...backupScript, id: generateUuid() });
			}
		}

		await insertImportedScripts(session, [...newScripts, ...copies], generateUuid);
		return {
			addedCount: newScripts.length,
			conflictCount: copies.length,
			updatedCount,
			existingCount: backupScripts.length - newScripts.length - copies.length - updatedCount,
		};
	});
}
