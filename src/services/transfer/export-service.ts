import { sql } from 'drizzle-orm';

import { MAX_PDF_CHARACTER_COUNT, MAX_PDF_SCRIPT_COUNT } from '@/constants/pdf-limits';
import type { JournalDatabase } from '@/db/journal-database';
import { scriptBodies } from '@/db/schema';
import { getTranslator } from '@/i18n/translation';
import type { ExportFormat, FileFormat, FileSharer, TemporaryFile } from '@/types/file-sharer';
import type { Language } from '@/types/settings';
import type { ExportedScript, TransferOptions } from '@/types/transfer';
import { buildExportFileName } from '@/utils/export-file-name';

import { forEachLibraryBatch, requireLibraryStats } from './library-batches';
import { renderPdfDocument, renderScriptPages, renderTitlePage } from './pdf-document';
import { printWithTimeout } from './pdf-printing';
import { formatScriptText, SCRIPT_SEPARATOR } from './text-document';
import { deleteFileOnFailure, TransferError } from './transfer-error';

export interface ExportOptions extends TransferOptions {
	readonly fileSharer: FileSharer;
	readonly language: Language;
}

export function buildTodaysFileName(title: string, format: FileFormat, language: Language): string {
	const fallbackTitle = getTranslator(language)('common.untitled');
	return buildExportFileName({ title, fallbackTitle, date: new Date(), extension: format });
}

async function createTextFile(
	title: string,
	{ fileSharer, language }: ExportOptions,
	writeContent: (file: TemporaryFile) => Promise<void>,
): Promise<TemporaryFile> {
	const file = await fileSharer.createFile(buildTodaysFileName(title, 'txt', language));
	await deleteFileOnFailure(fileSharer, file, () => writeContent(file));
	return file;
}

async function createPdfFile(
	title: string,
	{ fileSharer, language, signal }: ExportOptions,
	sections: readonly string[],
): Promise<TemporaryFile> {
	const fonts = await fileSharer.loadPrintFonts();
	return printWithTimeout(fileSharer, {
		name: buildTodaysFileName(title, 'pdf', language),
		html: renderPdfDocument({ title, sections, language, fonts }),
		signal,
	});
}

/** Writes `script` to a file. It needs no database, so it also exports unsaved text. */
export function exportScript(
	script: ExportedScript,
	format: ExportFormat,
	options: ExportOptions,
): Promise<TemporaryFile> {
	const { fileSharer, language } = options;
	if (format === 'pdf') {
		return createPdfFile(script.title, options, [renderScriptPages(script, language)]);
	}
	return createTextFile(script.title, options, (file) =>
		fileSharer.appendText(file, formatScriptText(script, language)),
	);
}

async function countBodyCharacters(database: JournalDatabase): Promise<number> {
	const [row] = await database.read((session) =>
		session
			.select({ count: sql<number>`total(length(${scriptBodies.body}))` })
			.from(scriptBodies),
	);
	return row?.count ?? 0;
}

async function exportLibraryAsText(
	database: JournalDatabase,
	options: ExportOptions,
): Promise<TemporaryFile> {
	const { fileSharer, language } = options;
	await requireLibraryStats(database);
	const title = getTranslator(language)('export.document.libraryFileName');
	return createTextFile(title, options, (file) =>
		forEachLibraryBatch(database, options, (scripts, firstIndex) => {
			const text = scripts
				.map((script) => formatScriptText(script, language))
				.join(SCRIPT_SEPARATOR);
			return fileSharer.appendText(file, firstIndex === 0 ? text : SCRIPT_SEPARATOR + text);
		}),
	);
}

async function exportLibraryAsPdf(
	database: JournalDatabase,
	options: ExportOptions,
): Promise<TemporaryFile> {
	const { language, onProgress } = options;
	const stats = await requireLibraryStats(database);
	if (
		stats.scriptCount > MAX_PDF_SCRIPT_COUNT ||
		(await countBodyCharacters(database)) > MAX_PDF_CHARACTER_COUNT
	) {
		throw new TransferError('pdf-too-large');
	}

	const scriptPages: string[] = [];
	let firstCreatedAt = '';
	let lastCreatedAt = '';
	await forEachLibraryBatch(database, options, (scripts) => {
		for (const script of scripts) {
			scriptPages.push(renderScriptPages(script, language));
			firstCreatedAt ||= script.createdAt;
			lastCreatedAt = script.createdAt;
		}
	});

	onProgress?.({ phase: 'printing', completedCount: 0, totalCount: stats.scriptCount });
	const title = getTranslator(language)('export.document.libraryFileName');
	const titlePage = renderTitlePage({ ...stats, firstCreatedAt, lastCreatedAt }, language);
	return createPdfFile(title, options, [titlePage, ...scriptPages]);
}

/** Writes every script to one file, oldest first. */
export function exportLibrary(
	database: JournalDatabase,
	format: ExportFormat,
	options: ExportOptions,
): Promise<TemporaryFile> {
	return format === 'pdf'
		? exportLibraryAsPdf(database, options)
		: exportLibraryAsText(database, options);
}
