import { getTableColumns, gt, sql } from 'drizzle-orm';

import type { Script } from '@/types/script';
import { splitIntoBatches } from '@/utils/batches';

import {
	BACKUP_SCHEMA_STATEMENTS,
	type BackupScript,
	backupScripts,
	backupScriptTags,
	type BackupTag,
	backupTags,
} from './backup-schema';
import type { DatabaseSession } from './session';

/** Rows per `insert`, well below SQLite's limit of 32,766 bound parameters. */
const INSERT_BATCH_SIZE = 1000;

export interface BackupPage {
	readonly scripts: readonly BackupScript[];
	/** Null on the last page, which may be empty. */
	readonly nextCursor: number | null;
}

export async function createBackupSchema(backup: DatabaseSession): Promise<void> {
	for (const statement of BACKUP_SCHEMA_STATEMENTS) await backup.run(sql.raw(statement));
}

export async function insertBackupTags(
	backup: DatabaseSession,
	tags: readonly BackupTag[],
): Promise<void> {
	for (const batch of splitIntoBatches(tags, INSERT_BATCH_SIZE)) {
		await backup.insert(backupTags).values(batch);
	}
}

export async function insertBackupScripts(
	backup: DatabaseSession,
	scripts: readonly Script[],
): Promise<void> {
	await backup.insert(backupScripts).values([...scripts]);
	const links = scripts.flatMap((script) =>
		script.tags.map((tag) => ({ scriptId: script.id, tagId: tag.id })),
	);
	for (const batch of splitIntoBatches(links, INSERT_BATCH_SIZE)) {
		await backup.insert(backupScriptTags).values(batch);
	}
}

export async function selectBackupTags(backup: DatabaseSession): Promise<BackupTag[]> {
	return backup.select().from(backupTags);
}

/** Returns up to `limit` scripts after `cursor`, in file order. Their values are not validated. */
export async function selectBackupPage(
	backup: DatabaseSession,
	{ cursor, limit }: { readonly cursor: number | null; readonly limit: number },
): Promise<BackupPage> {
	const rowid = sql<number>`scripts.rowid`;
	const tagNames = sql`(
		select json_group_array(tags.name) from script_tags join tags on tags.id = tag_id
		where script_id = scripts.id
	)`.mapWith((json: string): string[] => JSON.parse(json));
	const rows = await backup
		.select({ rowid, script: { ...getTableColumns(backupScripts), tagNames } })
		.from(backupScripts)
		.where(cursor === null ? undefined : gt(rowid, cursor))
		.orderBy(rowid)
		.limit(limit);
	return {
		scripts: rows.map(({ script }) => script),
		nextCursor: rows[limit - 1]?.rowid ?? null,
	};
}
