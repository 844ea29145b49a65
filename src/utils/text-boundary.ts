/** Characters from here on (CJK, full-width forms, emoji) are about two Latin letters wide. */
const FIRST_WIDE_CODE_UNIT = 0x2e80;

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;
const JOINS_PREVIOUS = /[\uDC00-\uDFFF\u0300-\u036F\u200D\uFE0F]/;

function getCodeUnitWidth(text: string, offset: number): number {
	const codeUnit = text.charCodeAt(offset);
	const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
	return codeUnit >= FIRST_WIDE_CODE_UNIT && !isSurrogate ? 2 : 1;
}

/** Cuts `text` to at most `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
	return text.slice(0, LOW_SURROGATE.test(text.charAt(maxLength)) ? maxLength - 1 : maxLength);
}

/** Moves `offset` back so that it splits no surrogate pair, accented letter or joined emoji. */
function alignToCharacter(text: string, offset: number): number {
	let aligned = offset;
	while (
		aligned > 0 &&
		(JOINS_PREVIOUS.test(text.charAt(aligned)) || text.charAt(aligned - 1) === '\u200D')
	) {
		aligned -= 1;
	}
	return aligned;
}

/** Returns the length of the prefix of `text` that is as wide as `width` Latin letters. */
export function fitPrefix(text: string, width: number): number {
	let end = 0;
	for (let remaining = width; end < text.length && remaining > 0; end += 1) {
		remaining -= getCodeUnitWidth(text, end);
	}
	return alignToCharacter(text, end) || truncateText(text, end).length;
}

/** Returns the offset of the suffix of `text` that is as wide as `width` Latin letters. */
export function fitSuffix(text: string, width: number): number {
	let start = text.length;
	for (let remaining = width; start > 0 && remaining > 0; start -= 1) {
		remaining -= getCodeUnitWidth(text, start - 1);
	}
	return alignToCharacter(text, start);
}
