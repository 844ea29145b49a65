import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from './query-keys';

/** Returns a function that rereads all scripts and tags, for a write that affects many scripts. */
export function useRefreshJournal(): () => Promise<void> {
	const queryClient = useQueryClient();
	return useCallback(
		() => queryClient.invalidateQueries({ queryKey: queryKeys.journal }),
		[queryClient],
	);
}
