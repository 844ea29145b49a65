/** Han ideographs, kana and Hangul syllables, as the contents of a character class. */
const CJK_CHARACTERS =
	'\\u3005-\\u3007\\u3041-\\u3096\\u309D-\\u309F\\u30A1-\\u30FA\\u30FC-\\u30FF\\u3400-\\u4DBF' +
	'\\u4E00-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{3FFFF}';

const CJK_PUNCTUATION =
	'\\u3001-\\u3004\\u3008-\\u3020\\u30FB\\uFE10-\\uFE19\\uFE30-\\uFE4F' +
	'\\uFF01-\\uFF0F\\uFF1A-\\uFF20\\uFF3B-\\uFF40\\uFF5B-\\uFF65';

const SEPARATORS = `\\s${CJK_CHARACTERS}${CJK_PUNCTUATION}`;
const SEPARATOR = new RegExp(`[${SEPARATORS}]`, 'u');

/** One CJK character, or a run between separators from its first letter or digit onwards. */
const WORD = new RegExp(`[${CJK_CHARACTERS}]|[\\p{L}\\p{N}][^${SEPARATORS}]*`, 'gu');

/** Code units in the first comparison of `measureEqualLength`. A power of two. */
const MAX_BLOCK_LENGTH = 8192;

/** Counts each CJK character, and each other run that contains a letter or a digit. */
export function calculateWordCount(body: string): number {
	return body.match(WORD)?.length ?? 0;
}

/**
 * Returns the largest length up to `maxLength` over which `isRangeEqual` holds. It compares blocks
 * of decreasing size, because an engine without a JIT compares strings far faster than it loops.
 */
function measureEqualLength(
	maxLength: number,
	isRangeEqual: (start: number, end: number) => boolean,
): number {
	let length = 0;
	for (let blockLength = MAX_BLOCK_LENGTH; blockLength >= 1; blockLength /= 2) {
		while (length + blockLength <= maxLength && isRangeEqual(length, length + blockLength)) {
			length += blockLength;
		}
	}
	return length;
}

interface BodyEdit {
	readonly previousBody: string;
	/** The word count of `previousBody`. */
	readonly previousCount: number;
	readonly body: string;
}

/** Returns the word count of `body`, recounting only the words that differ from `previousBody`. */
export function updateWordCount({ previousBody, previousCount, body }: BodyEdit): number {
	const shorterLength = Math.min(previousBody.length, body.length);
	let prefixLength = measureEqualLength(
		shorterLength,
		(start, end) => previousBody.slice(start, end) === body.slice(start, end),
	);
	let suffixLength = measureEqualLength(
		shorterLength - prefixLength,
		(start, end) =>
			previousBody.slice(-end, previousBody.length - start) ===
			body.slice(-end, body.length - start),
	);

	// Widen the edited range to the nearest separators, so that it holds whole words.
	while (prefixLength > 0 && !SEPARATOR.test(body.charAt(prefixLength - 1))) prefixLength -= 1;
	while (suffixLength > 0 && !SEPARATOR.test(body.charAt(body.length - suffixLength))) {
		suffixLength -= 1;
	}

	const countEditedWords = (text: string): number =>
		calculateWordCount(text.slice(prefixLength, text.length - suffixLength));
	return previousCount - countEditedWords(previousBody) + countEditedWords(body);
}
