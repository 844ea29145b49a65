import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/providers/journal-provider';
import { getIsPro } from '@/services/entitlement-service';

import { queryKeys } from './query-keys';

export function useEntitlementQuery(): UseQueryResult<boolean> {
	const database = useDatabase();
	return useQuery({ queryKey: queryKeys.entitlement, queryFn: () => getIsPro(database) });
}

/** Returns false until the entitlement has been read, which happens at launch. */
export function useIsPro(): boolean {
	return useEntitlementQuery().data ?? false;
}
