import type { BackupFiles, DeviceFiles } from '@/types/backup-files';
import type { FileSharer, TemporaryFile } from '@/types/file-sharer';

export const FILE_FAULTS = ['none', 'disk-full', 'print-timeout', 'share-error'] as const;
export type FileFault = (typeof FILE_FAULTS)[number];

export interface FaultyFiles extends DeviceFiles {
	/** Every file offered to the share sheet, oldest first. */
	readonly sharedFiles: readonly TemporaryFile[];
	getFault(): FileFault;
	setFault(fault: FileFault): void;
	getDelayMs(): number;
	/** Delays each operation that writes a file. */
	setDelayMs(delayMs: number): void;
	/** Makes the picker return `uri` without opening. Null restores the wrapped picker. */
	setPickedUri(uri: string | null): void;
}

/** Wraps `files` with settable faults and a record of what was shared. */
export function createFaultyFiles(files: DeviceFiles): FaultyFiles {
	const sharedFiles: TemporaryFile[] = [];
	let fault: FileFault = 'none';
	let delayMs = 0;
	let pickedUri: string | null = null;

	async function simulateWrite(): Promise<void> {
		if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
		if (fault === 'disk-full') throw new Error('ENOSPC: no space left on device');
	}

	const fileSharer: FileSharer = {
		...files.fileSharer,
		async appendText(file, text) {
			await simulateWrite();
			return files.fileSharer.appendText(file, text);
		},
		async printPdf(name, html) {
			await simulateWrite();
			if (fault === 'print-timeout') return new Promise<never>(() => {});
			return files.fileSharer.printPdf(name, html);
		},
		async shareFile(file, format) {
			if (fault === 'share-error') throw new Error('The share sheet could not be presented');
			sharedFiles.push(file);
			return files.fileSharer.shareFile(file, format);
		},
		isDiskFull: () => fault === 'disk-full' || files.fileSharer.isDiskFull(),
	};

	const backupFiles: BackupFiles = {
		pickFile: async () => pickedUri ?? files.backupFiles.pickFile(),
		async copyFile(sourceUri) {
			await simulateWrite();
			return files.backupFiles.copyFile(sourceUri);
		},
		async openDatabase(file) {
			await simulateWrite();
			return files.backupFiles.openDatabase(file);
		},
	};

	return {
		fileSharer,
		backupFiles,
		sharedFiles,
		getFault: () => fault,
		setFault(nextFault) {
			fault = nextFault;
		},
		getDelayMs: () => delayMs,
		setDelayMs(nextDelayMs) {
			delayMs = nextDelayMs;
		},
		setPickedUri(uri) {
			pickedUri = uri;
		},
	};
}
