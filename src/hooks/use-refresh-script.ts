import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { JournalDatabase } from '@/db/journal-database';
import { useDatabase } from '@/providers/journal-provider';
import { getLibraryRow } from '@/services/library-service';
import type { LibraryPage } from '@/types/library';
import { replaceLibraryRow } from '@/utils/library-pages';

import { queryKeys } from './query-keys';

type LibraryQueryKey = ReturnType<typeof queryKeys.library>;

async function patchLoadedPages(
	queryClient: QueryClient,
	database: JournalDatabase,
	id: string,
): Promise<void> {
	for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.libraries })) {
		const [, , filter] = query.queryKey as LibraryQueryKey;
		const row = await getLibraryRow(database, { id, filter });
		// A fetch in flight would overwrite the patch with the pages that it started from.
		if (query.state.fetchStatus === 'fetching') await query.promise;
		queryClient.setQueryData<InfiniteData<LibraryPage>>(
			query.queryKey,
			(data) => data && { ...data, pages: replaceLibraryRow(data.pages, id, row) },
		);
	}
}

/** Returns a function that updates the cache after a write to one script, rereading no page. */
export function useRefreshScript(): (id: string) => Promise<void> {
	const database = useDatabase();
	const queryClient = useQueryClient();
	return useCallback(
		async (id) => {
			const invalidate = (queryKey: readonly unknown[]): Promise<void> =>
				queryClient.invalidateQueries({ queryKey });
			await Promise.all([
				patchLoadedPages(queryClient, database, id).catch(() =>
					invalidate(queryKeys.libraries),
				),
				invalidate(queryKeys.script(id)),
				invalidate(queryKeys.stats),
				invalidate(queryKeys.tags),
			]);
		},
		[database, queryClient],
	);
}
