import { listLibraryPage } from '@/services/library-service';
import { saveScript } from '@/services/script-service';
import { calculateWordCount } from '@/utils/word-count';

export const START_TIME = Date.UTC(2026, 2, 1);

export function buildFilter(overrides = {}) {
	return { query: '', tagIds: [], status: 'all', ...overrides };
}

/** Saves a script as the editor would, `savedAfterMs` after `START_TIME`. */
export function saveTestScript(database, { id, body = '', savedAfterMs = 0, ...overrides }) {
	return saveScript(database, {
		id,
		title: '',
		body,
		wordCount: calculateWordCount(body),
		categoryId: null,
		promptId: null,
		savedAt: new Date(START_TIME + savedAfterMs),
		...overrides,
	});
}

/** Returns an argument for `importScripts`, written `savedAfterMs` after `START_TIME`. */
export function buildImportedScript({ id, savedAfterMs = 0, ...overrides }) {
	const timestamp = new Date(START_TIME + savedAfterMs).toISOString();
	return {
		id,
		title: '',
		body: '',
		categoryId: null,
		promptId: null,
		realizedAt: null,
		realizedNote: null,
		createdAt: timestamp,
		updatedAt: timestamp,
		tagNames: [],
		...overrides,
	};
}

export async function listAllPages(database, filterOverrides = {}) {
	const filter = buildFilter(filterOverrides);
	const pages = [];
	let cursor = null;
	do {
		const page = await listLibraryPage(database, { filter, cursor });
		pages.push(page.rows);
		cursor = page.nextCursor;
	} while (cursor !== null);
	return pages;
}

export async function listMatchingIds(database, filterOverrides = {}) {
	return (await listAllPages(database, filterOverrides)).flat().map((row) => row.id);
}

/** Joins text segments, with each match in square brackets. */
export function formatSegments(segments) {
	return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

/** Returns a body of many database pages, each of which differs between revisions. */
export function buildRevisionBody(revision) {
	return `revision ${revision};`.repeat(2000);
}
