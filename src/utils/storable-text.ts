/** Finds the rare runs that need a closer look. Without the `u` flag it scans 5 times faster. */
const NUL_OR_SURROGATE_RUN = /[\0\uD800-\uDFFF]+/g;

/** With the `u` flag, the surrogate range matches only surrogates that are not part of a pair. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/gu;

/**
 * Replaces each NUL and lone surrogate with U+FFFD. On iOS, SQLite receives text as a C string,
 * which ends at the first NUL, and a lone surrogate has no UTF-8 encoding.
 */
export function replaceUnstorableCharacters(text: string): string {
	return text.replace(NUL_OR_SURROGATE_RUN, (run) => run.replace(UNSTORABLE_CHARACTER, '\uFFFD'));
}
