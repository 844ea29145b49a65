import { createBackupSchema, insertBackupScripts, insertBackupTags } from '@/db/backup-queries';
import type { JournalDatabase } from '@/db/journal-database';
import { createSession, runTransaction } from '@/db/session';
import { getTranslator } from '@/i18n/translation';
import type { DeviceFiles } from '@/types/backup-files';
import type { TemporaryFile } from '@/types/file-sharer';

import { buildTodaysFileName, type ExportOptions } from './export-service';
import { forEachLibraryBatch, requireLibraryStats } from './library-batches';
import { deleteFileOnFailure } from './transfer-error';
import { listTags } from '../tag-service';

/** Writes every script and tag to a new backup file. */
export async function createBackup(
	database: JournalDatabase,
	options: ExportOptions & DeviceFiles,
): Promise<TemporaryFile> {
	const { fileSharer, backupFiles, language } = options;
	await requireLibraryStats(database);
	const title = getTranslator(language)('backup.fileName');
	const file = await fileSharer.createFile(buildTodaysFileName(title, 'foretold', language));

	await deleteFileOnFailure(fileSharer, file, async () => {
		const connection = await backupFiles.openDatabase(file);
		try {
			await runTransaction(createSession(connection), async (backup) => {
				await createBackupSchema(backup);
				await insertBackupTags(backup, await listTags(database));
				await forEachLibraryBatch(database, options, (scripts) =>
					insertBackupScripts(backup, scripts),
				);
			});
		} finally {
			await connection.close();
		}
	});
	return file;
}
