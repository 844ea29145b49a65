import { PDF_PAGE_MARGINS } from '@/constants/pdf-page';
import type { PrintFonts } from '@/types/file-sharer';

/** The light theme's colours, since paper has no dark mode. */
const INK = '#1B1A18';
const MUTED = '#6B6862';
const RULE = '#CFCCC5';
const GOLD = '#875A08';

/** System faces, for Chinese and for any character that the embedded fonts lack. */
const FALLBACK_FONTS = `'Songti SC', 'Noto Serif CJK SC', serif`;

/** The renderer does not wait for fonts. With `swap`, a late font costs the face, not the text. */
function buildFontFace(family: string, base64: string): string {
	return `@font-face {
		font-family: '${family}';
		font-weight: 400 600;
		font-display: swap;
		src: url(data:font/ttf;base64,${base64});
	}`;
}

export function buildPdfStylesheet(fonts: PrintFonts): string {
	const { top, right, bottom, left } = PDF_PAGE_MARGINS;
	return `
	${buildFontFace('Title', fonts.title)}
	${buildFontFace('Body', fonts.body)}

	@page {
		size: A4;
		margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
		@bottom-center { content: counter(page); font: 8.5pt 'Body', serif; color: ${MUTED}; }
	}
	@page :first { @bottom-center { content: none; } }

	* { margin: 0; box-sizing: border-box; }
	html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
	body { font: 11pt/19pt 'Body', ${FALLBACK_FONTS}; color: ${INK}; overflow-wrap: anywhere; }
	h1 { font: 30pt/36pt 'Title', ${FALLBACK_FONTS}; }
	h1:lang(zh) { font-weight: 600; }
	.label { font-size: 8pt; letter-spacing: 0.14em; text-transform: uppercase; }
	.label:lang(zh) { font-size: 9.5pt; letter-spacing: 0.08em; }

	article { padding-top: 28pt; }
	article:not(:first-child) { page-break-before: always; }
	header { margin-bottom: 26pt; }
	header .label { margin-bottom: 8pt; color: ${MUTED}; }
	header h1:lang(zh) { font-size: 26pt; line-height: 38pt; }
	header::after { content: ''; display: block; width: 40pt; margin-top: 22pt; border-top: 0.75pt solid ${RULE}; }
	.tags { margin-top: 10pt; font-size: 9pt; line-height: 16pt; color: ${MUTED}; }

	.body p { white-space: pre-wrap; tab-size: 4; orphans: 2; widows: 2; }
	.body p + p { margin-top: 8pt; }
	.body p.after-blank-line { margin-top: 15pt; }
	.body:lang(zh) { font-size: 11.5pt; line-height: 22pt; text-align: justify; line-break: strict; }

	footer { display: flex; align-items: center; padding: 34pt 4pt 8pt; color: ${GOLD}; page-break-inside: avoid; page-break-before: avoid; }
	.stamp { flex: none; padding: 9pt 16pt 8pt; border: 3pt double; border-radius: 8pt; text-align: center; transform: rotate(-3deg); }
	.stamp strong { display: block; font: 20pt/24pt 'Title', ${FALLBACK_FONTS}; }
	.stamp strong:lang(zh) { font-size: 17pt; font-weight: 600; letter-spacing: 0.15em; }
	.stamp .label { line-height: 14pt; }
	.note { margin-left: 22pt; font-size: 10pt; line-height: 17pt; }

	.title-page { padding-top: 130pt; text-align: center; }
	.title-page svg { width: 112pt; height: 112pt; }
	.title-page h1 { margin: 28pt 0 10pt; font-size: 48pt; line-height: 56pt; }
	.title-page .counts { margin: 120pt 0 6pt; font-size: 13pt; }
	.title-page .realized-count { color: ${GOLD}; }
	.title-page .subtitle, .title-page .label { color: ${MUTED}; }
	`;
}
