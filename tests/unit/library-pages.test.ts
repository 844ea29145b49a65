import { replaceLibraryRow } from '@/utils/library-pages';

const PAGES = [
	{
		rows: [
			{ id: 'a', sortKey: 40 },
			{ id: 'b', sortKey: 30 },
		],
		nextCursor: 30,
	},
	{
		rows: [
			{ id: 'c', sortKey: 20 },
			{ id: 'd', sortKey: 10 },
		],
		nextCursor: 10,
	},
];

function getIds(pages) {
	return pages.map((page) => page.rows.map((row) => row.id).join(''));
}

test('an edited row moves to the first page', () => {
	expect(getIds(replaceLibraryRow(PAGES, 'c', { id: 'c', sortKey: 50 }))).toEqual(['cab', 'd']);
});

test('a deleted row is removed', () => {
	expect(getIds(replaceLibraryRow(PAGES, 'b', null))).toEqual(['a', 'cd']);
});

test('a restored row returns to its position', () => {
	expect(getIds(replaceLibraryRow(PAGES, 'x', { id: 'x', sortKey: 15 }))).toEqual(['ab', 'cxd']);
});

test('the last row of a page stays on that page', () => {
	expect(getIds(replaceLibraryRow(PAGES, 'b', { id: 'b', sortKey: 30 }))).toEqual(['ab', 'cd']);
});

test('a row beyond the loaded pages is left to a later page', () => {
	expect(getIds(replaceLibraryRow(PAGES, 'x', { id: 'x', sortKey: 5 }))).toEqual(['ab', 'cd']);
});
