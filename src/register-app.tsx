import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { DependenciesContext } from '@/providers/dependencies-context';
import type { AppDependencies } from '@/types/app-dependencies';

const routeContext = require.context('./app');

/** Starts the app with the adapters of an entry point. */
export function registerApp(dependencies: AppDependencies): void {
	registerRootComponent(() => (
		<DependenciesContext value={dependencies}>
			<ExpoRoot context={routeContext} />
		</DependenciesContext>
	));
}
