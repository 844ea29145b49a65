import { normalizeSearchText, normalizeWithAnchors, type OffsetAnchor } from './search-text';
import { truncateText } from './text-boundary';
import { countCodePoints } from './text-length';
import type { ScriptText } from '../types/script';

/** In code units. Most scripts are one passage. */
export const PASSAGE_LENGTH = 4000;
const OVERLAP_LENGTH = 64;

/** A piece of a script's normalized text, so that testing a candidate never reads a long body. */
export interface SearchPassage {
	/** Code point offset of `body` in the whole normalized body. */
	readonly start: number;
	/** Empty except in the first passage. */
	readonly title: string;
	readonly body: string;
	/** The start of the next passage's `body`. */
	readonly overlap: string;
}

/** Normalizes a script and splits it into at least one passage. */
export function buildSearchPassages({ title, body }: ScriptText): {
	passages: SearchPassage[];
	offsetAnchors: OffsetAnchor[];
} {
	const { text, offsetAnchors } = normalizeWithAnchors(body);
	const passages: SearchPassage[] = [];
	const sliceText = (offset: number, maxLength: number): string =>
		truncateText(text.slice(offset, offset + maxLength + 1), maxLength);
	let codeUnitOffset = 0;
	let start = 0;
	do {
		const passageBody = sliceText(codeUnitOffset, PASSAGE_LENGTH);
		codeUnitOffset += passageBody.length;
		passages.push({
			start,
			title: start === 0 ? normalizeSearchText(title) : '',
			body: passageBody,
			overlap: sliceText(codeUnitOffset, OVERLAP_LENGTH),
		});
		start += countCodePoints(passageBody);
	} while (codeUnitOffset < text.length);
	return { passages, offsetAnchors };
}

/** Returns the start of `query` that, wherever it occurs, is whole in one `body` and `overlap`. */
export function getPassageQuery(query: string): string {
	return truncateText(query, OVERLAP_LENGTH);
}
