import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { Uniwind } from 'uniwind';

import { FEEDBACK_ADDRESS } from '@/constants/publisher';

import { renderApp, restartApp } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { press, selectTab } from '../support/user-actions';

jest.mock('expo-clipboard');
jest.mock('expo-constants', () => ({
	__esModule: true,
	...jest.requireActual('expo-constants'),
	default: { expoConfig: { version: '1.2.3' } },
}));

function renderSettings(options = {}) {
	return renderApp({ initialUrl: '/settings', ...options });
}

async function chooseSetting(setting, choice) {
	await press(setting);
	await press(choice, 'radio');
}

describe('check 12: after choosing Chinese', () => {
	let device;

	beforeEach(async () => {
		device = await renderLibrary([{ title: 'Promotion' }], { initialUrl: '/settings' });
		await chooseSetting('Language', '中文');
	});

	test('the interface is in Chinese', () => {
		expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
	});

	test('the prompts are in Chinese', async () => {
		await selectTab('灵感');
		await press('财富');

		expect(screen.getByText('今早点开账户余额，我忍不住笑了，因为')).toBeOnTheScreen();
	});

	test('scripts are unchanged', async () => {
		await selectTab('日记本');

		expect(screen.getByText('Promotion')).toBeOnTheScreen();
	});

	test('the choice survives a restart', async () => {
		await restartApp(device);

		expect(screen.getByRole('heading', { name: '日记本' })).toBeOnTheScreen();
	});
});

test('English overrides a Chinese system language', async () => {
	await renderSettings({ systemLanguage: 'zh' });

	await chooseSetting('语言', 'English');

	expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an appearance applies at once', async () => {
	await renderSettings();
	const setTheme = jest.spyOn(Uniwind, 'setTheme');

	await chooseSetting('Appearance', 'Dark');

	expect(setTheme).toHaveBeenLastCalledWith('dark');
});

test('an appearance survives a restart', async () => {
	const device = await renderSettings();
	await chooseSetting('Appearance', 'Dark');

	await restartApp(device, { initialUrl: '/settings' });
	await press('Appearance');

	expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a setting that cannot be saved is reported and not applied', async () => {
	const device = await renderSettings();
	device.storage.setDiskFull(true);

	await chooseSetting('Language', '中文');

	expect(screen.getByText('Couldn’t save — free some space')).toBeOnTheScreen();
	expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('feedback opens the mail app with a subject', async () => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	await renderSettings();

	await press('Send feedback');

	expect(openUrl).toHaveBeenLastCalledWith(
		`mailto:${FEEDBACK_ADDRESS}?subject=Foretold%20feedback%20(1.2.3)`,
	);
});

test('without a mail app, the address can be copied', async () => {
	jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
	jest.mocked(setStringAsync).mockResolvedValue(true);
	await renderSettings();

	await press('Send feedback');
	await press('Copy address');

	expect(setStringAsync).toHaveBeenCalledWith(FEEDBACK_ADDRESS);
	expect(screen.getByText('Address copied')).toBeOnTheScreen();
});

test.each([
	['en', 'Terms', 'Foretold collects no data.'],
	['zh', '使用条款', '已然不收集任何数据。'],
])('the terms in %s say that no data is collected', async (systemLanguage, rowLabel, expected) => {
	await renderSettings({ systemLanguage });

	await press(rowLabel);

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the version is shown', async () => {
	await renderSettings();

	expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});
