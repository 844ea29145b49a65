import { countCodePoints } from './text-length';

/** Lower-case characters that Unicode does not decompose to the form that search compares. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
	ß: 'ss',
	ς: 'σ',
	ı: 'i',
	ø: 'o',
	đ: 'd',
	ħ: 'h',
	ł: 'l',
	'‘': "'",
	'’': "'",
	'‚': "'",
	'‛': "'",
	'“': '"',
	'”': '"',
	'„': '"',
	'‟': '"',
};

/**
 * What may differ from its search form by more than case: a half-width kana with its voicing mark,
 * or one no-break space, micro sign, Latin letter, accent, sigma, curly quote, Latin ligature
 * or width variant.
 */
const FOLDABLE =
	/[\uFF66-\uFF9D][\uFF9E\uFF9F]|[\u00A0\u00B5\u00C0-\u024F\u0300-\u036F\u03A3\u03C2\u1E00-\u1EFF\u2018-\u201F\u212B\u3000\uFB00-\uFB06\uFF01-\uFFEE]/g;

const ACCENT = /[\u0300-\u036F]/g;

/** The largest error of `estimateSourceOffset`, in code points. */
export const MAX_OFFSET_ERROR = 16;

/** From `offset` in the normalized text on, add `shift` for the source offset. In code points. */
export type OffsetAnchor = readonly [offset: number, shift: number];

/** A range of UTF-16 code units that excludes `end`. */
export interface TextRange {
	readonly start: number;
	readonly end: number;
}

/** A range of the normalized text whose source has a different length. */
interface LengthChange extends TextRange {
	readonly sourceLength: number;
}

/** Holds at most one entry per match of `FOLDABLE`. `normalize` is a platform call on Hermes. */
const foldCache = new Map<string, string>();

function foldCharacter(character: string): string {
	let folded = foldCache.get(character);
	if (folded === undefined) {
		const base = character.toLowerCase().normalize('NFKD').replace(ACCENT, '').normalize('NFC');
		folded = REPLACEMENTS[base] ?? base;
		foldCache.set(character, folded);
	}
	return folded;
}

function foldText(source: string): { text: string; lengthChanges: LengthChange[] } {
	const lengthChanges: LengthChange[] = [];
	let shift = 0;
	const folded = source.replace(FOLDABLE, (match: string, sourceOffset: number) => {
		const replacement = foldCharacter(match);
		if (replacement.length !== match.length) {
			const start = sourceOffset - shift;
			const end = start + replacement.length;
			lengthChanges.push({ start, end, sourceLength: match.length });
			shift += match.length - replacement.length;
		}
		return replacement;
	});
	// İ and Σ are folded by now, so lower-casing changes no length and depends on no context.
	return { text: folded.toLowerCase(), lengthChanges };
}

/** Removes differences of case, Latin accents, character width and quote style. */
export function normalizeSearchText(text: string): string {
	return foldText(text).text;
}

/** Normalizes `source`, with the anchors for `estimateSourceOffset`. Most text needs none. */
export function normalizeWithAnchors(source: string): {
	text: string;
	offsetAnchors: OffsetAnchor[];
} {
	const { text, lengthChanges } = foldText(source);
	const offsetAnchors: OffsetAnchor[] = [];
	let shift = 0;
	let anchor = { codeUnitOffset: 0, offset: 0, shift: 0 };
	for (const { start, end, sourceLength } of lengthChanges) {
		shift += sourceLength - (end - start);
		if (Math.abs(shift - anchor.shift) < MAX_OFFSET_ERROR / 2) continue;
		const offset = anchor.offset + countCodePoints(text.slice(anchor.codeUnitOffset, end));
		anchor = { codeUnitOffset: end, offset, shift };
		offsetAnchors.push([offset, shift]);
	}
	return { text, offsetAnchors };
}

/** Maps a code point `offset` in normalized text to its source, within `MAX_OFFSET_ERROR`. */
export function estimateSourceOffset(offset: number, anchors: readonly OffsetAnchor[]): number {
	return offset + (anchors.findLast(([anchorOffset]) => anchorOffset <= offset)?.[1] ?? 0);
}

/** Maps `offset` to the source, rounding to `edge` of a character that normalization expanded. */
function getSourceOffset(offset: number, changes: LengthChange[], edge: keyof TextRange): number {
	let shift = 0;
	for (const { start, end, sourceLength } of changes) {
		if (end <= offset) shift += sourceLength - (end - start);
		else if (start < offset) return start + shift + (edge === 'end' ? sourceLength : 0);
		else break;
	}
	return offset + shift;
}

/** Returns the ranges of `source` that match the normalized `query`, in order. */
export function findMatchRanges(source: string, query: string): TextRange[] {
	if (query === '') return [];
	const { text, lengthChanges } = foldText(source);
	const ranges: TextRange[] = [];
	let offset = text.indexOf(query);
	while (offset >= 0) {
		ranges.push({
			start: getSourceOffset(offset, lengthChanges, 'start'),
			end: getSourceOffset(offset + query.length, lengthChanges, 'end'),
		});
		offset = text.indexOf(query, offset + query.length);
	}
	return ranges;
}
