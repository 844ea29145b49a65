import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/translation';
import type { Notifier } from '@/types/notifier';
import { parseClockTime } from '@/utils/clock-time';

/** Scheduling with a fixed identifier replaces the previous schedule, so there are never two. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Creates the Android channel, or renames it in the current language. */
async function upsertAndroidChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: i18n.t('reminder.title'),
		importance: Notifications.AndroidImportance.DEFAULT,
	});
}

/** Android lets the user block one channel while the app's permission stays granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
	if (Platform.OS !== 'android') return false;
	const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
	return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function canNotify(
	permission: Notifications.NotificationPermissionsStatus,
): Promise<boolean> {
	return permission.status === 'granted' && !(await isAndroidChannelBlocked());
}

export function createExpoNotifier(): Notifier {
	let lastTapKey: string | null = null;

	// Without a handler, a reminder that is due while the app is in the foreground is dropped.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		async requestPermission() {
			// Android shows the permission prompt only once a channel exists.
			await upsertAndroidChannel();
			const permission = await Notifications.requestPermissionsAsync({
				ios: { allowAlert: true, allowSound: true, allowBadge: false },
			});
			return canNotify(permission);
		},

		async hasPermission() {
			return canNotify(await Notifications.getPermissionsAsync());
		},

		async schedule(time, text) {
			await upsertAndroidChannel();
			return Notifications.scheduleNotificationAsync({
				identifier: REMINDER_ID,
				content: { title: text, sound: true },
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DAILY,
					channelId: CHANNEL_ID,
					...parseClockTime(time),
				},
			});
		},

		cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

		onOpen(handler) {
			// A tap that launches the app can arrive both as the last response and as an event.
			function handleResponse({ notification }: Notifications.NotificationResponse): void {
				Notifications.clearLastNotificationResponse();
				const tapKey = `${notification.request.identifier}@${notification.date}`;
				if (tapKey === lastTapKey) return;
				lastTapKey = tapKey;
				handler();
			}

			const subscription =
				Notifications.addNotificationResponseReceivedListener(handleResponse);
			const launchResponse = Notifications.getLastNotificationResponse();
			if (launchResponse) handleResponse(launchResponse);
			return () => subscription.remove();
		},
	};
}
