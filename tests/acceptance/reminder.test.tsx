import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { setAppState } from '../support/device-events';
import { getMountedText } from '../support/input-text';
import { advanceTime, createTestDevice, renderApp, restartApp } from '../support/render-app';
import { readBodies } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

const DENIED_MESSAGE = 'Notifications are off for this app. Enable them in system settings';

function renderSettings() {
	return renderApp({ initialUrl: '/settings' });
}

function getReminderSwitch() {
	return screen.getByRole('switch', { name: 'Daily reminder' });
}

function toggleReminder() {
	return press('Daily reminder', 'switch');
}

function pickTime(hour, minute) {
	fireEvent(screen.getByLabelText('Reminder time'), 'change', new Date(2027, 2, 1, hour, minute));
}

function listSchedules({ notifier }) {
	return notifier.store.getState().schedules;
}

async function tapNotification({ notifier }) {
	act(() => notifier.tapNotification());
	await advanceTime(1000);
}

async function returnToForeground() {
	await setAppState('active');
	await advanceTime(1);
}

test('the reminder starts off, at 20:00', async () => {
	await renderSettings();

	expect(getReminderSwitch()).not.toBeChecked();
	expect(screen.getByRole('button', { name: 'Time' })).toHaveAccessibilityValue({
		text: '20:00',
	});
});

describe('with the permission denied', () => {
	let device;

	beforeEach(async () => {
		device = await renderSettings();
		device.notifier.store.setState({ isPermissionGranted: false });
		await toggleReminder();
	});

	test('check 7: the switch returns to off and the message is shown', () => {
		expect(getReminderSwitch()).not.toBeChecked();
		expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
	});

	test('the button opens the system settings', async () => {
		const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

		await press('Open system settings');

		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	test('the message stays on returning without the permission', async () => {
		await returnToForeground();

		expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
	});

	test('the message goes on returning with the permission', async () => {
		device.notifier.store.setState({ isPermissionGranted: true });

		await returnToForeground();

		expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
	});
});

test('check 8: the reminder is scheduled offline, and a tap opens a blank script', async () => {
	const device = await renderSettings();
	device.billing.store.setState({ outcome: 'offline' });
	await toggleReminder();
	await press('Time');
	pickTime(9, 1);
	await advanceTime(1);
	expect(listSchedules(device)).toMatchObject([
		{ time: '09:01', text: 'Time to script your day' },
	]);

	await tapNotification(device);

	expect(getMountedText('Script')).toBe('');
});

test('three times in quick succession and a relaunch leave one reminder, at the last', async () => {
	const device = await renderSettings();
	await toggleReminder();
	await press('Time');

	pickTime(20, 0);
	pickTime(7, 0);
	pickTime(7, 30);
	await advanceTime(1);
	await restartApp(device);

	expect(listSchedules(device)).toMatchObject([{ time: '07:30' }]);
});

test('a revoked permission turns the switch off on foreground', async () => {
	const device = await renderSettings();
	await toggleReminder();
	device.notifier.store.setState({ isPermissionGranted: false });

	await returnToForeground();

	expect(getReminderSwitch()).not.toBeChecked();
	expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test('a language change reschedules the reminder in that language', async () => {
	const device = await renderSettings();
	await toggleReminder();

	await press('Language');
	await press('中文', 'radio');
	await advanceTime(1);

	expect(listSchedules(device)).toMatchObject([{ text: '该写下你的这一天了' }]);
});

test('a scheduling failure is shown and leaves the switch off', async () => {
	const device = await renderSettings();
	device.notifier.store.setState({ isSchedulingBroken: true });

	await toggleReminder();

	expect(screen.getByText('Couldn’t set the reminder. Try again.')).toBeOnTheScreen();
	expect(getReminderSwitch()).not.toBeChecked();
});

test('a full disk is shown and schedules nothing', async () => {
	const device = await renderSettings();
	device.storage.setDiskFull(true);

	await toggleReminder();

	expect(screen.getByText('Couldn’t save — free some space')).toBeOnTheScreen();
	expect(listSchedules(device)).toEqual([]);
});

describe('a tap with the app closed', () => {
	let device;

	beforeEach(async () => {
		device = await createTestDevice();
		device.notifier.tapNotification();
		await renderApp({ device });
	});

	test('opens one blank editor over the library', async () => {
		expect(getMountedText('Script')).toBe('');

		await press('Back');

		expect(screen).toHavePathname('/');
	});

	test('does not affect the next launch', async () => {
		await restartApp(device);

		expect(screen).toHavePathname('/');
	});
});

test('a tap over an open editor saves its text and opens a blank script', async () => {
	const device = await renderApp();
	await press('Blank page');
	await enterText('Script', 'I got the keys');

	await tapNotification(device);

	expect(await readBodies(device)).toEqual(['I got the keys']);
	expect(getMountedText('Script')).toBe('');
});

test('a tap closes a sheet that was left open', async () => {
	const device = await renderSettings();
	await press('Appearance');

	await tapNotification(device);

	expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
	expect(screen.getByLabelText('Script')).toBeOnTheScreen();
});
