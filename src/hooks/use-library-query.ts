import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabase } from '@/providers/journal-provider';
import { getLibraryStats, listLibraryPage } from '@/services/library-service';
import type { LibraryFilter, LibraryRow, LibraryStats } from '@/types/library';

import { queryKeys } from './query-keys';

interface LibraryRows {
	/** Undefined until the first page has loaded. */
	readonly rows: readonly LibraryRow[] | undefined;
	/** True while `rows` are still those of the previous filter. */
	readonly isPreviousResult: boolean;
	readonly loadNextPage: () => void;
}

/** Reads the pages of `filter`. Each filter is its own query, so a slow one replaces no other. */
export function useLibraryRows(filter: LibraryFilter): LibraryRows {
	const database = useDatabase();
	const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
		queryKey: queryKeys.library(filter),
		queryFn: ({ pageParam }) => listLibraryPage(database, { filter, cursor: pageParam }),
		initialPageParam: null as number | null,
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: keepPreviousData,
		// Pages of earlier filters are dropped, so that a write has only the visible pages to patch.
		gcTime: 0,
		// Patches keep the identity of unchanged rows, which a comparison by index would lose.
		structuralSharing: false,
	});
	return {
		rows: useMemo(() => data?.pages.flatMap((page) => page.rows), [data]),
		isPreviousResult: isPlaceholderData,
		loadNextPage() {
			if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
		},
	};
}

export function useLibraryStats(): LibraryStats | undefined {
	const database = useDatabase();
	return useQuery({ queryKey: queryKeys.stats, queryFn: () => getLibraryStats(database) }).data;
}
