const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the length of `text` in code points, so that an emoji counts once. */
export function countCodePoints(text: string): number {
	return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns whether `text` has more than `maxLength` code points. Constant time for short text. */
export function isOverLengthLimit(text: string, maxLength: number): boolean {
	return text.length > maxLength && countCodePoints(text) > maxLength;
}
