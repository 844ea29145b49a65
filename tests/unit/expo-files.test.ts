import { requireOptionalNativeModule } from 'expo';
import { File, Paths, storage } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { excludeDatabaseFromCloudBackup } from '@/adapters/cloud-backup-exclusion';
import { createExpoBackupFiles } from '@/adapters/expo-backup-files';
import { createExpoFileSharer } from '@/adapters/expo-file-sharer';

jest.mock('@expo-google-fonts/dm-serif-display/400Regular', () => ({
	DMSerifDisplay_400Regular: 1,
}));
jest.mock('@expo-google-fonts/libre-baskerville/400Regular', () => ({
	LibreBaskerville_400Regular: 2,
}));
jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-asset', () => ({
	Asset: {
		fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///font-${id}` }) }),
	},
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../support/memory-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
	defaultDatabaseDirectory: '/Documents/SQLite',
	openDatabaseAsync: jest.fn(),
}));

const fileSharer = createExpoFileSharer();
const backupFiles = createExpoBackupFiles();

beforeEach(() => {
	jest.resetAllMocks();
	storage.clear();
	printToFileAsync.mockImplementation(async () => {
		storage.set('file:///cache/Print/random.pdf', '%PDF');
		return { uri: 'file:///cache/Print/random.pdf' };
	});
});

describe('the file sharer', () => {
	test('appends text as UTF-8', async () => {
		const file = await fileSharer.createFile('a.txt');

		await fileSharer.appendText(file, '新家');
		await fileSharer.appendText(file, ' 🎉');

		expect(storage.get(file.uri)).toBe('新家 🎉');
	});

	test('gives two files with one name different URIs', async () => {
		const firstFile = await fileSharer.createFile('a.txt');

		expect((await fileSharer.createFile('a.txt')).uri).not.toBe(firstFile.uri);
	});

	test('prints on A4 with margins, whatever the system text size', async () => {
		await fileSharer.printPdf('a.pdf', '<p>');

		expect(printToFileAsync).toHaveBeenCalledWith({
			html: '<p>',
			width: 595,
			height: 842,
			margins: { top: 84, right: 90, bottom: 96, left: 90 },
			textZoom: 100,
		});
	});

	test('moves the printed file to its export name', async () => {
		await fileSharer.printPdf('Promotion.pdf', '<p>');

		expect([...storage]).toEqual([[expect.stringMatching(/\/Promotion\.pdf$/), '%PDF']]);
	});

	test('reads the bundled fonts as Base64', async () => {
		storage.set('file:///font-1', 'title').set('file:///font-2', 'body');

		expect(await fileSharer.loadPrintFonts()).toEqual({
			title: btoa('title'),
			body: btoa('body'),
		});
	});

	test('shares with a MIME type for Android and a UTI for iOS', async () => {
		await fileSharer.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf' }, 'pdf');

		expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
			mimeType: 'application/pdf',
			UTI: 'com.adobe.pdf',
		});
	});

	test('deletes one file and leaves the others', async () => {
		const keptFile = await fileSharer.createFile('a.txt');

		await fileSharer.deleteFile(await fileSharer.createFile('a.txt'));

		expect([...storage.keys()]).toEqual([keptFile.uri]);
	});

	test('deletes all exports and late print output, and nothing else in the cache', async () => {
		await fileSharer.createFile('a.txt');
		storage.set('file:///cache/Print/late.pdf', '').set('file:///cache/font.ttf', '');

		await fileSharer.deleteAllFiles();

		expect([...storage.keys()]).toEqual(['file:///cache/font.ttf']);
	});

	test('has nothing to delete on first launch', async () => {
		await expect(fileSharer.deleteAllFiles()).resolves.toBeUndefined();
	});

	test.each([
		[1_000_000, true],
		[1_000_000_000, false],
	])('with %i bytes free, isDiskFull is %s', (byteCount, expected) => {
		Paths.availableDiskSpace = byteCount;

		expect(fileSharer.isDiskFull()).toBe(expected);
	});
});

describe('the backup files', () => {
	test('a cancelled picker gives null', async () => {
		File.pickFileAsync = async () => ({ canceled: true, result: null });

		expect(await backupFiles.pickFile()).toBeNull();
	});

	test('a picked document is copied to a file URI, with its size', async () => {
		storage.set('content://downloads/7', 'SQLite');
		File.pickFileAsync = async () => ({
			canceled: false,
			result: new File('content://downloads/7'),
		});

		const copy = await backupFiles.copyFile(await backupFiles.pickFile());

		expect(copy).toMatchObject({ uri: expect.stringMatching(/^file:/), byteCount: 6 });
	});

	test('a database opens by its encoded name and its directory', async () => {
		await backupFiles.openDatabase({
			uri: 'file:///cache/1/a%20b.foretold',
			name: 'a b.foretold',
		});

		expect(openDatabaseAsync).toHaveBeenCalledWith(
			'a%20b.foretold',
			expect.anything(),
			'file:///cache/1/',
		);
	});
});

describe('the cloud backup exclusion', () => {
	test('covers the database directory', async () => {
		const excludeDirectory = jest.fn();
		requireOptionalNativeModule.mockReturnValue({ excludeDirectory });

		await excludeDatabaseFromCloudBackup();

		expect(excludeDirectory).toHaveBeenCalledWith('/Documents/SQLite');
	});

	test.each([
		['is missing', null],
		['fails', { excludeDirectory: () => Promise.reject(new Error('denied')) }],
	])('lets the app open if the native module %s', async (_, nativeModule) => {
		requireOptionalNativeModule.mockReturnValue(nativeModule);

		await expect(excludeDatabaseFromCloudBackup()).resolves.toBeUndefined();
	});
});
