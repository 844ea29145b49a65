import { randomUUID } from 'node:crypto';
import {
	appendFileSync,
	copyFileSync,
	mkdirSync,
	readFileSync,
	rmSync,
	statSync,
	writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { BackupFiles, DeviceFiles } from '@/types/backup-files';
import type { FileSharer, TemporaryFile } from '@/types/file-sharer';

import { openBetterSqliteConnection } from './better-sqlite-connection';

function readFontAsBase64(fontPath: string): string {
	return readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
}

/**
 * Keeps files in `rootDirectory`, which exists from the first file until `deleteAllFiles`. A URI is
 * a path, a PDF holds the HTML that the phone would print, and the picker is always cancelled.
 */
export function createNodeFiles(
	rootDirectory: string = join(tmpdir(), `foretold-${randomUUID()}`),
): DeviceFiles {
	function storeFile(name: string, content: string): TemporaryFile {
		const uri = join(rootDirectory, randomUUID(), name);
		mkdirSync(dirname(uri), { recursive: true });
		writeFileSync(uri, content);
		return { uri, name };
	}

	const fileSharer: FileSharer = {
		createFile: async (name) => storeFile(name, ''),
		appendText: async (file, text) => appendFileSync(file.uri, text),
		loadPrintFonts: async () => ({
			title: readFontAsBase64('dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf'),
			body: readFontAsBase64('libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf'),
		}),
		printPdf: async (name, html) => storeFile(name, html),
		shareFile: async () => undefined,
		deleteFile: async (file) => rmSync(dirname(file.uri), { recursive: true, force: true }),
		deleteAllFiles: async () => rmSync(rootDirectory, { recursive: true, force: true }),
		isDiskFull: () => false,
	};

	const backupFiles: BackupFiles = {
		pickFile: async () => null,
		async copyFile(sourceUri) {
			const copy = storeFile('picked.foretold', '');
			copyFileSync(sourceUri, copy.uri);
			return { ...copy, byteCount: statSync(copy.uri).size };
		},
		openDatabase: async (file) => openBetterSqliteConnection(file.uri),
	};

	return { fileSharer, backupFiles };
}
