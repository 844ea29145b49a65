import { Mutex } from 'async-mutex';

import type { JournalDatabase } from '@/db/journal-database';
import { getTranslator } from '@/i18n/translation';
import type { Notifier } from '@/types/notifier';
import type { Language, Settings } from '@/types/settings';

import { getSettings, updateSettings } from './settings-service';

export type ReminderChanges = Partial<Pick<Settings, 'reminderEnabled' | 'reminderTime'>>;

export interface ReminderResult {
	readonly hasPermission: boolean;
	/** True if this call turned the reminder off, or left it off, for lack of permission. */
	readonly wasDenied: boolean;
}

/** Each change reads the id that the previous one stored, so changes run one at a time. */
const reminderMutex = new Mutex();

/** Replaces the scheduled notification with the one that the stored settings describe. */
async function applyStoredReminder(
	database: JournalDatabase,
	notifier: Notifier,
	language: Language,
): Promise<ReminderResult> {
	const settings = await getSettings(database);
	const hasPermission = await notifier.hasPermission();
	const reminderEnabled = settings.reminderEnabled && hasPermission;
	const wasDenied = settings.reminderEnabled && !hasPermission;

	if (settings.reminderNotificationId) await notifier.cancel(settings.reminderNotificationId);
	const text = getTranslator(language)('reminder.notificationText');
	const reminderNotificationId = reminderEnabled
		? await notifier.schedule(settings.reminderTime, text)
		: null;

	if (wasDenied || reminderNotificationId !== settings.reminderNotificationId) {
		try {
			await updateSettings(database, { reminderEnabled, reminderNotificationId });
		} catch (error) {
			// A schedule whose id is not stored could never be cancelled.
			if (reminderNotificationId) await notifier.cancel(reminderNotificationId);
			throw error;
		}
	}
	return { hasPermission, wasDenied };
}

/**
 * Stores `changes` and schedules accordingly. Turning the reminder on asks for permission. If
 * scheduling fails, the reminder is turned off and the error is rethrown.
 */
export function updateReminder(
	database: JournalDatabase,
	notifier: Notifier,
	language: Language,
	changes: ReminderChanges,
): Promise<ReminderResult> {
	return reminderMutex.runExclusive(async () => {
		if (changes.reminderEnabled && !(await notifier.requestPermission())) {
			return { hasPermission: false, wasDenied: true };
		}
		await updateSettings(database, changes);
		try {
			return await applyStoredReminder(database, notifier, language);
		} catch (error) {
			await updateSettings(database, { reminderEnabled: false });
			throw error;
		}
	});
}

/** Reschedules for the current language, time zone and permission. It never prompts. */
export function reconcileReminder(
	database: JournalDatabase,
	notifier: Notifier,
	language: Language,
): Promise<ReminderResult> {
	return reminderMutex.runExclusive(() => applyStoredReminder(database, notifier, language));
}
