import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { pressAndroidBack } from '../support/device-events';
import { advanceTime } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { press } from '../support/user-actions';

async function openTagSheet() {
	await renderLibrary([{ title: 'Lease' }]);
	await press('Lease');
	await press('Tags');
}

test('a sheet hides the screen behind it from a screen reader', async () => {
	await openTagSheet();
	expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('Android Back or the VoiceOver escape closes the sheet, not the screen', async () => {
	await openTagSheet();
	if (Platform.OS === 'android') await pressAndroidBack();
	else fireEvent(screen.getByRole('heading', { name: 'Tags' }), 'accessibilityEscape');
	await advanceTime(500);
	expect(screen.queryByRole('heading', { name: 'Tags' })).toBeNull();
	expect(screen).toHavePathname('/editor');
});

test('the second half of a double tap does not close the sheet', async () => {
	await openTagSheet();
	await press('Close');
	expect(screen.getByRole('heading', { name: 'Tags' })).toBeOnTheScreen();
});
