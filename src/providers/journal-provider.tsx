import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useState } from 'react';

import type { JournalDatabase } from '@/db/journal-database';
import { DraftManager } from '@/services/draft-manager';

import { useRequiredContext } from './required-context';

const DatabaseContext = createContext<JournalDatabase | null>(null);
const DraftManagerContext = createContext<DraftManager | null>(null);

function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			// Data changes only through this app's writes, which update or invalidate their reads.
			// A failed read reaches the error boundary unless its query sets `throwOnError: false`.
			queries: {
				networkMode: 'always',
				staleTime: Infinity,
				retry: false,
				throwOnError: true,
			},
			mutations: { networkMode: 'always' },
		},
	});
}

interface JournalProviderProps {
	readonly database: JournalDatabase;
	readonly children: ReactNode;
}

/** Provides the open database, its query cache and the drafts that are held in memory. */
export function JournalProvider({ database, children }: JournalProviderProps): ReactNode {
	const [queryClient] = useState(createQueryClient);
	const [draftManager] = useState(() => new DraftManager(database));
	return (
		<DatabaseContext value={database}>
			<DraftManagerContext value={draftManager}>
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			</DraftManagerContext>
		</DatabaseContext>
	);
}

export function useDatabase(): JournalDatabase {
	return useRequiredContext(DatabaseContext);
}

export function useDraftManager(): DraftManager {
	return useRequiredContext(DraftManagerContext);
}
