/** Checks only the shape `local@domain.tld`, ignoring surrounding whitespace. */
export function isEmailAddress(text: string): boolean {
	return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}
