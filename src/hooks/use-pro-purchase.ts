import {
	useIsMutating,
	useMutation,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { JournalDatabase } from '@/db/journal-database';
import { useDependencies } from '@/providers/dependencies-context';
import { useDatabase } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import type { UnlockResult } from '@/services/purchase-service';
import type { Billing } from '@/types/billing';

import { queryKeys } from './query-keys';
import { useShowWriteError } from './use-show-write-error';

const STORE_MUTATION_FILTER = { mutationKey: ['store-request'] };

export type StoreRequest<Result> = (database: JournalDatabase, billing: Billing) => Promise<Result>;

interface ProPurchase {
	/** Runs `buyPro` or `restorePro`. It is ignored while another request is running. */
	readonly sendRequest: (request: StoreRequest<UnlockResult>) => void;
	/** True while any request is running, including one from a screen that has closed. */
	readonly isBusy: boolean;
	/** The result of this component's last request. */
	readonly result: UnlockResult | undefined;
}

/** Asks the store for the price on every mount. The data is null if it has none. */
export function useProPriceQuery(): UseQueryResult<string | null> {
	const { billing } = useDependencies();
	return useQuery({ queryKey: queryKeys.proPrice, queryFn: () => billing.getPrice(), gcTime: 0 });
}

/** Returns a function that rereads the entitlement and shows the "Pro unlocked" toast. */
export function useAnnounceUnlock(): () => Promise<void> {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const showToast = useShowToast();
	return async () => {
		await queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
		showToast(t('pro.unlocked'));
	};
}

/** A request runs to its end and is announced even if the component unmounts first. */
export function useProPurchase(): ProPurchase {
	const { billing } = useDependencies();
	const database = useDatabase();
	const queryClient = useQueryClient();
	const announceUnlock = useAnnounceUnlock();
	const showWriteError = useShowWriteError();
	const { mutate, data } = useMutation({
		...STORE_MUTATION_FILTER,
		mutationFn: (request: StoreRequest<UnlockResult>) => request(database, billing),
		onSuccess: async ({ status }) => {
			if (status === 'unlocked') await announceUnlock();
		},
		onError: showWriteError,
	});

	return {
		sendRequest(request) {
			// Read from the cache, because a double tap can arrive before the next render.
			if (queryClient.isMutating(STORE_MUTATION_FILTER) === 0) mutate(request);
		},
		isBusy: useIsMutating(STORE_MUTATION_FILTER) > 0,
		result: data,
	};
}
