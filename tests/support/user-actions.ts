import { fireEvent, screen } from 'expo-router/testing-library';

import { SHEET_CLOSE_DURATION_MS } from '@/constants/timing';

import { advanceTime } from './render-app';

/** Presses a control, then waits long enough for a sheet to close and its action to run. */
export async function press(name, role = 'button') {
	fireEvent.press(await screen.findByRole(role, { name }));
	await advanceTime(SHEET_CLOSE_DURATION_MS);
	await advanceTime(1);
}

export async function longPress(name) {
	fireEvent(await screen.findByRole('button', { name }), 'longPress');
	await advanceTime(1);
}

/** Reports `text` as the whole content of the input named `label`. No time passes. */
export async function enterText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Tabs are buttons on iOS and tabs on Android. */
export async function selectTab(name) {
	await press(name, /^(tab|button)$/);
}
