import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '../support/render-app';
import { getRowHeadings, readBodies, readScripts, renderLibrary } from '../support/script-fixtures';
import { enterText, longPress, press } from '../support/user-actions';

const SCRIPTS = [
	{ title: 'First' },
	{
		title: 'Second',
		body: 'Text',
		realizedAt: '2026-11-01',
		realizedNote: 'Note',
		tagNames: ['work', 'money'],
	},
	{ title: 'Third' },
];

async function deleteRow(heading) {
	await longPress(heading);
	await press('Delete');
	await press('Delete');
}

test('a confirmed deletion removes the row', async () => {
	await renderLibrary(SCRIPTS);
	await deleteRow('Second');
	expect(getRowHeadings()).toEqual(['First', 'Third']);
	expect(screen.getByText('2 scripts · 0 realized')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
	const device = await renderLibrary(SCRIPTS);
	await longPress('Second');
	await press('Delete');
	await press('Cancel');
	expect(await readScripts(device)).toHaveLength(3);
});

test('Undo at 4 s restores every field, both tags and the list position', async () => {
	const device = await renderLibrary(SCRIPTS);
	const scriptsBefore = await readScripts(device);
	await deleteRow('Second');
	await advanceTime(4000);
	await press('Undo');
	expect(await readScripts(device)).toEqual(scriptsBefore);
	expect(getRowHeadings()).toEqual(['First', 'Second', 'Third']);
});

test('Undo is gone after 5 s', async () => {
	await renderLibrary(SCRIPTS);
	await deleteRow('Second');
	await advanceTime(5000);
	expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('two quick deletions can both be undone', async () => {
	await renderLibrary(SCRIPTS);
	await deleteRow('First');
	await deleteRow('Third');
	fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
	await press('Undo');
	expect(getRowHeadings()).toEqual(['First', 'Second', 'Third']);
});

test('an Undo that fails stays on offer', async () => {
	const device = await renderLibrary(SCRIPTS);
	await deleteRow('Second');
	device.storage.setDiskFull(true);
	await press('Undo');
	await advanceTime(60_000);
	device.storage.setDiskFull(false);
	await press('Undo');
	expect(await readScripts(device)).toHaveLength(3);
});

describe('deleting from the editor', () => {
	async function deleteAfterTyping() {
		const device = await renderLibrary([{ title: 'Lease' }]);
		await press('Lease');
		await enterText('Script', 'Last words');
		await press('Share and more');
		await press('Delete');
		await press('Delete');
		return device;
	}

	test('returns to the library, and no autosave brings the script back', async () => {
		const device = await deleteAfterTyping();
		await advanceTime(5000);
		expect(screen).toHavePathname('/');
		expect(await readScripts(device)).toEqual([]);
	});

	test('can be undone with the latest keystroke', async () => {
		const device = await deleteAfterTyping();
		await press('Undo');
		expect(await readBodies(device)).toEqual(['Last words']);
	});
});
