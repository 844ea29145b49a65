import { screen } from 'expo-router/testing-library';

import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '../support/device-events';
import { getMountedText } from '../support/input-text';
import { advanceTime, renderApp } from '../support/render-app';
import { getRowHeadings, readBodies, renderLibrary } from '../support/script-fixtures';
import { enterText, longPress, press } from '../support/user-actions';

const SCRIPTS = [
	{ title: 'A', body: 'First' },
	{ title: 'B', body: 'Second' },
];

async function editScriptInPane() {
	const device = await renderLibrary(SCRIPTS, { width: TABLET_WIDTH });
	await press('A');
	await enterText('Script', 'Edited');
	return device;
}

test('without a selection the second pane says what to do', async () => {
	await renderLibrary(SCRIPTS, { width: TABLET_WIDTH });
	expect(screen.getByText('Choose a script to read, or begin a new one.')).toBeOnTheScreen();
});

test('a script opens beside the list', async () => {
	await renderLibrary(SCRIPTS, { width: TABLET_WIDTH });
	await press('B');
	expect(getMountedText('Script')).toBe('Second');
	expect(screen.getByRole('button', { name: 'B', selected: true })).toBeOnTheScreen();
});

test('selecting B 300 ms after editing A saves A and leaves B unchanged', async () => {
	const device = await editScriptInPane();
	await advanceTime(300);
	await press('B');
	expect(await readBodies(device)).toEqual(['Second', 'Edited']);
});

test('rotating from one pane to two keeps the text in one script', async () => {
	const device = await renderApp();
	await press('Blank page');
	await enterText('Script', '海边的家');
	setWindowWidth(TABLET_WIDTH);
	await press('Show library');
	expect(getMountedText('Script')).toBe('海边的家');
	expect(getRowHeadings()).toEqual(['海边的家']);
	expect(await readBodies(device)).toEqual(['海边的家']);
});

test('narrowing to one pane continues the script in full screen', async () => {
	const device = await editScriptInPane();
	setWindowWidth(PHONE_WIDTH);
	await advanceTime(1);
	expect(screen).toHavePathname('/editor');
	expect(getMountedText('Script')).toBe('Edited');
	expect(await readBodies(device)).toContain('Edited');
});

test('text typed in full screen is in the pane afterwards', async () => {
	await editScriptInPane();
	await press('Full screen');
	await enterText('Script', 'Edited twice');
	await press('Show library');
	expect(getMountedText('Script')).toBe('Edited twice');
});

test('deleting the selected script empties the pane', async () => {
	await editScriptInPane();
	await longPress('A');
	await press('Delete');
	await press('Delete');
	expect(screen.queryByLabelText('Script')).toBeNull();
});
