import * as fc from 'fast-check';

import { reconcileReminder, updateReminder } from '@/services/reminder-service';
import { getSettings } from '@/services/settings-service';

import { createFakeNotifier } from '../../dev/fakes/fake-notifier';
import { openTestDatabase } from '../support/test-database';

let database;
let notifier;

beforeEach(async () => {
	database = await openTestDatabase();
	notifier = createFakeNotifier();
});

afterEach(() => database.close());

function changeReminder(changes) {
	return updateReminder(database, notifier, 'en', changes);
}

function listScheduledTimes() {
	return notifier.store.getState().schedules.map(({ time }) => time);
}

test('turning the reminder on schedules it at 20:00', async () => {
	await changeReminder({ reminderEnabled: true });

	expect(notifier.store.getState().schedules).toEqual([
		{ id: 'reminder-1', time: '20:00', text: 'Time to script your day' },
	]);
});

test('turning the reminder off cancels it', async () => {
	await changeReminder({ reminderEnabled: true });

	await changeReminder({ reminderEnabled: false });

	expect(listScheduledTimes()).toEqual([]);
	expect((await getSettings(database)).reminderNotificationId).toBeNull();
});

test('a denied permission leaves the reminder off', async () => {
	notifier.store.setState({ isPermissionGranted: false });

	expect(await changeReminder({ reminderEnabled: true })).toMatchObject({ wasDenied: true });
	expect((await getSettings(database)).reminderEnabled).toBe(false);
});

test('a time set while the reminder is off schedules nothing', async () => {
	await changeReminder({ reminderTime: '07:00' });

	expect(listScheduledTimes()).toEqual([]);
});

test('three times in quick succession and a relaunch leave one reminder, at the last', async () => {
	await changeReminder({ reminderEnabled: true });

	await Promise.all(
		['20:00', '07:00', '07:30'].map((reminderTime) => changeReminder({ reminderTime })),
	);
	await reconcileReminder(database, notifier, 'en');

	expect(listScheduledTimes()).toEqual(['07:30']);
});

test('any concurrent sequence of changes leaves the schedule that the last ones describe', async () => {
	const changeArbitrary = fc.oneof(
		fc.record({ reminderEnabled: fc.boolean() }),
		fc.record({ reminderTime: fc.constantFrom('00:00', '07:30', '23:59') }),
	);

	await fc.assert(
		fc.asyncProperty(fc.array(changeArbitrary), async (sequence) => {
			const expected = Object.assign({}, await getSettings(database), ...sequence);

			await Promise.all(
				sequence.flatMap((changes) => [
					changeReminder(changes),
					reconcileReminder(database, notifier, 'en'),
				]),
			);

			expect(listScheduledTimes()).toEqual(
				expected.reminderEnabled ? [expected.reminderTime] : [],
			);
		}),
		{ numRuns: 30 },
	);
});

test('reconciling in Chinese changes the text', async () => {
	await changeReminder({ reminderEnabled: true });

	await reconcileReminder(database, notifier, 'zh');

	expect(notifier.store.getState().schedules).toMatchObject([{ text: '该写下你的这一天了' }]);
});

test('reconciling restores a schedule that the system dropped', async () => {
	await changeReminder({ reminderEnabled: true });
	notifier.store.setState({ schedules: [] });

	await reconcileReminder(database, notifier, 'en');

	expect(listScheduledTimes()).toEqual(['20:00']);
});

test('reconciling turns the reminder off after the permission is revoked', async () => {
	await changeReminder({ reminderEnabled: true });
	notifier.store.setState({ isPermissionGranted: false });

	await reconcileReminder(database, notifier, 'en');

	expect((await getSettings(database)).reminderEnabled).toBe(false);
	expect(listScheduledTimes()).toEqual([]);
});

test('reconciling never prompts', async () => {
	const requestPermission = jest.spyOn(notifier, 'requestPermission');

	await reconcileReminder(database, notifier, 'en');

	expect(requestPermission).not.toHaveBeenCalled();
});

test('a scheduling failure rejects and leaves the reminder off', async () => {
	notifier.store.setState({ isSchedulingBroken: true });

	await expect(changeReminder({ reminderEnabled: true })).rejects.toThrow();
	expect((await getSettings(database)).reminderEnabled).toBe(false);
});

test('a schedule whose id cannot be stored is cancelled', async () => {
	await changeReminder({ reminderEnabled: true });
	jest.spyOn(database, 'write').mockRejectedValue(new Error('database or disk is full'));

	await expect(reconcileReminder(database, notifier, 'en')).rejects.toThrow();
	expect(listScheduledTimes()).toEqual([]);
});
