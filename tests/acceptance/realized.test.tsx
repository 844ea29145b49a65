import { fireEvent, screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timing';
import { formatCalendarDate } from '@/utils/calendar-date';

import { advanceTime } from '../support/render-app';
import { getRowHeadings, readScripts, renderLibrary } from '../support/script-fixtures';
import { enterText, longPress, press } from '../support/user-actions';

const NOTE_FIELD = 'How did it happen? (optional)';
const REALIZED_SCRIPT = {
	title: 'Promotion',
	createdAt: new Date(2025, 9, 7, 12).toISOString(),
	realizedAt: '2026-01-09',
	realizedNote: 'Almost word for word.',
};

async function openRealizedSheet() {
	const device = await renderLibrary([{ title: 'Lease' }]);
	await longPress('Lease');
	await press('Mark realized');
	return device;
}

test('check 6: marking shows the badge, filter and count, and unmarking restores 0', async () => {
	await openRealizedSheet();
	await press('Mark realized');
	expect(screen.getByRole('button', { name: 'Lease' })).toHaveTextContent(/Realized/);
	expect(screen.getByText('1 script · 1 realized')).toBeOnTheScreen();
	await press('Realized', 'radio');
	expect(getRowHeadings()).toEqual(['Lease']);

	await longPress('Lease');
	await press('Mark unrealized');
	await press('Mark unrealized');
	expect(screen.getByText('1 script · 0 realized')).toBeOnTheScreen();
	expect(getRowHeadings()).toEqual([]);
});

test('the date defaults to today', async () => {
	const device = await openRealizedSheet();
	await press('Mark realized');
	expect(await readScripts(device)).toMatchObject([
		{ realizedAt: formatCalendarDate(new Date()) },
	]);
});

test('the picked date and the note are stored', async () => {
	const device = await openRealizedSheet();
	await press('Realized on');
	fireEvent(
		screen.getByRole('spinbutton', { name: 'Realized on' }),
		'change',
		new Date(2026, 2, 1, 7, 30),
	);
	await enterText(NOTE_FIELD, 'By post');
	await press('Mark realized');
	expect(await readScripts(device)).toMatchObject([
		{ realizedAt: '2026-03-01', realizedNote: 'By post' },
	]);
});

test('the picker offers no future date', async () => {
	await openRealizedSheet();
	await press('Realized on');
	const { maximumDate } = screen.getByRole('spinbutton', { name: 'Realized on' }).props;
	expect(formatCalendarDate(maximumDate)).toBe(formatCalendarDate(new Date()));
});

test('a note over 200 characters cannot be submitted', async () => {
	await openRealizedSheet();
	await enterText(NOTE_FIELD, 'a'.repeat(201));
	expect(screen.getByRole('button', { name: 'Mark realized' })).toBeDisabled();
});

test('a note is still there after the sheet was dismissed', async () => {
	await openRealizedSheet();
	await enterText(NOTE_FIELD, 'By post');
	await advanceTime(DOUBLE_TAP_INTERVAL_MS);
	await press('Close');
	await longPress('Lease');
	await press('Mark realized');
	expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('By post');
});

test('a full disk leaves the sheet open with a message', async () => {
	const device = await openRealizedSheet();
	device.storage.setDiskFull(true);
	await press('Mark realized');
	expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save — free some space');
	expect(screen.getByLabelText(NOTE_FIELD)).toBeOnTheScreen();
});

test('the editor shows how many days later it came true, and the note', async () => {
	await renderLibrary([REALIZED_SCRIPT]);
	await press('Promotion');
	expect(screen.getByText('Realized 9 January 2026 · 94 days later')).toBeOnTheScreen();
	expect(screen.getByText('Almost word for word.')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps a script realized', async () => {
	const device = await renderLibrary([REALIZED_SCRIPT]);
	await press('Promotion');
	await press('Mark unrealized');
	await press('Cancel');
	expect(await readScripts(device)).toMatchObject([{ isRealized: true }]);
});

test('editing keeps a script realized', async () => {
	const device = await renderLibrary([REALIZED_SCRIPT]);
	await press('Promotion');
	await enterText('Script', 'More');
	await advanceTime(1000);
	expect(await readScripts(device)).toMatchObject([{ body: 'More', realizedAt: '2026-01-09' }]);
});

test('the Open filter leaves out realized scripts', async () => {
	await renderLibrary([REALIZED_SCRIPT, { title: 'Lease' }]);
	await press('Open', 'radio');
	expect(getRowHeadings()).toEqual(['Lease']);
});

test('marking is an accessibility action of the row', async () => {
	await renderLibrary([{ title: 'Lease' }]);
	fireEvent(screen.getByRole('button', { name: 'Lease' }), 'accessibilityAction', {
		nativeEvent: { actionName: 'markRealized' },
	});
	expect(await screen.findByRole('heading', { name: 'It came true' })).toBeOnTheScreen();
});
