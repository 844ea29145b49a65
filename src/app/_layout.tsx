import '../global.css';

import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/layout/app-providers';
import { AppShell } from '@/components/layout/app-shell';

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs under any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** No route is a native modal, because that would cover the sheets and toasts of AppShell. */
export default function RootLayout(): ReactNode {
	return (
		<AppProviders>
			<AppShell>
				<Stack screenOptions={{ headerShown: false }} />
			</AppShell>
		</AppProviders>
	);
}
