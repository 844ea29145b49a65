import { formatCalendarDate } from './calendar-date';

const MAX_FILE_NAME_BYTES = 255;

/** Characters that a file system or Android's URI parser rejects, and unpaired surrogates. */
const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|[\]\p{Cc}\p{Cs}]/gu;

interface ExportFileNameParts {
	readonly title: string;
	/** Used when `title` is blank. */
	readonly fallbackTitle: string;
	readonly date: Date;
	/** Without the dot, such as `txt`. */
	readonly extension: string;
}

/** Android stores a name as given. iOS decomposes it, which lengthens accents and Hangul. */
function countStoredBytes(text: string): number {
	const encoder = new TextEncoder();
	return Math.max(encoder.encode(text).length, encoder.encode(text.normalize('NFD')).length);
}

function truncateToBytes(text: string, maxByteCount: number): string {
	let prefix = '';
	let byteCount = 0;
	for (const character of text) {
		byteCount += countStoredBytes(character);
		if (byteCount > maxByteCount) break;
		prefix += character;
	}
	return prefix;
}

/** Returns `<title>-<YYYY-MM-DD>.<extension>` as a valid, visible name of at most 255 bytes. */
export function buildExportFileName({
	title,
	fallbackTitle,
	date,
	extension,
}: ExportFileNameParts): string {
	const suffix = `-${formatCalendarDate(date)}.${extension}`;
	const stem = (title.trim() || fallbackTitle)
		.replace(FORBIDDEN_CHARACTERS, '-')
		.replace(/^\./, '-');
	return truncateToBytes(stem, MAX_FILE_NAME_BYTES - countStoredBytes(suffix)) + suffix;
}
