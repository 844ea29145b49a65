const MAX_WORD_NGRAM_LENGTH = 4;
const SPACE = 0x20;
const FIRST_CJK_CODE_UNIT = 0x2e80;

/** The constants of FNV-1a. An n-gram's hash is the top 24 bits of the result. */
const HASH_SEED = 0x811c9dc5;
const HASH_PRIME = 0x01000193;

/** Returns the length of the n-gram from `start` that spans a space, if there is one. */
function getPhraseNgramLength(text: string, start: number): number | undefined {
	if (text.charCodeAt(start + 1) === SPACE) return 4;
	return text.charCodeAt(start + 2) === SPACE ? 5 : undefined;
}

/**
 * Calls `visit` with the hash of each indexed n-gram of `text`. Those are:
 * - every run of 1 or 2 code units, which covers a Chinese word;
 * - every run of 3 or 4 letters within a word of an alphabetic script;
 * - every space with 1 or 2 code units before it and 2 after it, which tells a phrase from its
 *   separate words.
 *
 * Each rule looks only at the n-gram itself, so a substring of `text` has no n-gram that `text`
 * lacks. The search index relies on that, and stores these hashes: a change needs a migration.
 */
export function visitNgrams(
	text: string,
	visit: (hash: number, start: number, length: number) => void,
): void {
	for (let start = 0; start < text.length; start += 1) {
		const phraseLength = getPhraseNgramLength(text, start);
		const maxLength = Math.min(phraseLength ?? MAX_WORD_NGRAM_LENGTH, text.length - start);
		let hash = HASH_SEED;
		let isWithinWord = true;
		for (let length = 1; length <= maxLength; length += 1) {
			const codeUnit = text.charCodeAt(start + length - 1);
			hash = Math.imul(hash ^ codeUnit, HASH_PRIME);
			hash ^= hash >>> 15;
			isWithinWord &&= codeUnit > SPACE && codeUnit < FIRST_CJK_CODE_UNIT;
			if (length <= 2 || isWithinWord || length === phraseLength)
				visit(hash >>> 8, start, length);
		}
	}
}

/**
 * Returns up to `maxCount` distinct n-gram hashes of `query`, the longest and so rarest first. An
 * n-gram inside another one is left out: it would cost an index lookup and exclude nothing.
 */
export function listQueryNgrams(query: string, maxCount: number): number[] {
	const ngrams: { hash: number; start: number; length: number }[] = [];
	let coveredLength = 0;
	visitNgrams(query, (hash, start, length) => {
		if (start + length <= coveredLength) return;
		if (ngrams.at(-1)?.start === start) ngrams.pop();
		ngrams.push({ hash, start, length });
		coveredLength = start + length;
	});
	ngrams.sort((first, second) => second.length - first.length);
	return [...new Set(ngrams.map(({ hash }) => hash))].slice(0, maxCount);
}
