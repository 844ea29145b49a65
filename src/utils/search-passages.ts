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
	/** The text that follows `body`, up to a fixed length. */
	readonly overlap: string;
}

/** Returns how many of `bodies`, taken in order, `matches` accepts at their running offset. */
function countMatching(
	bodies: readonly string[],
	matches: (body: string, offset: number) => boolean,
): number {
	let offset = 0;
	const index = bodies.findIndex((body) => {
		const isMatch = matches(body, offset);
		offset += body.length;
		return !isMatch;
	});
	return index < 0 ? bodies.length : index;
}

function splitEvenly(text: string): string[] {
	const bodies: string[] = [];
	for (let remainder = text; remainder !== '';) {
		const maxLength = Math.ceil(
			remainder.length / Math.ceil(remainder.length / PASSAGE_LENGTH),
		);
		const body = truncateText(remainder, maxLength);
		bodies.push(body);
		remainder = remainder.slice(body.length);
	}
	return bodies;
}

/** Splits `text`, keeping those of `previousBodies` that still start or end it. */
function splitText(text: string, previousBodies: readonly string[]): string[] {
	// The last passage is never kept at the start, so that typing at the end fills it.
	const leadingCount = countMatching(previousBodies.slice(0, -1), (body, offset) =>
		text.startsWith(body, offset),
	);
	const leading = previousBodies.slice(0, leadingCount);
	const remainder = text.slice(sumLengths(leading));
	// Nor is the first changed passage kept at the end, so that an insertion before it joins it.
	const candidates = previousBodies.slice(leadingCount + 1).reverse();
	const trailingCount = countMatching(candidates, (body, offset) =>
		remainder.endsWith(body, remainder.length - offset),
	);
	const trailing = candidates.slice(0, trailingCount).reverse();
	const changedText = remainder.slice(0, remainder.length - sumLengths(trailing));
	const bodies = [...leading, ...splitEvenly(changedText), ...trailing];
	return bodies.length > 0 ? bodies : [''];
}

function sumLengths(texts: readonly string[]): number {
	return texts.reduce((total, text) => total + text.length, 0);
}

/**
 * Normalizes a script and splits it into at least one passage. Given the bodies of its stored
 * passages, it keeps their boundaries outside the edit, so that most passages need no rewrite.
 */
export function buildSearchPassages(
	{ title, body }: ScriptText,
	previousBodies: readonly string[] = [],
): {
	passages: SearchPassage[];
	offsetAnchors: OffsetAnchor[];
} {
	const { text, offsetAnchors } = normalizeWithAnchors(body);
	let codeUnitOffset = 0;
	let start = 0;
	const passages = splitText(text, previousBodies).map((passageBody, index) => {
		codeUnitOffset += passageBody.length;
		const passage = {
			start,
			title: index === 0 ? normalizeSearchText(title) : '',
			body: passageBody,
			overlap: truncateText(text.slice(codeUnitOffset), OVERLAP_LENGTH),
		};
		start += countCodePoints(passageBody);
		return passage;
	});
	return { passages, offsetAnchors };
}

/** Returns the start of `query` that, wherever it occurs, is whole in one `body` and `overlap`. */
export function getPassageQuery(query: string): string {
	return truncateText(query, OVERLAP_LENGTH);
}
