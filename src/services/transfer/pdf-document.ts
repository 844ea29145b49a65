import { formatLongDate } from '@/i18n/date-format';
import { getTranslator } from '@/i18n/translation';
import type { PrintFonts } from '@/types/file-sharer';
import type { Language } from '@/types/settings';
import type { ExportedScript } from '@/types/transfer';
import { parseCalendarDate } from '@/utils/calendar-date';
import { encodeHtmlText } from '@/utils/html';

import { buildPdfStylesheet } from './pdf-stylesheet';

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans' };

/** Blocks scripts and every network request, as a second guard after encoding. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

/** The same drawing as assets/source/splash-icon.svg. */
const EMBLEM = `<svg viewBox="0 0 1024 1024">
	<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
	<g clip-path="url(#disc)">
		<rect width="1024" height="1024" fill="#FDEFC4"/>
		<circle cx="512" cy="450" r="216" fill="#FFFFFF"/>
		<path fill="#F3CB6B" d="M0 590C90 606 170 600 260 578C350 556 420 540 500 552C620 570 700 650 830 644C900 641 960 620 1024 596V1024H0Z"/>
		<path fill="#DFA03C" d="M0 716C90 680 170 668 260 690C360 714 430 762 530 752C650 740 720 660 840 654C910 651 970 668 1024 690V1024H0Z"/>
		<path fill="#94601F" d="M0 880C110 906 220 902 340 872C450 845 540 834 650 858C780 886 890 906 1024 884V1024H0Z"/>
	</g>
</svg>`;

export interface LibrarySummary {
	readonly scriptCount: number;
	readonly realizedCount: number;
	/** ISO 8601 instants at which the oldest and the newest script were created. */
	readonly firstCreatedAt: string;
	readonly lastCreatedAt: string;
}

/** User text is typeset by its own language, whatever the language of the interface. */
function detectLanguageTag(text: string): string {
	return LANGUAGE_TAGS[/\p{Script=Han}/u.test(text) ? 'zh' : 'en'];
}

function renderParagraphs(body: string): string {
	const lines = body.trimEnd().split(/\r\n|[\r\n\u2028\u2029]/);
	return lines
		.map((line, index) => {
			if (line.trim() === '') return '';
			const isAfterBlankLine = lines[index - 1]?.trim() === '';
			return `<p${isAfterBlankLine ? ' class="after-blank-line"' : ''}>${encodeHtmlText(line)}</p>`;
		})
		.join('');
}

function renderTags(script: ExportedScript): string {
	if (script.tags.length === 0) return '';
	return `<p class="tags">${encodeHtmlText(script.tags.map((tag) => tag.name).join(' · '))}</p>`;
}

function renderRealizedStamp(script: ExportedScript, language: Language): string {
	if (script.realizedAt === null) return '';
	return `<footer>
		<div class="stamp">
			<strong>${getTranslator(language)('export.document.realizedStamp')}</strong>
			<p class="label">${formatLongDate(parseCalendarDate(script.realizedAt), language)}</p>
		</div>
		<p class="note">${encodeHtmlText(script.realizedNote ?? '')}</p>
	</footer>`;
}

/** Renders one script, which starts on a new page. */
export function renderScriptPages(script: ExportedScript, language: Language): string {
	const title = script.title.trim() || getTranslator(language)('common.untitled');
	return `<article>
		<header>
			<p class="label">${formatLongDate(new Date(script.createdAt), language)}</p>
			<h1 lang="${detectLanguageTag(title)}">${encodeHtmlText(title)}</h1>
			${renderTags(script)}
		</header>
		<div class="body" lang="${detectLanguageTag(script.body)}">${renderParagraphs(script.body)}</div>
		${renderRealizedStamp(script, language)}
	</article>`;
}

export function renderTitlePage(summary: LibrarySummary, language: Language): string {
	const t = getTranslator(language);
	const start = formatLongDate(new Date(summary.firstCreatedAt), language);
	const end = formatLongDate(new Date(summary.lastCreatedAt), language);
	const realizedText = t('export.document.realizedCount', {
		realizedCount: summary.realizedCount,
	});
	return `<section class="title-page">
		${EMBLEM}
		<h1>${t('export.document.appName')}</h1>
		<p class="subtitle">${t('export.document.librarySubtitle')}</p>
		<p class="counts">
			${t('export.document.scriptCount', { count: summary.scriptCount })} ·
			<span class="realized-count">${realizedText}</span>
		</p>
		<p class="label">${start === end ? start : t('export.document.dateRange', { start, end })}</p>
	</section>`;
}

interface PdfDocumentParts {
	/** Plain text, which becomes the PDF's title property. */
	readonly title: string;
	/** Output of `renderTitlePage` and `renderScriptPages`. */
	readonly sections: readonly string[];
	readonly language: Language;
	readonly fonts: PrintFonts;
}

export function renderPdfDocument({ title, sections, language, fonts }: PdfDocumentParts): string {
	return `<!DOCTYPE html>
<html lang="${LANGUAGE_TAGS[language]}">
<head>
	<meta charset="utf-8">
	<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
	<title>${encodeHtmlText(title)}</title>
	<style>${buildPdfStylesheet(fonts)}</style>
</head>
<body>${sections.join('')}</body>
</html>`;
}
