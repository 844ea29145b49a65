import * as Haptics from 'expo-haptics';

/** Haptics are decoration, so a device that cannot play them is not an error. */
function ignoreFailure(feedback: Promise<void>): void {
	feedback.catch(() => undefined);
}

export function playLongPressHaptic(): void {
	ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
}

export function playSuccessHaptic(): void {
	ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}
