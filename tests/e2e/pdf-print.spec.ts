import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { PDF_PAGE_MARGINS, PDF_PAGE_SIZE } from '@/constants/pdf-page';
import {
	renderPdfDocument,
	renderScriptPages,
	renderTitlePage,
} from '@/services/transfer/pdf-document';

import { createNodeFiles } from '../../dev/node/node-files';
import { buildScript } from '../support/transfer';

const NUMBERED_LINES = Array.from({ length: 300 }, (_, index) => `Line ${index + 1} was whole.`);

async function printSections(page, sections, language = 'en') {
	const fonts = await createNodeFiles().fileSharer.loadPrintFonts();
	await page.setContent(renderPdfDocument({ title: 'Test', sections, language, fonts }));
	return page.pdf({ preferCSSPageSize: true });
}

function printScript(page, overrides, language = 'en') {
	return printSections(page, [renderScriptPages(buildScript(overrides), language)], language);
}

/** Runs a Poppler command on `pdf`. */
function inspectPdf(pdf, command, ...commandArguments) {
	return execFileSync(command, commandArguments, { input: pdf, encoding: 'utf8' });
}

function readPages(pdf) {
	return inspectPdf(pdf, 'pdftotext', '-raw', '-', '-').split('\f').slice(0, -1);
}

/** Tracking and line breaks add whitespace to extracted text. */
function readCharacters(pdf) {
	return readPages(pdf).join('').replace(/\s/g, '');
}

test('300 numbered lines print whole and in order', async ({ page }) => {
	const pdf = await printScript(page, { body: NUMBERED_LINES.join('\n') });

	expect(
		readPages(pdf)
			.join('\n')
			.match(/^Line .*$/gm),
	).toEqual(NUMBERED_LINES);
});

test('every page is A4', async ({ page }) => {
	const pdf = await printScript(page, { body: NUMBERED_LINES.join('\n') });

	const pageSizes = inspectPdf(pdf, 'pdfinfo', '-l', '100', '-').match(/^Page +\d+ size: .*$/gm);

	expect(pageSizes.length).toBeGreaterThan(1);
	expect(pageSizes.filter((size) => !size.endsWith('(A4)'))).toEqual([]);
});

test('one paragraph over several pages loses no word', async ({ page }) => {
	const words = Array.from({ length: 3000 }, (_, index) => `w${index}`);

	const pdf = await printScript(page, { body: words.join(' ') });

	expect(readPages(pdf).join('\n').match(/w\d+/g)).toEqual(words);
});

test('text without spaces stays inside the margins', async ({ page }) => {
	const pdf = await printScript(page, {
		title: 'W'.repeat(200),
		body: 'm'.repeat(2000),
		tags: [{ name: 'w'.repeat(30) }],
		realizedAt: '2027-03-01',
		realizedNote: 'n'.repeat(200),
	});

	const boxes = inspectPdf(pdf, 'pdftotext', '-bbox', '-', '-').matchAll(/xMax="([\d.]+)"/g);

	expect(Math.max(...[...boxes].map(([, xMax]) => Number(xMax)))).toBeLessThan(
		PDF_PAGE_SIZE.width - PDF_PAGE_MARGINS.right + 1,
	);
	expect(readCharacters(pdf)).toContain('n'.repeat(200));
});

test('Chinese, markup and emoji print literally', async ({ page }) => {
	const pdf = await printScript(page, { body: '我升职了 <b>& 🎉' }, 'zh');

	expect(readCharacters(pdf)).toContain('我升职了<b>&🎉');
});

test('a realized script shows its date, title, tags, body, stamp and note', async ({ page }) => {
	const pdf = await printScript(page, {
		body: 'Done.',
		tags: [{ name: 'money' }, { name: 'work' }],
		realizedAt: '2027-03-01',
		realizedNote: 'Signed',
	});

	for (const expected of [
		'7OCTOBER2026',
		'Promotion',
		'money·work',
		'Done.',
		'Realized',
		'1MARCH2027',
		'Signed',
	]) {
		expect(readCharacters(pdf)).toContain(expected);
	}
});

test('the app fonts are embedded', async ({ page }) => {
	const fontList = inspectPdf(await printScript(page, {}), 'pdffonts', '-');

	expect(fontList).toContain('DMSerifDisplay');
	expect(fontList).toContain('LibreBaskerville');
});

test('markup in a script makes no request', async ({ page }) => {
	const requestedUrls = [];
	page.on('request', (request) => requestedUrls.push(request.url()));

	await printScript(page, { body: '<img src="http://localhost:8081/image.png">' });

	expect(requestedUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
});

test('a library has a title page, then each script on a page of its own', async ({ page }) => {
	const { createdAt } = buildScript();
	const summary = {
		scriptCount: 2,
		realizedCount: 1,
		firstCreatedAt: createdAt,
		lastCreatedAt: createdAt,
	};

	const pdf = await printSections(page, [
		renderTitlePage(summary, 'en'),
		renderScriptPages(buildScript({ title: 'Home' }), 'en'),
		renderScriptPages(buildScript({ title: 'Work' }), 'en'),
	]);

	expect(readPages(pdf)).toEqual([
		expect.stringContaining('2 scripts · 1 realized'),
		expect.stringContaining('Home'),
		expect.stringContaining('Work'),
	]);
});
