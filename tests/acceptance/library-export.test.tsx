import { existsSync } from 'node:fs';

import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_PDF_SCRIPT_COUNT } from '@/constants/pdf-limits';

import { advanceTime, restartApp } from '../support/render-app';
import { readSharedFiles, renderLibrary } from '../support/script-fixtures';
import { buildNumberedScripts } from '../support/transfer';
import { press } from '../support/user-actions';

function renderSettings(scriptCount, isPro = true) {
	return renderLibrary(buildNumberedScripts(scriptCount), { isPro, initialUrl: '/settings' });
}

test('without Pro, Export library opens the Pro screen', async () => {
	await renderSettings(2, false);

	await press('Export library');

	expect(screen).toHavePathname('/pro');
});

test.each([
	['Plain text', /^Foretold library-.*\.txt$/],
	['PDF', /^Foretold library-.*\.pdf$/],
])(
	'check 10: with Pro, %s shares one file with every script in order',
	async (format, expectedName) => {
		const device = await renderSettings(2);

		await press('Export library');
		await press(format);

		expect(readSharedFiles(device)).toEqual([
			{
				name: expect.stringMatching(expectedName),
				text: expect.stringMatching(/Script 1.*Script 2/s),
			},
		]);
	},
);

test('an empty library says that there is nothing to export', async () => {
	await renderSettings(0);

	await press('Export library');

	expect(screen.getByRole('heading', { name: 'No scripts yet' })).toBeOnTheScreen();
});

test('a double tap opens one sheet', async () => {
	await renderSettings(1);
	const row = screen.getByRole('button', { name: 'Export library' });

	fireEvent.press(row);
	fireEvent.press(row);
	await advanceTime(1);

	expect(screen.getAllByText('Plain text', { includeHiddenElements: true })).toHaveLength(1);
});

describe('a slow export', () => {
	let device;

	beforeEach(async () => {
		device = await renderSettings(250);
		device.files.setDelayMs(1000);
		await press('Export library');
		await press('Plain text');
		await advanceTime(1500);
	});

	test('shows how many scripts are done', () => {
		expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
		expect(screen.getByText('100 of 250 scripts')).toBeOnTheScreen();
	});

	test('closes its sheet and shares the file', async () => {
		await advanceTime(2000);

		expect(screen.queryByRole('progressbar', { name: 'Exporting' })).toBeNull();
		expect(device.files.sharedFiles).toHaveLength(1);
	});

	test('shares nothing after Cancel', async () => {
		await press('Cancel');
		await advanceTime(5000);

		expect(screen.queryByRole('progressbar', { name: 'Exporting' })).toBeNull();
		expect(device.files.sharedFiles).toEqual([]);
	});
});

test('a full disk is named, and Retry exports once there is space', async () => {
	const device = await renderSettings(1);
	device.files.setFault('disk-full');
	await press('Export library');
	await press('Plain text');
	expect(screen.getByRole('heading', { name: 'Not enough space' })).toBeOnTheScreen();

	device.files.setFault('none');
	await press('Retry');

	expect(device.files.sharedFiles).toHaveLength(1);
});

test('a print timeout is named and offers text', async () => {
	const device = await renderSettings(1);
	device.files.setFault('print-timeout');

	await press('Export library');
	await press('PDF');
	await advanceTime(30_000);

	expect(screen.getByRole('heading', { name: 'The PDF took too long' })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Export as text' })).toBeOnTheScreen();
});

test('past the PDF limit, the library exports as text instead', async () => {
	const device = await renderSettings(MAX_PDF_SCRIPT_COUNT + 1);
	await press('Export library');
	await press('PDF');
	expect(screen.getByText(/A PDF holds up to 3,000 scripts/)).toBeOnTheScreen();

	await press('Export as text');

	expect(device.files.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.txt$/) }]);
}, 120_000);

test('an export file stays until the next launch', async () => {
	const device = await renderSettings(1);
	await press('Export library');
	await press('Plain text');
	const [{ uri }] = device.files.sharedFiles;
	expect(existsSync(uri)).toBe(true);

	await restartApp(device);

	expect(existsSync(uri)).toBe(false);
});
