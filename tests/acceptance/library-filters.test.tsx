import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../support/render-app';
import { getRowHeadings, renderLibrary } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

const SCRIPTS = [
	{ title: 'Promotion', body: 'I felt calm', tagNames: ['work', 'money'] },
	{ title: 'The talk', body: 'They leaned in', tagNames: ['work'] },
	{ title: 'Lease', body: 'A calm street' },
];
const ALL_HEADINGS = ['Promotion', 'The talk', 'Lease'];

async function search(text) {
	await enterText('Search scripts', text);
	await advanceTime(200);
	await advanceTime(1);
}

test('check 5: a tag and a word narrow the list, and clearing restores it', async () => {
	await renderLibrary(SCRIPTS);
	await press('work', 'checkbox');
	await search('calm');
	expect(getRowHeadings()).toEqual(['Promotion']);
	await press('Clear filters');
	expect(getRowHeadings()).toEqual(ALL_HEADINGS);
});

test('a script must have all selected tags', async () => {
	await renderLibrary(SCRIPTS);
	await press('work', 'checkbox');
	await press('money', 'checkbox');
	expect(getRowHeadings()).toEqual(['Promotion']);
});

test('search waits 200 ms after the last keystroke', async () => {
	await renderLibrary(SCRIPTS);
	await enterText('Search scripts', 'leaned');
	await advanceTime(198);
	await advanceTime(1);
	expect(getRowHeadings()).toEqual(ALL_HEADINGS);
});

test.each([
	['我搬进了新家', '新家'],
	['我搬进了新家', '家'],
	['The promotion came', 'MOTI'],
	['My café opened', 'CAFÉ'],
	['My café opened', 'cafe'],
	['I didn’t worry', "didn't"],
	['10% raise', '%'],
])('%s is found by %s', async (body, query) => {
	await renderLibrary([
		{ title: 'Match', body },
		{ title: 'Other', body: '10 days' },
	]);
	await search(query);
	expect(getRowHeadings()).toEqual(['Match']);
});

test.each(['"', '*', '_', '\\', 'calm OR talk'])('%s is literal text', async (query) => {
	await renderLibrary(SCRIPTS);
	await search(query);
	expect(screen.getByRole('heading', { name: 'No scripts match' })).toBeOnTheScreen();
});

test('the match is its own highlighted text', async () => {
	await renderLibrary([{ title: 'Opening', body: 'My café opened' }]);
	await search('CAFE');
	expect(screen.getByText('café')).toHaveProp('className', 'bg-highlight');
});

test('Clear filters empties the search field', async () => {
	await renderLibrary(SCRIPTS);
	await search('lighthouse');
	await press('Clear filters');
	expect(screen.getByLabelText('Search scripts')).toHaveDisplayValue('');
});

test('Clear search keeps the selected tags', async () => {
	await renderLibrary(SCRIPTS);
	await press('work', 'checkbox');
	await search('calm');
	await press('Clear search');
	expect(getRowHeadings()).toEqual(['Promotion', 'The talk']);
});

test('filters survive a visit to the editor', async () => {
	await renderLibrary(SCRIPTS);
	await search('calm');
	await press('Lease');
	await press('Back');
	expect(getRowHeadings()).toEqual(['Promotion', 'Lease']);
});

test('an edit that removes the match removes the row', async () => {
	await renderLibrary(SCRIPTS);
	await search('calm');
	await press('Lease');
	await enterText('Script', 'A loud street');
	await press('Back');
	expect(getRowHeadings()).toEqual(['Promotion']);
});

test('any of 500 tags can be selected', async () => {
	const tagNames = Array.from({ length: 499 }, (_, index) => `tag ${index}`);
	await renderLibrary([
		{ title: 'Many', tagNames },
		{ title: 'Rare', tagNames: ['zebra'] },
	]);
	await press('All tags');
	await enterText('Find a tag', 'zeb');
	await press('zebra', 'checkbox');
	await press('Done');
	expect(getRowHeadings()).toEqual(['Rare']);
});

describe('while a search is slow', () => {
	const QUERY_DELAY_MS = 5000;

	/** Delays the next statement, and with it the database queue. */
	async function startSlowSearch(text) {
		const { connection } = await renderLibrary(SCRIPTS);
		const { execute } = connection;
		jest.spyOn(connection, 'execute').mockImplementationOnce(async (...parameters) => {
			await new Promise((resolve) => setTimeout(resolve, QUERY_DELAY_MS));
			return execute(...parameters);
		});
		await search(text);
	}

	test('the previous rows stay', async () => {
		await startSlowSearch('leaned');
		expect(getRowHeadings()).toEqual(ALL_HEADINGS);
	});

	test('a later search wins', async () => {
		await startSlowSearch('leaned');
		await search('street');
		await advanceTime(QUERY_DELAY_MS);
		expect(getRowHeadings()).toEqual(['Lease']);
	});
});
