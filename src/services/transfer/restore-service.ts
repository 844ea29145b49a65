import { selectBackupPage, selectBackupTags } from '@/db/backup-queries';
import { type BackupScript, backupScripts } from '@/db/backup-schema';
import type { JournalDatabase } from '@/db/journal-database';
import { createSession, type DatabaseSession } from '@/db/session';
import type { BackupFiles, CopiedFile, DeviceFiles } from '@/types/backup-files';
import type { SqlConnection } from '@/types/sql-connection';
import type { RestoreSummary, TransferOptions, TransferProgress } from '@/types/transfer';

import { mergeScripts, mergeTags } from './backup-merge';
import {
	assertBackupFile,
	convertReadError,
	isValidBackupScript,
	isValidBackupTag,
} from './backup-validation';
import { TRANSFER_BATCH_SIZE } from './library-batches';
import { deleteFileOnFailure, throwIfCancelled, TransferError } from './transfer-error';

async function forEachBackupBatch(
	backup: DatabaseSession,
	{ phase, signal, onProgress }: TransferOptions & Pick<TransferProgress, 'phase'>,
	consumeBatch: (scripts: readonly BackupScript[]) => Promise<void> | void,
): Promise<void> {
	const totalCount = await backup.$count(backupScripts);
	let completedCount = 0;
	let cursor: number | null = null;
	do {
		throwIfCancelled(signal);
		const page = await selectBackupPage(backup, { cursor, limit: TRANSFER_BATCH_SIZE });
		await consumeBatch(page.scripts);
		completedCount += page.scripts.length;
		cursor = page.nextCursor;
		onProgress?.({ phase, completedCount, totalCount });
	} while (cursor !== null);
}

async function assertBackupRows(backup: DatabaseSession, options: TransferOptions): Promise<void> {
	if (!(await selectBackupTags(backup)).every(isValidBackupTag)) {
		throw new TransferError('backup-invalid-rows');
	}
	await forEachBackupBatch(backup, { ...options, phase: 'checking' }, (scripts) => {
		if (!scripts.every(isValidBackupScript)) throw new TransferError('backup-invalid-rows');
	});
	throwIfCancelled(options.signal);
}

/** Opens `file` and reads all of it, so that a bad file is refused before the library changes. */
async function openValidBackup(
	backupFiles: BackupFiles,
	file: CopiedFile,
	options: TransferOptions,
): Promise<SqlConnection> {
	if (file.byteCount === 0) throw new TransferError('backup-empty');
	let connection: SqlConnection | undefined;
	try {
		connection = await backupFiles.openDatabase(file);
		const backup = createSession(connection);
		await assertBackupFile(backup, file.byteCount);
		await assertBackupRows(backup, options);
		return connection;
	} catch (error) {
		await connection?.close();
		throw convertReadError(error);
	}
}

async function mergeBackup(
	database: JournalDatabase,
	backup: DatabaseSession,
	options: TransferOptions,
): Promise<RestoreSummary> {
	const summary = { addedCount: 0, existingCount: 0, updatedCount: 0, conflictCount: 0 };
	await mergeTags(database, await selectBackupTags(backup));
	await forEachBackupBatch(backup, { ...options, phase: 'copying' }, async (scripts) => {
		const batchSummary = await mergeScripts(database, scripts);
		summary.addedCount += batchSummary.addedCount;
		summary.existingCount += batchSummary.existingCount;
		summary.updatedCount += batchSummary.updatedCount;
		summary.conflictCount += batchSummary.conflictCount;
	});
	return summary;
}

/**
 * Merges the backup at `sourceUri` into the library. Each batch commits by itself, so an
 * interrupted restore keeps what it added, and running it again adds the rest. The added scripts
 * are searchable at once; the caller starts indexing them.
 */
export async function restoreBackup(
	database: JournalDatabase,
	sourceUri: string,
	{ fileSharer, backupFiles, ...options }: TransferOptions & DeviceFiles,
): Promise<RestoreSummary> {
	const file = await backupFiles.copyFile(sourceUri);
	const summary = await deleteFileOnFailure(fileSharer, file, async () => {
		const connection = await openValidBackup(backupFiles, file, options);
		try {
			return await mergeBackup(database, createSession(connection), options);
		} finally {
			await connection.close();
		}
	});
	await fileSharer.deleteFile(file);
	return summary;
}
