import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/providers/journal-provider';
import { getIsPro } from '@/services/entitlement-service';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'] as const;

export function useIsPro(): boolean {
	const database = useDatabase();
	return (
		useQuery({ queryKey: ENTITLEMENT_QUERY_KEY, queryFn: () => getIsPro(database) }).data ??
		false
	);
}
