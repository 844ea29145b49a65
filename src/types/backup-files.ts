import type { FileSharer, TemporaryFile } from './file-sharer';
import type { SqlConnection } from './sql-connection';

export interface CopiedFile extends TemporaryFile {
	readonly byteCount: number;
}

/** Picks backup files and opens them as databases. `FileSharer` creates and deletes them. */
export interface BackupFiles {
	/** Opens the file picker. Resolves to the URI of the picked file, or null if cancelled. */
	pickFile(): Promise<string | null>;
	/** Copies a picked file into temporary storage, where SQLite can open it. */
	copyFile(sourceUri: string): Promise<CopiedFile>;
	/** Opens `file` as a SQLite database. An empty file is an empty database. */
	openDatabase(file: TemporaryFile): Promise<SqlConnection>;
}

export interface DeviceFiles {
	readonly fileSharer: FileSharer;
	readonly backupFiles: BackupFiles;
}
