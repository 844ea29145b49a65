import { createContext } from 'react';

import type { AppDependencies } from '@/types/app-dependencies';

import { useRequiredContext } from './required-context';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
	return useRequiredContext(DependenciesContext);
}
