import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { PDF_PAGE_MARGINS, PDF_PAGE_SIZE } from '@/constants/pdf-page';
import type { FileFormat, FileSharer } from '@/types/file-sharer';

import { allocateTemporaryFile, getTemporaryDirectory } from './expo-temporary-files';

const SHARING_OPTIONS: Record<FileFormat, SharingOptions> = {
	txt: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
	pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
	foretold: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

/** Both systems reserve some space, so writes fail before the free space reaches zero. */
const MIN_FREE_BYTES = 50_000_000;

/** The cache subdirectory in which expo-print leaves its output. */
const PRINT_DIRECTORY_NAME = 'Print';

async function readFontAsBase64(fontModule: number): Promise<string> {
	const asset = await Asset.fromModule(fontModule).downloadAsync();
	return new File(asset.localUri ?? asset.uri).base64();
}

function deleteDirectory(directory: Directory): void {
	if (directory.exists) directory.delete();
}

export function createExpoFileSharer(): FileSharer {
	return {
		async createFile(name) {
			const file = allocateTemporaryFile(name);
			file.create();
			return { uri: file.uri, name };
		},

		async appendText(file, text) {
			// On iOS, `File.write` with `append` raises an Objective-C exception on a full disk.
			const handle = new File(file.uri).open(FileMode.Append);
			try {
				handle.writeBytes(new TextEncoder().encode(text));
			} finally {
				handle.close();
			}
		},

		async loadPrintFonts() {
			return {
				title: await readFontAsBase64(DMSerifDisplay_400Regular),
				body: await readFontAsBase64(LibreBaskerville_400Regular),
			};
		},

		async printPdf(name, html) {
			// iOS reads `margins`. Android reads the page's CSS, and needs `textZoom` to ignore the
			// system's text size.
			const output = await printToFileAsync({
				html,
				...PDF_PAGE_SIZE,
				margins: PDF_PAGE_MARGINS,
				textZoom: 100,
			});
			const file = allocateTemporaryFile(name);
			await new File(output.uri).move(file);
			return { uri: file.uri, name };
		},

		shareFile: (file, format) => shareAsync(file.uri, SHARING_OPTIONS[format]),

		async deleteFile(file) {
			deleteDirectory(new File(file.uri).parentDirectory);
		},

		async deleteAllFiles() {
			deleteDirectory(getTemporaryDirectory());
			deleteDirectory(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
		},

		isDiskFull: () => Paths.availableDiskSpace < MIN_FREE_BYTES,
	};
}
