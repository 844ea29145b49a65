import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabase } from '@/providers/journal-provider';
import { getSettings, updateSettings } from '@/services/settings-service';
import type { Settings } from '@/types/settings';

import { queryKeys } from './query-keys';
import { useShowWriteError } from './use-show-write-error';

export function useSettingsQuery(): UseQueryResult<Settings> {
	const database = useDatabase();
	return useQuery({ queryKey: queryKeys.settings, queryFn: () => getSettings(database) });
}

/** Returns a function that stores `changes`, and shows a toast if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
	const database = useDatabase();
	const queryClient = useQueryClient();
	const showWriteError = useShowWriteError();
	return useCallback(
		async (changes) => {
			try {
				queryClient.setQueryData(
					queryKeys.settings,
					await updateSettings(database, changes),
				);
			} catch (error) {
				showWriteError(error);
			}
		},
		[database, queryClient, showWriteError],
	);
}
