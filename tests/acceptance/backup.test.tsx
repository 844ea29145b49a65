import { join } from 'node:path';

import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { buildScript, readLibrary } from '../support/transfer';
import { press, selectTab } from '../support/user-actions';

const BACKUP_PATH = join(__dirname, '../fixtures/backup-v1.foretold');

function renderSettings(scripts = []) {
	return renderLibrary(scripts, { initialUrl: '/settings' });
}

async function restoreFile(device, uri) {
	device.files.setPickedUri(uri);
	await press('Restore a backup');
}

test('Settings says that scripts live only on this device and have no backup yet', async () => {
	await renderSettings();

	expect(screen.getByText(/Your scripts live only on this device/)).toBeOnTheScreen();
	expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('without Pro, Back up shares a .foretold file and shows when it was made', async () => {
	const device = await renderSettings([buildScript()]);

	await press('Back up');

	expect(device.files.sharedFiles).toMatchObject([
		{ name: expect.stringMatching(/\.foretold$/) },
	]);
	expect(await screen.findByText('Last file made: Today')).toBeOnTheScreen();
});

test('a backup that never reached the share sheet is not recorded', async () => {
	const device = await renderSettings([buildScript()]);
	device.files.setFault('share-error');

	await press('Back up');
	await press('Cancel');

	expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a restore reports how many scripts were added', async () => {
	await restoreFile(await renderSettings(), BACKUP_PATH);

	expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
	expect(screen.getByText('3 scripts')).toBeOnTheScreen();
});

test('restored scripts appear in the library', async () => {
	const device = await renderLibrary([]);
	await selectTab('Settings');

	await restoreFile(device, BACKUP_PATH);
	await press('Done');
	await selectTab('Library');

	expect(await screen.findByText('海边的家')).toBeOnTheScreen();
});

test('restoring a backup of this library finds it up to date', async () => {
	const device = await renderSettings([buildScript()]);
	await press('Back up');

	await restoreFile(device, device.files.sharedFiles[0].uri);

	expect(screen.getByRole('heading', { name: 'Already up to date' })).toBeOnTheScreen();
});

test('a script that differs from its backup is reported as kept in both versions', async () => {
	const [{ id }] = jest.requireActual('../fixtures/backup-v1.json').scripts;

	await restoreFile(await renderSettings([buildScript({ id, body: 'Rewritten' })]), BACKUP_PATH);

	expect(screen.getByText('Kept in both versions')).toBeOnTheScreen();
});

test('a foreign file is named as such and adds nothing', async () => {
	const device = await renderSettings();

	await restoreFile(device, __filename);

	expect(screen.getByRole('heading', { name: 'Not a Foretold backup' })).toBeOnTheScreen();
	expect(await readLibrary(device.database)).toEqual({ scripts: [], tags: [] });
});

test('after a bad file, another can be chosen', async () => {
	const device = await renderSettings();
	await restoreFile(device, __filename);

	device.files.setPickedUri(BACKUP_PATH);
	await press('Choose another file');

	expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
});

test('cancelling the picker returns to Settings', async () => {
	await renderSettings();

	await press('Restore a backup');

	expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

test('a cancelled restore says that it can be run again', async () => {
	const device = await renderSettings();
	device.files.setDelayMs(1000);
	await restoreFile(device, BACKUP_PATH);

	await press('Cancel');
	await advanceTime(2500);

	expect(screen.getByText('Restore stopped. Run it again to add the rest.')).toBeOnTheScreen();
});
