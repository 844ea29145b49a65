import { screen } from 'expo-router/testing-library';

import * as libraryService from '@/services/library-service';

import { createTestDevice, renderApp } from '../support/render-app';
import { getRowHeadings, renderLibrary } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

test('first launch shows an empty library', async () => {
	await renderApp();
	expect(screen.getByText('0 scripts · 0 realized')).toBeOnTheScreen();
	expect(screen.getByRole('heading', { name: 'Write your first script' })).toBeOnTheScreen();
});

test('"From a prompt" goes to the Prompts tab', async () => {
	await renderApp();
	await press('From a prompt');
	expect(screen).toHavePathname('/prompts');
});

test('a database that does not open can be retried', async () => {
	const device = await createTestDevice();
	const openConnection = jest
		.fn(device.storage.openConnection)
		.mockRejectedValueOnce(new Error('unable to open database file'));
	await renderApp({ device, overrides: { openConnection } });
	expect(screen.getByRole('heading', { name: 'Your journal didn’t open' })).toBeOnTheScreen();
	await press('Retry');
	expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
	const device = await createTestDevice();
	await device.connection.execute('pragma user_version = 999');
	await renderApp({ device });
	expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('an error in a screen loses no typed text', async () => {
	const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
	await renderLibrary([{ title: 'Lease' }]);
	await press('Lease');
	jest.spyOn(libraryService, 'getLibraryStats').mockRejectedValueOnce(new Error('I/O error'));
	await enterText('Title', 'Lease signed');
	await press('Back');
	await press('Retry');
	await screen.findByRole('heading', { name: 'Library' });
	expect(getRowHeadings()).toEqual(['Lease signed']);
	consoleSpy.mockRestore();
});
