import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/providers/dependencies-context';
import { requestDismissal, useOverlayStack } from '@/providers/overlay-provider';

import { useAppStateListener } from './use-app-state-listener';
import { useLanguage } from './use-language';
import { useOpenScript } from './use-open-script';
import { useIsReminderPermissionDenied, useReconcileReminder } from './use-reminder';

/** Reconciles the reminder at launch, on foreground and on a language change, and handles taps. */
export function useReminderLifecycle(): void {
	const { notifier } = useDependencies();
	const language = useLanguage();
	const overlays = useOverlayStack();
	const { openNewScript } = useOpenScript();
	const reconcileReminder = useReconcileReminder();
	// Keeps a denial cached until the user opens Settings.
	useIsReminderPermissionDenied();

	useEffect(() => reconcileReminder(), [language, reconcileReminder]);
	useAppStateListener((status) => {
		if (status === 'active') reconcileReminder();
	});

	const openBlankScript = useEffectEvent(() => {
		// A sheet or dialog that was left open would cover the new page.
		overlays.forEach(requestDismissal);
		openNewScript();
	});
	useEffect(() => notifier.onOpen(() => openBlankScript()), [notifier]);
}
