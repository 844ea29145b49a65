import { router } from 'expo-router';

/** Leaves the current screen. A screen that a link opened has no history, so it goes home. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
