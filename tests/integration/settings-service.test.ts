import { getSettings, updateSettings } from '@/services/settings-service';

import { openTestDatabase } from '../support/test-database';

const DEFAULT_SETTINGS = {
	reminderEnabled: false,
	reminderTime: '20:00',
	reminderNotificationId: null,
	language: 'system',
	appearance: 'system',
	lastBackupAt: null,
	hasUnsettledPurchase: false,
};

let database;
beforeEach(async () => {
	database = await openTestDatabase();
});
afterEach(() => database.close());

test('a new database has the default settings', async () => {
	expect(await getSettings(database)).toEqual(DEFAULT_SETTINGS);
});

test('an update keeps the other fields', async () => {
	await updateSettings(database, { language: 'zh' });

	expect(await updateSettings(database, { reminderEnabled: true })).toEqual({
		...DEFAULT_SETTINGS,
		language: 'zh',
		reminderEnabled: true,
	});
});

test('an update without changes returns the settings', async () => {
	expect(await updateSettings(database, {})).toEqual(DEFAULT_SETTINGS);
});
