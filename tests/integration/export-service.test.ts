import { readFileSync } from 'node:fs';

import { MAX_PDF_CHARACTER_COUNT, MAX_PDF_SCRIPT_COUNT } from '@/constants/pdf-limits';
import { importScripts } from '@/services/script-service';
import { exportLibrary, exportScript } from '@/services/transfer/export-service';
import { SCRIPT_SEPARATOR } from '@/services/transfer/text-document';
import { formatCalendarDate } from '@/utils/calendar-date';

import { openTestDatabase } from '../support/test-database';
import { buildNumberedScripts, buildScript, cancelDuringPhase } from '../support/transfer';
import { createTestFiles } from '../support/transfer-files';

let database;
let files;

beforeEach(async () => {
	database = await openTestDatabase();
	files = createTestFiles();
});

afterEach(async () => {
	jest.useRealTimers();
	files.deleteDirectory();
	await database.close();
});

function readText(file) {
	return readFileSync(file.uri, 'utf8');
}

describe('one script', () => {
	test.each(['txt', 'pdf'])('as %s is named after its title and today', async (format) => {
		const file = await exportScript(buildScript(), format, files);

		expect(file.name).toBe(`Promotion-${formatCalendarDate(new Date())}.${format}`);
	});

	test('without a title is named in the language of the interface', async () => {
		const file = await exportScript(buildScript({ title: '' }), 'txt', {
			...files,
			language: 'zh',
		});

		expect(file.name).toMatch(/^无标题-/);
	});

	test('exported twice leaves the first file unchanged', async () => {
		const firstFile = await exportScript(buildScript({ body: 'First' }), 'txt', files);
		await exportScript(buildScript({ body: 'Second' }), 'txt', files);

		expect(readText(firstFile)).toContain('First');
	});

	test('fails with a timeout if the renderer never answers', async () => {
		jest.useFakeTimers();
		files.setFault('print-timeout');

		const outcome = exportScript(buildScript(), 'pdf', files).catch((error) => error.reason);
		await jest.advanceTimersByTimeAsync(30_000);

		expect(await outcome).toBe('print-timeout');
	});
});

describe('the library', () => {
	test.each([1, 100, 250])('of %i scripts as text has each once, oldest first', async (count) => {
		const scripts = buildNumberedScripts(count);
		await importScripts(database, [...scripts].reverse());

		const entries = readText(await exportLibrary(database, 'txt', files)).split(
			SCRIPT_SEPARATOR,
		);

		expect(entries.map((entry) => entry.split('\n')[0])).toEqual(
			scripts.map(({ title }) => title),
		);
	});

	test('reports progress after each batch', async () => {
		await importScripts(database, buildNumberedScripts(250));
		const reports = [];

		await exportLibrary(database, 'txt', {
			...files,
			onProgress: (report) => reports.push(report),
		});

		expect(reports.map((report) => `${report.completedCount}/${report.totalCount}`)).toEqual([
			'100/250',
			'200/250',
			'250/250',
		]);
	});

	test('as PDF has a title page with the script and realized counts', async () => {
		await importScripts(database, [buildScript(), buildScript({ realizedAt: '2026-12-01' })]);

		const html = readText(await exportLibrary(database, 'pdf', files));

		expect(html).toMatch(/2 scripts ·\s*<span class="realized-count">1 realized/);
	});

	test.each(['txt', 'pdf'])('as %s is refused when empty', async (format) => {
		await expect(exportLibrary(database, format, files)).rejects.toHaveProperty(
			'reason',
			'empty-library',
		);
	});

	test.each(['txt', 'pdf'])('as %s leaves no file when cancelled', async (format) => {
		await importScripts(database, buildNumberedScripts(250));

		const result = exportLibrary(database, format, {
			...files,
			...cancelDuringPhase('copying'),
		});

		await expect(result).rejects.toHaveProperty('reason', 'cancelled');
		expect(files.listFileNames()).toEqual([]);
	});

	test('as PDF can be cancelled while the renderer is busy', async () => {
		await importScripts(database, buildNumberedScripts(1));
		const controller = new AbortController();
		files.fileSharer.printPdf = () => new Promise(() => setImmediate(() => controller.abort()));

		const result = exportLibrary(database, 'pdf', { ...files, signal: controller.signal });

		await expect(result).rejects.toHaveProperty('reason', 'cancelled');
	});

	test('as text leaves no file on a full disk', async () => {
		await importScripts(database, buildNumberedScripts(1));
		files.setFault('disk-full');

		await expect(exportLibrary(database, 'txt', files)).rejects.toHaveProperty(
			'reason',
			'disk-full',
		);
		expect(files.listFileNames()).toEqual([]);
	});

	test.each([
		['scripts', () => buildNumberedScripts(MAX_PDF_SCRIPT_COUNT + 1)],
		[
			'characters',
			() =>
				Array.from({ length: MAX_PDF_CHARACTER_COUNT / 200_000 + 1 }, () =>
					buildScript({ body: 'a'.repeat(200_000) }),
				),
		],
	])(
		'with too many %s is refused as PDF before any work',
		async (_, buildScripts) => {
			await importScripts(database, buildScripts());
			const onProgress = jest.fn();

			const result = exportLibrary(database, 'pdf', { ...files, onProgress });

			await expect(result).rejects.toHaveProperty('reason', 'pdf-too-large');
			expect(onProgress).not.toHaveBeenCalled();
		},
		30_000,
	);
});
