import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

import { pressAndroidBack, setAppState } from '../support/device-events';
import { getMountedText } from '../support/input-text';
import { advanceTime, renderApp } from '../support/render-app';
import { getRowHeadings, readBodies, renderLibrary } from '../support/script-fixtures';
import { enterText, press, selectTab } from '../support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DISK_FULL_MESSAGE = 'Couldn’t save — free some space';

async function typeOnBlankPage(body) {
	const device = await renderApp();
	await press('Blank page');
	await enterText('Script', body);
	return device;
}

test('text is saved 1 s after the last keystroke', async () => {
	const device = await typeOnBlankPage('I got the keys');
	await advanceTime(999);
	expect(await readBodies(device)).toEqual([]);
	await advanceTime(1);
	expect(await readBodies(device)).toEqual(['I got the keys']);
});

test.each(['background', 'inactive'])('text is saved when the app becomes %s', async (status) => {
	const device = await typeOnBlankPage('I got the keys');
	await advanceTime(200);
	await setAppState(status);
	expect(await readBodies(device)).toEqual(['I got the keys']);
});

test('the system back gesture saves the whole text', async () => {
	const device = await typeOnBlankPage('I moved in');
	await advanceTime(50);
	// An iOS swipe ends in the same pop action.
	if (Platform.OS === 'android') await pressAndroidBack();
	else act(() => router.back());
	await advanceTime(1);
	expect(await readBodies(device)).toEqual(['I moved in']);
});

test('20 s of continuous typing is saved at least every 5 s', async () => {
	const device = await typeOnBlankPage('a');
	const KEYSTROKES_IN_FIVE_SECONDS = 10;
	for (let length = 2; length <= 41; length += 1) {
		await advanceTime(500);
		await enterText('Script', 'a'.repeat(length));
		const [storedBody = ''] = await readBodies(device);
		expect(length - storedBody.length).toBeLessThanOrEqual(KEYSTROKES_IN_FIVE_SECONDS);
	}
});

test('an autosave does not write to the input, so the cursor and composition stay', async () => {
	await renderLibrary([{ title: 'Lease', body: 'I signed the lease' }]);
	await press('Lease');
	const input = screen.getByLabelText('Script');
	await enterText('Script', 'I signed the new lease');
	await advanceTime(2000);
	expect(screen.getByLabelText('Script')).toBe(input);
	expect(getMountedText('Script')).toBe('I signed the lease');
	expect(input.props.value).toBeUndefined();
});

test('a change of text size, which resets a native input, keeps the typed text', async () => {
	await typeOnBlankPage('I got the keys');
	act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
	expect(getMountedText('Script')).toBe('I got the keys');
});

describe('on a full disk', () => {
	async function failToSave() {
		const device = await typeOnBlankPage('I got the keys');
		device.storage.setDiskFull(true);
		await advanceTime(1000);
		return device;
	}

	test('the editor says so', async () => {
		await failToSave();
		expect(screen.getByRole('alert')).toHaveTextContent(DISK_FULL_MESSAGE);
		expect(screen.getByText('4 words · Not saved')).toBeOnTheScreen();
	});

	test('a screen reader announces the failure', async () => {
		jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
		await failToSave();
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(DISK_FULL_MESSAGE);
	});

	test('Copy text puts the text on the clipboard', async () => {
		await failToSave();
		await press('Copy text');
		expect(setStringAsync).toHaveBeenCalledWith('I got the keys');
	});

	test('Retry saves the text after the editor has closed', async () => {
		const device = await failToSave();
		await press('Back');
		device.storage.setDiskFull(false);
		await press('Retry');
		expect(getRowHeadings()).toEqual(['I got the keys']);
		expect(screen.queryByRole('alert')).toBeNull();
	});

	test('every tab says so after the editor has closed', async () => {
		await failToSave();
		await press('Back');
		await selectTab('Prompts');
		expect(screen.getByRole('alert')).toHaveTextContent(DISK_FULL_MESSAGE);
	});

	test('Back up asks before it leaves the unsaved text out', async () => {
		await failToSave();
		await press('Back');
		await selectTab('Settings');
		await press('Back up');
		expect(screen.getByRole('heading', { name: 'Some text isn’t saved' })).toBeOnTheScreen();
	});

	test('the next edit retries the save', async () => {
		const device = await failToSave();
		device.storage.setDiskFull(false);
		await enterText('Script', 'I got the keys today');
		await advanceTime(1000);
		expect(await readBodies(device)).toEqual(['I got the keys today']);
	});

	test('returning to the foreground retries the save', async () => {
		const device = await failToSave();
		await press('Back');
		device.storage.setDiskFull(false);
		await setAppState('active');
		expect(await readBodies(device)).toEqual(['I got the keys']);
	});

	test('reopening a script shows its unsaved text', async () => {
		const device = await renderLibrary([{ title: 'Lease', body: 'Stored' }]);
		device.storage.setDiskFull(true);
		await press('Lease');
		await enterText('Script', 'Unsaved');
		await press('Back');
		await press('Lease');
		expect(getMountedText('Script')).toBe('Unsaved');
	});
});
