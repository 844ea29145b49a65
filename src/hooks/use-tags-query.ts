import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/providers/journal-provider';
import { listTags } from '@/services/tag-service';
import type { Tag } from '@/types/tag';

import { queryKeys } from './query-keys';

/** Reads every tag with its script count, most used first. */
export function useTagsQuery(): UseQueryResult<Tag[]> {
	const database = useDatabase();
	return useQuery({ queryKey: queryKeys.tags, queryFn: () => listTags(database) });
}
