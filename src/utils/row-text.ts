import { findMatchRanges, MAX_OFFSET_ERROR, type TextRange } from './search-text';
import { fitPrefix, fitSuffix, truncateText } from './text-boundary';
import type { LibraryRow, TextSegment } from '../types/library';

/** Code units of the body that a row stores: a heading and two lines on a tablet. */
const EXCERPT_LENGTH = 200;

/** Code points fetched before and after the first match. */
const WINDOW_PREFIX_LENGTH = 48;
const WINDOW_SUFFIX_LENGTH = 140;

/** Widths, in Latin letters. A phone shows about 40 on a line. */
const HEADING_WIDTH = 32;
const MAX_WHOLE_PREFIX_WIDTH = 40;
const TRUNCATED_PREFIX_WIDTH = 26;

/** Both match up to the last boundary in the text. */
const THROUGH_SENTENCE_END = /^.{4,}(?:[.!?]["'’”)]*(?=\s)|[。！？][”」』）]*(?=.))/;
const THROUGH_WORD_END = /^.{4,}(?:\S(?=\s)|[，、；：](?=.))/;
const WORD_SEPARATOR = /[\s，、；：。！？]/;
const LINE_BREAK = /[\n\r\u2028\u2029]/;
const WHITESPACE_TO_COLLAPSE = /\s{2,}|[^\S ]/g;

/** The part of a body around its first match. */
export interface BodyWindow {
	readonly text: string;
	readonly isAtBodyStart: boolean;
}

interface RowSource {
	readonly title: string;
	/** The result of `buildExcerpt`. */
	readonly excerpt: string;
	/** Normalized search text, or the empty string. */
	readonly query: string;
	/** Undefined if the body has no match. */
	readonly bodyWindow: BodyWindow | undefined;
}

/** Returns the start of `body`, from which a row is drawn without reading the body. */
export function buildExcerpt(body: string): string {
	return truncateText(body.trimStart(), EXCERPT_LENGTH);
}

/** Returns the code points to fetch as the `BodyWindow` of a match with estimated offsets. */
export function getWindowRange(
	matchStart: number,
	matchEnd: number,
): { start: number; length: number } {
	const start = Math.max(0, matchStart - MAX_OFFSET_ERROR - WINDOW_PREFIX_LENGTH);
	return { start, length: matchEnd + MAX_OFFSET_ERROR + WINDOW_SUFFIX_LENGTH - start };
}

function collapseWhitespace(text: string): string {
	return text.replace(WHITESPACE_TO_COLLAPSE, ' ');
}

/** Returns the length of the part of `excerpt` that stands in for a missing title. */
function measureHeading(excerpt: string): number {
	const [firstLine = ''] = excerpt.split(LINE_BREAK, 1);
	const fittingLength = fitPrefix(firstLine, HEADING_WIDTH);
	if (fittingLength >= firstLine.trimEnd().length) return firstLine.length;
	// One more character shows whether the fitting part itself ends at a boundary.
	const candidate = firstLine.slice(0, fittingLength + 1);
	const boundary = THROUGH_SENTENCE_END.exec(candidate) ?? THROUGH_WORD_END.exec(candidate);
	return boundary?.[0].length ?? fittingLength;
}

/** Splits `text` between `start` and `end` at `matches`, with whitespace trimmed and collapsed. */
function buildSegments(
	text: string,
	matches: readonly TextRange[],
	start: number,
	end = text.length,
): TextSegment[] {
	const visibleEnd = text.slice(0, end).trimEnd().length;
	const segments: TextSegment[] = [];
	let offset = text.length - text.slice(start).trimStart().length;

	function appendSegment(segmentEnd: number, isMatch: boolean): void {
		const clippedEnd = Math.min(segmentEnd, visibleEnd);
		if (clippedEnd <= offset) return;
		segments.push({ text: collapseWhitespace(text.slice(offset, clippedEnd)), isMatch });
		offset = clippedEnd;
	}

	for (const match of matches) {
		appendSegment(match.start, false);
		appendSegment(match.end, true);
	}
	appendSegment(visibleEnd, false);
	return segments;
}

function canShowWholePrefix(prefix: string): boolean {
	return fitPrefix(prefix, MAX_WHOLE_PREFIX_WIDTH) === prefix.length;
}

/** Returns the end of `prefix`, from a word boundary if there is one, after an ellipsis. */
function truncatePrefix(prefix: string): string {
	const start = fitSuffix(prefix, TRUNCATED_PREFIX_WIDTH);
	const searchStart = Math.max(0, start - 1);
	const separatorOffset = prefix.slice(searchStart).search(WORD_SEPARATOR);
	return `…${prefix.slice(separatorOffset < 0 ? start : searchStart + separatorOffset + 1).trimStart()}`;
}

function buildWindowSnippet({ text, isAtBodyStart }: BodyWindow, query: string): TextSegment[] {
	const matches = findMatchRanges(text, query);
	const matchStart = matches[0]?.start ?? 0;
	const prefix = collapseWhitespace(text.slice(0, matchStart)).trimStart();
	const visiblePrefix =
		isAtBodyStart && canShowWholePrefix(prefix) ? prefix : truncatePrefix(prefix);
	const segments = buildSegments(text, matches, matchStart);
	return visiblePrefix === '' ? segments : [{ text: visiblePrefix, isMatch: false }, ...segments];
}

/** Returns a row's heading and snippet. The body's first match is visible in one of them. */
export function buildRowText({
	title,
	excerpt,
	query,
	bodyWindow,
}: RowSource): Pick<LibraryRow, 'heading' | 'snippet'> {
	const hasTitle = title.trim() !== '';
	const snippetStart = hasTitle ? 0 : measureHeading(excerpt);
	const matches = bodyWindow?.isAtBodyStart ? findMatchRanges(excerpt, query) : [];
	const [firstMatch] = matches;
	const showsFirstMatch =
		firstMatch && canShowWholePrefix(excerpt.slice(snippetStart, firstMatch.start));
	return {
		heading: hasTitle
			? buildSegments(title, findMatchRanges(title, query), 0)
			: buildSegments(excerpt, matches, 0, snippetStart),
		snippet:
			bodyWindow && !showsFirstMatch
				? buildWindowSnippet(bodyWindow, query)
				: buildSegments(excerpt, matches, snippetStart),
	};
}
