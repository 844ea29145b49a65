import { useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/providers/journal-provider';
import { findOrCreateTag } from '@/services/tag-service';
import type { Tag } from '@/types/tag';

import { queryKeys } from './query-keys';
import { useShowWriteError } from './use-show-write-error';

/** Returns a function that finds or creates a tag. On failure it shows a toast and yields null. */
export function useCreateTag(): (name: string) => Promise<Tag | null> {
	const database = useDatabase();
	const queryClient = useQueryClient();
	const showWriteError = useShowWriteError();
	return async (name) => {
		try {
			const tag = await findOrCreateTag(database, name);
			await queryClient.invalidateQueries({ queryKey: queryKeys.tags });
			return tag;
		} catch (error) {
			showWriteError(error);
			return null;
		}
	};
}
