import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppFonts } from '@/hooks/use-app-fonts';
import { useDatabaseStartup } from '@/hooks/use-database-startup';
import { i18n } from '@/i18n/translation';
import { JournalProvider } from '@/providers/journal-provider';
import { OverlayProvider } from '@/providers/overlay-provider';
import { ToastProvider } from '@/providers/toast-provider';

import { ScreenErrorBoundary } from './screen-error-boundary';
import { StartupFailureScreen } from './startup-failure-screen';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

interface ChildrenProps {
	readonly children: ReactNode;
}

/** Renders `children` once the fonts have loaded and the database is open. */
function StartupGate({ children }: ChildrenProps): ReactNode {
	const hasFonts = useAppFonts();
	const { startup, retry } = useDatabaseStartup();
	if (!hasFonts || startup.status === 'opening') return null;
	if (startup.status === 'failed') {
		return <StartupFailureScreen reason={startup.reason} onRetry={retry} />;
	}
	return (
		<JournalProvider database={startup.database}>
			<QueryErrorResetBoundary>
				{({ reset }) => (
					<ScreenErrorBoundary onReset={reset}>
						<ToastProvider>
							<OverlayProvider>{children}</OverlayProvider>
						</ToastProvider>
					</ScreenErrorBoundary>
				)}
			</QueryErrorResetBoundary>
		</JournalProvider>
	);
}

export function AppProviders({ children }: ChildrenProps): ReactNode {
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
					<I18nextProvider i18n={i18n}>
						<StartupGate>{children}</StartupGate>
					</I18nextProvider>
				</HeroUINativeProviderRaw>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
