import { screen } from 'expo-router/testing-library';

import { listTags } from '@/services/tag-service';

import { renderApp } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { enterText, press, selectTab } from '../support/user-actions';

function renderWithTags(initialUrl = '/settings/tags') {
	const scripts = [
		{ title: 'Promotion', tagNames: ['Work'] },
		{ title: 'Raise', tagNames: ['Work'] },
		{ title: 'Interview', tagNames: ['job'] },
	];
	return renderLibrary(scripts, { initialUrl });
}

async function renameTag(name, newName) {
	await press(`Rename ${name}`);
	await enterText('Name', newName);
	await press('Save');
}

async function getTagCounts({ database }) {
	return Object.fromEntries((await listTags(database)).map((tag) => [tag.name, tag.scriptCount]));
}

test('with no tags, the screen says how to add one', async () => {
	await renderApp({ initialUrl: '/settings' });

	await press('Tags');

	expect(screen.getByText('No tags yet')).toBeOnTheScreen();
});

test('each tag shows its script count', async () => {
	await renderWithTags();

	expect(screen.getByText('2 scripts')).toBeOnTheScreen();
	expect(screen.getByText('1 script')).toBeOnTheScreen();
});

test('a renamed tag is trimmed and listed', async () => {
	const device = await renderWithTags();

	await renameTag('job', ' career ');

	expect(await screen.findByRole('button', { name: 'Rename career' })).toBeOnTheScreen();
	expect(await getTagCounts(device)).toEqual({ Work: 2, career: 1 });
});

test('changing only the case needs no confirmation', async () => {
	const device = await renderWithTags();

	await renameTag('Work', 'WORK');

	expect(await getTagCounts(device)).toEqual({ WORK: 2, job: 1 });
});

test('renaming to an existing name merges the tags after a confirmation', async () => {
	const device = await renderWithTags();

	await renameTag('job', 'work');
	await press('Merge');

	expect(await getTagCounts(device)).toEqual({ Work: 3 });
});

test('a cancelled merge changes nothing and keeps the sheet open', async () => {
	const device = await renderWithTags();

	await renameTag('job', 'work');
	await press('Cancel');

	expect(await getTagCounts(device)).toEqual({ Work: 2, job: 1 });
	expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test.each([
	['blank', '   ', 'Give the tag a name.'],
	['31-character', 'x'.repeat(31), /up to 30 characters/],
])('a %s name is refused', async (_description, name, expected) => {
	await renderWithTags();

	await renameTag('job', name);

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a rename that cannot be saved is reported and keeps the sheet open', async () => {
	const device = await renderWithTags();
	device.storage.setDiskFull(true);

	await renameTag('job', 'career');

	expect(screen.getByText('Couldn’t save — free some space')).toBeOnTheScreen();
	expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('deleting a tag asks first', async () => {
	const device = await renderWithTags();

	await press('Delete Work');
	await press('Cancel');

	expect(await getTagCounts(device)).toEqual({ Work: 2, job: 1 });
});

test('deleting the tag that filters the library clears the filter and keeps the scripts', async () => {
	await renderWithTags('/');
	await press(/^job/, 'checkbox');
	expect(screen.queryByText('Promotion')).toBeNull();

	await selectTab('Settings');
	await press('Tags');
	await press('Delete job');
	await press('Delete');
	await selectTab('Library');

	expect(screen.getByText('Promotion')).toBeOnTheScreen();
	expect(screen.getByText('Interview')).toBeOnTheScreen();
});
