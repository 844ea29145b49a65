import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { Asset } from 'expo-asset';

import type { BackupFiles, DeviceFiles } from '@/types/backup-files';
import type { FileSharer, TemporaryFile } from '@/types/file-sharer';

import { showShareDialog } from './share-dialog';
import {
	deleteWasmDatabase,
	exportWasmDatabase,
	importWasmDatabase,
	openWasmConnection,
} from './sqlite-worker-client';

const WASM_DATABASE_NAME = 'backup.db';
const SQLITE_SECTOR_BYTES = 512;

async function fetchBlob(url: string): Promise<Blob> {
	return (await fetch(url)).blob();
}

async function fetchFontAsBase64(fontModule: number): Promise<string> {
	const font = await fetchBlob(Asset.fromModule(fontModule).uri);
	const bytes = new Uint8Array(await font.arrayBuffer());
	return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function pickLocalFile(): Promise<string | null> {
	const input = document.createElement('input');
	input.type = 'file';
	return new Promise((resolve) => {
		input.addEventListener('cancel', () => resolve(null));
		input.addEventListener('change', () => {
			const file = input.files?.[0];
			resolve(file ? URL.createObjectURL(file) : null);
		});
		input.click();
	});
}

/** Imports `content` with native SQLite's results for a partial sector and a foreign header. */
async function importDatabase(content: Blob): Promise<void> {
	const bytes = new Uint8Array(
		Math.ceil(content.size / SQLITE_SECTOR_BYTES) * SQLITE_SECTOR_BYTES,
	);
	bytes.set(new Uint8Array(await content.arrayBuffer()));
	try {
		await importWasmDatabase(WASM_DATABASE_NAME, bytes);
	} catch (cause) {
		throw new Error('file is not a database', { cause });
	}
}

/**
 * Keeps files in memory. A page cannot print to a file, so a PDF holds the HTML that the phone
 * would print; open it and use the browser's print preview.
 */
export function createPreviewFiles(): DeviceFiles {
	const contentByUri = new Map<string, Blob>();
	let fileCount = 0;

	function storeFile(name: string, content: Blob): TemporaryFile {
		fileCount += 1;
		const uri = `memory:${fileCount}`;
		contentByUri.set(uri, content);
		return { uri, name };
	}

	function getContent(file: TemporaryFile): Blob {
		const content = contentByUri.get(file.uri);
		if (!content) throw new Error(`No file has the URI ${file.uri}`);
		return content;
	}

	const fileSharer: FileSharer = {
		createFile: async (name) => storeFile(name, new Blob()),
		async appendText(file, text) {
			const content = new Blob([getContent(file), text], {
				type: 'text/plain;charset=utf-8',
			});
			contentByUri.set(file.uri, content);
		},
		loadPrintFonts: async () => ({
			title: await fetchFontAsBase64(DMSerifDisplay_400Regular),
			body: await fetchFontAsBase64(LibreBaskerville_400Regular),
		}),
		printPdf: async (name, html) => storeFile(name, new Blob([html], { type: 'text/html' })),
		shareFile: (file) => showShareDialog(file.name, getContent(file)),
		async deleteFile(file) {
			contentByUri.delete(file.uri);
		},
		async deleteAllFiles() {
			contentByUri.clear();
		},
		isDiskFull: () => false,
	};

	const backupFiles: BackupFiles = {
		pickFile: pickLocalFile,
		async copyFile(sourceUri) {
			const content = await fetchBlob(sourceUri);
			return { ...storeFile('picked.foretold', content), byteCount: content.size };
		},
		async openDatabase(file) {
			await deleteWasmDatabase(WASM_DATABASE_NAME);
			const content = getContent(file);
			if (content.size > 0) await importDatabase(content);
			const connection = await openWasmConnection(WASM_DATABASE_NAME);
			return {
				execute: connection.execute,
				async close() {
					await connection.close();
					contentByUri.set(
						file.uri,
						new Blob([await exportWasmDatabase(WASM_DATABASE_NAME)]),
					);
					await deleteWasmDatabase(WASM_DATABASE_NAME);
				},
			};
		},
	};

	return { fileSharer, backupFiles };
}
