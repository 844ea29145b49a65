import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useUniwind } from 'uniwind';

import { useAppliedSettings } from '@/hooks/use-applied-settings';
import { useDraftLifecycle } from '@/hooks/use-draft-lifecycle';
import { useExportCleanup } from '@/hooks/use-export-cleanup';
import { usePurchaseRecovery } from '@/hooks/use-purchase-recovery';
import { useReminderLifecycle } from '@/hooks/use-reminder-lifecycle';
import { useSettingsQuery } from '@/hooks/use-settings-query';
import { useThemeColor } from '@/hooks/use-theme-color';
import { useDependencies } from '@/providers/dependencies-context';

import { OverlayHost } from './overlay-host';
import { ToastHost } from './toast-host';

/** Runs the work that belongs to no screen. Mounted after the navigator, so it can navigate. */
function BackgroundTasks(): ReactNode {
	useEffect(() => SplashScreen.hide(), []);
	useDraftLifecycle();
	useReminderLifecycle();
	usePurchaseRecovery();
	useExportCleanup();
	return null;
}

/** Shows the navigator in `children` in the stored language and theme, under sheets and toasts. */
export function AppShell({ children }: { readonly children: ReactNode }): ReactNode {
	const { RootAccessory } = useDependencies();
	const isReady = useAppliedSettings(useSettingsQuery().data);
	const isDark = useUniwind().theme === 'dark';
	const background = useThemeColor('background');
	const navigationTheme = useMemo(() => {
		const baseTheme = isDark ? DarkTheme : DefaultTheme;
		return { ...baseTheme, colors: { ...baseTheme.colors, background } };
	}, [isDark, background]);

	useEffect(() => void setBackgroundColorAsync(background), [background]);

	if (!isReady) return null;
	return (
		<ThemeProvider value={navigationTheme}>
			<StatusBar style={isDark ? 'light' : 'dark'} />
			<OverlayHost>
				{children}
				{RootAccessory && <RootAccessory />}
			</OverlayHost>
			<ToastHost />
			<BackgroundTasks />
		</ThemeProvider>
	);
}
