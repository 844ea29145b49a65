import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/dependencies-context';
import { useDatabase } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import {
	acceptReportedPurchase,
	type DeliveryResult,
	recoverPurchase,
} from '@/services/purchase-service';

import { useAppStateListener } from './use-app-state-listener';
import { useEntitlementQuery } from './use-entitlement';
import { useAnnounceUnlock } from './use-pro-purchase';
import { useShowWriteError } from './use-show-write-error';

/** Delivers a purchase that completes outside a checkout: at launch, on foreground or on approval. */
export function usePurchaseRecovery(): void {
	const { t } = useTranslation();
	const { billing } = useDependencies();
	const database = useDatabase();
	const announceUnlock = useAnnounceUnlock();
	const showToast = useShowToast();
	const showWriteError = useShowWriteError();
	// Keeps the entitlement cached, so that no screen shows a Pro user a lock while it loads.
	useEntitlementQuery();

	const { mutate: runDelivery } = useMutation({
		mutationFn: (deliver: () => Promise<DeliveryResult | null>) => deliver(),
		onSuccess: async (result) => {
			if (result?.status === 'unlocked') await announceUnlock();
			if (result?.status === 'not-saved') showToast(t('pro.notSaved'));
		},
		onError: showWriteError,
	});

	useEffect(() => {
		runDelivery(() => recoverPurchase(database, billing));
		return billing.onPurchase((purchase) =>
			runDelivery(() => acceptReportedPurchase(database, billing, purchase)),
		);
	}, [billing, database, runDelivery]);

	useAppStateListener((status) => {
		if (status === 'active') runDelivery(() => recoverPurchase(database, billing));
	});
}
