import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { BackupFiles } from '@/types/backup-files';

import { createExpoSqliteConnection } from './expo-sqlite-connection';
import { allocateTemporaryFile } from './expo-temporary-files';

const COPY_NAME = 'picked.foretold';

export function createExpoBackupFiles(): BackupFiles {
	return {
		async pickFile() {
			// No type filter: neither system knows the extension, and a renamed backup still restores.
			const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
			return result?.uri ?? null;
		},

		async copyFile(sourceUri) {
			const copy = allocateTemporaryFile(COPY_NAME);
			await new File(sourceUri).copy(copy);
			return { uri: copy.uri, name: COPY_NAME, byteCount: copy.size };
		},

		async openDatabase(file) {
			// expo-sqlite joins the two parts and parses them as a URI, so the name stays encoded.
			const nameIndex = file.uri.lastIndexOf('/') + 1;
			const database = await openDatabaseAsync(
				file.uri.slice(nameIndex),
				// The default finalizes FTS5's internal statements too, and a picked file may have some.
				{ finalizeUnusedStatementsBeforeClosing: false },
				file.uri.slice(0, nameIndex),
			);
			return createExpoSqliteConnection(database);
		},
	};
}
