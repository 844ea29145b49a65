import type { LibraryPage, LibraryRow } from '@/types/library';

/**
 * Returns `pages` without script `id`, and with `row`, if given, at its sort position. A row that
 * sorts after the last loaded page is left out, because a later page will hold it.
 */
export function replaceLibraryRow(
	pages: readonly LibraryPage[],
	id: string,
	row: LibraryRow | null,
): LibraryPage[] {
	const targetPage =
		row && pages.find(({ nextCursor }) => nextCursor === null || row.sortKey >= nextCursor);
	return pages.map((page) => {
		const rows = page.rows.filter((pageRow) => pageRow.id !== id);
		if (row && page === targetPage) rows.push(row);
		return { ...page, rows: rows.sort((first, second) => second.sortKey - first.sortKey) };
	});
}
