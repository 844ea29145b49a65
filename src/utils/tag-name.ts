import { replaceUnstorableCharacters } from './storable-text';
import { isOverLengthLimit } from './text-length';
import { MAX_TAG_NAME_LENGTH } from '../constants/limits';

export type TagNameValidation =
	| { readonly isValid: true; readonly name: string }
	| { readonly isValid: false; readonly reason: 'empty' | 'too-long' };

function cleanTagName(name: string): string {
	return replaceUnstorableCharacters(name).trim().normalize('NFC');
}

/** Checks `name` as typed. A valid result holds the name to store. */
export function validateTagName(name: string): TagNameValidation {
	const cleanName = cleanTagName(name);
	if (cleanName === '') return { isValid: false, reason: 'empty' };
	if (isOverLengthLimit(cleanName, MAX_TAG_NAME_LENGTH)) {
		return { isValid: false, reason: 'too-long' };
	}
	return { isValid: true, name: cleanName };
}

/** Returns the name to store, or throws a `RangeError` if `name` is invalid. */
export function requireTagName(name: string): string {
	const validation = validateTagName(name);
	if (!validation.isValid) throw new RangeError(`Invalid tag name: ${validation.reason}`);
	return validation.name;
}

/** Returns a key that is equal for names that differ only in case. Accents are significant. */
export function getTagNameKey(name: string): string {
	// The round trip through upper case also equates ß with ss, and ς with σ.
	return cleanTagName(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}
