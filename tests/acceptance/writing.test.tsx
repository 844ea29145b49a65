import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { MAX_BODY_LENGTH } from '@/constants/limits';

import { getMountedText } from '../support/input-text';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { getRowHeadings, readBodies, readScripts, renderLibrary } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

const LEASE = { title: 'Lease', body: 'I signed it' };

async function openBlankPage() {
	const device = await renderApp();
	await press('Blank page');
	return device;
}

test('check 1: a new blank script appears in the library', async () => {
	await renderApp();
	await press('New script');
	await press('Blank page');
	await enterText('Script', 'I signed the lease');
	await press('Back');
	expect(getRowHeadings()).toEqual(['I signed the lease']);
	expect(screen.getByText('1 script · 0 realized')).toBeOnTheScreen();
});

test('check 2: an empty draft is discarded', async () => {
	const device = await openBlankPage();
	await press('Back');
	expect(await readScripts(device)).toEqual([]);
	expect(screen.getByText('Write your first script')).toBeOnTheScreen();
});

test.each([
	['I felt calm and ready', '5 words'],
	['我拿到了offer，很开心！', '8 words'],
	['I didn’t second-guess it — $5,000 🎉', '5 words'],
	['Yes', '1 word'],
])('check 3: typing %s shows %s at once', async (body, expectedLabel) => {
	await openBlankPage();
	await enterText('Script', body);
	expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a script is still there after a restart', async () => {
	const device = await openBlankPage();
	await enterText('Title', 'Lease');
	await enterText('Script', 'I signed it');
	await advanceTime(1000);
	await restartApp(device);
	await press('Lease');
	expect(getMountedText('Script')).toBe('I signed it');
});

test('a draft of whitespace is discarded', async () => {
	const device = await openBlankPage();
	await enterText('Script', ' \n\u3000');
	await press('Back');
	expect(await readScripts(device)).toEqual([]);
});

test('a new script that was autosaved and then emptied is discarded', async () => {
	const device = await openBlankPage();
	await enterText('Script', 'I changed my mind');
	await advanceTime(1000);
	await enterText('Script', '');
	await press('Back');
	expect(await readScripts(device)).toEqual([]);
});

test('an existing script that is emptied stays as Untitled', async () => {
	await renderLibrary([{ body: 'Once' }]);
	await press('Once');
	await enterText('Script', '');
	await press('Back');
	expect(getRowHeadings()).toEqual(['Untitled']);
});

test('a new script opens with the body focused', async () => {
	await openBlankPage();
	expect(screen.getByLabelText('Script')).toHaveProp('autoFocus', true);
});

test('an existing script opens with the keyboard down', async () => {
	await renderLibrary([LEASE]);
	await press('Lease');
	expect(screen.getByLabelText('Script')).toHaveProp('autoFocus', false);
});

test('reading a script leaves it unchanged', async () => {
	const device = await renderLibrary([LEASE]);
	const scriptsBefore = await readScripts(device);
	await press('Lease');
	await press('Back');
	expect(await readScripts(device)).toEqual(scriptsBefore);
});

test('editing a script moves it to the top', async () => {
	await renderLibrary([{ title: 'Newer' }, LEASE]);
	await press('Lease');
	await enterText('Script', 'I signed it twice');
	await press('Back');
	expect(getRowHeadings()).toEqual(['Lease', 'Newer']);
});

test('Revert changes restores the text from when the editor opened', async () => {
	const device = await renderLibrary([LEASE]);
	await press('Lease');
	await enterText('Script', 'Overwritten');
	await advanceTime(1000);
	await press('Share and more');
	await press('Revert changes');
	await press('Revert');
	expect(getMountedText('Script')).toBe('I signed it');
	expect(await readBodies(device)).toEqual(['I signed it']);
});

test('Revert changes can be undone, also after leaving the editor', async () => {
	const device = await renderLibrary([LEASE]);
	await press('Lease');
	await enterText('Script', 'A better version');
	await press('Share and more');
	await press('Revert changes');
	await press('Revert');
	await press('Back');
	await press('Undo');
	expect(await readBodies(device)).toEqual(['A better version']);
});

test('a page that opened blank cannot be reverted', async () => {
	await openBlankPage();
	await enterText('Script', 'All of it is new');
	await press('Share and more');
	expect(screen.getByRole('button', { name: 'Revert changes' })).toBeDisabled();
});

describe('the top bar', () => {
	test('hides while typing', async () => {
		await openBlankPage();
		await enterText('Script', 'I');
		expect(screen.getByRole('button', { name: 'Show toolbar' })).toBeOnTheScreen();
	});

	test('returns on a tap in its area', async () => {
		await openBlankPage();
		await enterText('Script', 'I');
		await press('Show toolbar');
		expect(screen.queryByRole('button', { name: 'Show toolbar' })).toBeNull();
	});

	test('returns on a scroll', async () => {
		await openBlankPage();
		await enterText('Script', 'I');
		fireEvent(screen.getByLabelText('Script'), 'scrollBeginDrag');
		expect(screen.queryByRole('button', { name: 'Show toolbar' })).toBeNull();
	});

	test('stays while a screen reader is on', async () => {
		await renderApp();
		jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
		await press('Blank page');
		await enterText('Script', 'I');
		expect(screen.queryByRole('button', { name: 'Show toolbar' })).toBeNull();
	});
});

describe('past a length limit', () => {
	const LONG_BODY = 'a'.repeat(MAX_BODY_LENGTH + 1);

	test('the limit is shown', async () => {
		await openBlankPage();
		await enterText('Script', LONG_BODY);
		expect(screen.getByRole('alert')).toHaveTextContent(
			'A script can have up to 200,000 characters',
		);
	});

	test('the whole text is still there after leaving the editor', async () => {
		await openBlankPage();
		await enterText('Script', LONG_BODY);
		await press('Back');
		await press('Open');
		expect(getMountedText('Script')).toHaveLength(LONG_BODY.length);
	});

	test('a long title can be moved into the script', async () => {
		const device = await openBlankPage();
		await enterText('Title', 'a'.repeat(201));
		await press('Move to script');
		expect(await readScripts(device)).toMatchObject([{ title: '', body: 'a'.repeat(201) }]);
	});

	test('a long title does not keep the body from being saved', async () => {
		const device = await renderLibrary([LEASE]);
		await press('Lease');
		await enterText('Title', 'a'.repeat(201));
		await enterText('Script', 'I moved in');
		await advanceTime(1000);
		expect(await readScripts(device)).toMatchObject([{ title: 'Lease', body: 'I moved in' }]);
	});
});
