import { screen } from 'expo-router/testing-library';

import { formatCalendarDate } from '@/utils/calendar-date';

import { advanceTime } from '../support/render-app';
import { readSharedFiles, renderLibrary } from '../support/script-fixtures';
import { buildScript } from '../support/transfer';
import { enterText, longPress, press } from '../support/user-actions';

function renderPromotion(options) {
	return renderLibrary([buildScript({ tagNames: ['work'] })], options);
}

async function exportFromLibrary(action) {
	await longPress(/Promotion/);
	await press(action);
}

async function exportFromEditor(action) {
	await press('Share and more');
	await press(action);
}

test('check 9: Export text shares the title, body and tags under today’s name', async () => {
	const device = await renderPromotion();

	await exportFromLibrary('Export text');

	expect(readSharedFiles(device)).toEqual([
		{
			name: `Promotion-${formatCalendarDate(new Date())}.txt`,
			text: expect.stringContaining(
				'Promotion\n\nThey called me in after lunch.\n\nTags: work\n',
			),
		},
	]);
});

test('the file is in the language of the interface', async () => {
	const device = await renderPromotion({ systemLanguage: 'zh' });

	await exportFromLibrary('导出文本');

	expect(readSharedFiles(device)[0].text).toContain('标签：work');
});

test('an export from the editor includes the latest keystroke', async () => {
	const device = await renderPromotion();
	await press(/Promotion/);

	await enterText('Script', 'I said yes');
	await exportFromEditor('Export text');

	expect(readSharedFiles(device)[0].text).toContain('I said yes');
});

test('an edit that could not be saved is exported with the stored tags', async () => {
	const device = await renderPromotion();
	await press(/Promotion/);
	device.storage.setDiskFull(true);

	await enterText('Script', 'I said yes');
	await exportFromEditor('Export text');

	expect(readSharedFiles(device)[0].text).toContain('I said yes\n\nTags: work');
});

test('a new script that could never be saved is exported', async () => {
	const device = await renderLibrary([]);
	await press('Blank page');
	device.storage.setDiskFull(true);

	await enterText('Script', 'I got the keys');
	await exportFromEditor('Export text');

	expect(readSharedFiles(device)[0].text).toContain('Untitled\n\nI got the keys');
});

test('a full disk is named, and Retry exports once there is space', async () => {
	const device = await renderPromotion();
	device.files.setFault('disk-full');
	await exportFromLibrary('Export text');
	expect(screen.getByText('Couldn’t export — free some space')).toBeOnTheScreen();

	device.files.setFault('none');
	await press('Retry');

	expect(device.files.sharedFiles).toHaveLength(1);
});

test('without Pro, Export PDF opens the Pro screen', async () => {
	const device = await renderPromotion();

	await exportFromLibrary('Export PDF');

	expect(screen).toHavePathname('/pro');
	expect(device.files.sharedFiles).toEqual([]);
});

test('check 10: with Pro, Export PDF shares a PDF of the script', async () => {
	const device = await renderPromotion({ isPro: true });

	await exportFromLibrary('Export PDF');

	expect(readSharedFiles(device)).toEqual([
		{
			name: `Promotion-${formatCalendarDate(new Date())}.pdf`,
			text: expect.stringContaining('They called me in after lunch.'),
		},
	]);
});

describe('while the renderer does not answer', () => {
	let device;

	beforeEach(async () => {
		device = await renderPromotion({ isPro: true });
		device.files.setFault('print-timeout');
		await exportFromLibrary('Export PDF');
		await advanceTime(2000);
	});

	test('a toast says that the PDF is on its way', () => {
		expect(screen.getByText('Preparing your PDF…')).toBeOnTheScreen();
	});

	test('a second export is turned down with a message', async () => {
		await exportFromLibrary('Export text');

		expect(screen.getByText(/^Still working/)).toBeOnTheScreen();
		expect(device.files.sharedFiles).toEqual([]);
	});

	test('the timeout is reported', async () => {
		await advanceTime(27_000);

		expect(screen.getByText('The PDF took too long to make')).toBeOnTheScreen();
	});
});
