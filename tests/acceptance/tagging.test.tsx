import { screen } from 'expo-router/testing-library';

import { listTags } from '@/services/tag-service';

import { advanceTime, renderApp } from '../support/render-app';
import { getRowHeadings, readScripts, renderLibrary } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

const TAG_FIELD = 'Find or add a tag';

async function openTagSheet() {
	const device = await renderLibrary([
		{ title: 'Lease' },
		{ title: 'Trip', tagNames: ['Été', 'party'] },
	]);
	await press('Lease');
	await press('Tags');
	return device;
}

async function readTagNames(device, title) {
	const script = (await readScripts(device)).find((candidate) => candidate.title === title);
	return script.tags.map(({ name }) => name);
}

test('a new tag becomes a library filter', async () => {
	await openTagSheet();
	await enterText(TAG_FIELD, 'home');
	await press('Add “home”');
	await press('Done');
	await press('Back');
	await press('home', 'checkbox');
	expect(getRowHeadings()).toEqual(['Lease']);
});

test('an existing tag can be picked', async () => {
	const device = await openTagSheet();
	await press('party', 'checkbox');
	expect(await readTagNames(device, 'Lease')).toEqual(['party']);
});

test('a picked tag can be removed', async () => {
	const device = await openTagSheet();
	await press('party', 'checkbox');
	await press('party', 'checkbox');
	expect(await readTagNames(device, 'Lease')).toEqual([]);
});

test('Done adds a typed name', async () => {
	const device = await openTagSheet();
	await enterText(TAG_FIELD, 'art');
	await press('Done');
	expect(await readTagNames(device, 'Lease')).toEqual(['art']);
});

test('Done does not add text that was used to find a tag', async () => {
	const device = await openTagSheet();
	await enterText(TAG_FIELD, 'art');
	await press('party', 'checkbox');
	await press('Done');
	expect(await readTagNames(device, 'Lease')).toEqual(['party']);
});

test('a name in another case reuses the existing tag', async () => {
	const device = await openTagSheet();
	await enterText(TAG_FIELD, ' ÉTÉ ');
	await press('Done');
	expect(await listTags(device.database)).toMatchObject([
		{ name: 'Été', scriptCount: 2 },
		{ name: 'party' },
	]);
});

test('a name over 30 characters is refused beside the field', async () => {
	await openTagSheet();
	await enterText(TAG_FIELD, 'a'.repeat(31));
	await press('Done');
	expect(screen.getByRole('alert')).toHaveTextContent('A tag can have up to 30 characters.');
});

describe('a blank page that is tagged first', () => {
	async function tagBlankPage() {
		const device = await renderApp();
		await press('Blank page');
		await press('Tags');
		await enterText(TAG_FIELD, 'home');
		await press('Done');
		return device;
	}

	test('keeps the tag once it has text', async () => {
		const device = await tagBlankPage();
		await enterText('Title', 'Lease');
		await advanceTime(1000);
		expect(await readTagNames(device, 'Lease')).toEqual(['home']);
	});

	test('is discarded without text', async () => {
		const device = await tagBlankPage();
		await press('Back');
		expect(await readScripts(device)).toEqual([]);
	});
});
