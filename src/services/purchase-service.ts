import { Mutex } from 'async-mutex';

import type { JournalDatabase } from '@/db/journal-database';
import type { Billing, PurchaseRecord, RestoreResult } from '@/types/billing';

import { getIsPro, saveEntitlement } from './entitlement-service';
import { getSettings, updateSettings } from './settings-service';

export type DeliveryResult =
	| { readonly status: 'unlocked' }
	/** Paid, but the entitlement write failed. The store keeps the transaction for a retry. */
	| { readonly status: 'not-saved' };

export type UnlockResult =
	| DeliveryResult
	/** The database is not writable, so the store was not asked. */
	| { readonly status: 'not-started' }
	| Exclude<RestoreResult, { status: 'purchased' }>;

/** After these results the store may still report a payment. */
const UNSETTLED_STATUSES: readonly RestoreResult['status'][] = ['pending', 'redeeming', 'failed'];

/** A checkout backgrounds the app, so recovery would otherwise run in the middle of it. */
const purchaseMutex = new Mutex();

/** Resolves to false if the write fails. A flag left set costs only one more store lookup. */
async function trySetUnsettled(database: JournalDatabase, isUnsettled: boolean): Promise<boolean> {
	try {
		await updateSettings(database, { hasUnsettledPurchase: isUnsettled });
		return true;
	} catch {
		return false;
	}
}

/** Saves the entitlement, and only then finishes the store transaction. */
async function deliverPurchase(
	database: JournalDatabase,
	billing: Billing,
	purchase: PurchaseRecord,
): Promise<DeliveryResult> {
	try {
		await saveEntitlement(database, purchase);
	} catch {
		return { status: 'not-saved' };
	}
	if (await billing.finishPurchase()) await trySetUnsettled(database, false);
	return { status: 'unlocked' };
}

function runStoreRequest(
	database: JournalDatabase,
	billing: Billing,
	sendRequest: () => Promise<RestoreResult>,
): Promise<UnlockResult> {
	return purchaseMutex.runExclusive(async (): Promise<UnlockResult> => {
		if (await getIsPro(database)) return { status: 'unlocked' };

		const { hasUnsettledPurchase: wasUnsettled } = await getSettings(database);
		if (wasUnsettled) {
			const lookup = await billing.findPurchase();
			if (lookup.status === 'purchased')
				return deliverPurchase(database, billing, lookup.purchase);
		} else if (!(await trySetUnsettled(database, true))) {
			// Without the flag, a payment made just before the app is killed would not be recovered.
			return { status: 'not-started' };
		}

		const result = await sendRequest();
		if (result.status === 'purchased')
			return deliverPurchase(database, billing, result.purchase);
		if (!wasUnsettled && !UNSETTLED_STATUSES.includes(result.status)) {
			await trySetUnsettled(database, false);
		}
		return result;
	});
}

export function buyPro(database: JournalDatabase, billing: Billing): Promise<UnlockResult> {
	return runStoreRequest(database, billing, () => billing.buy());
}

export function restorePro(
	database: JournalDatabase,
	billing: Billing,
	{ email, code }: { readonly email: string; readonly code: string },
): Promise<UnlockResult> {
	return runStoreRequest(database, billing, () => billing.restore(email.trim(), code.trim()));
}

/**
 * Completes a purchase that is pending, interrupted or unfinished. It asks the store only while
 * `hasUnsettledPurchase` is set. Resolves to null if there is nothing to tell the user.
 */
export function recoverPurchase(
	database: JournalDatabase,
	billing: Billing,
): Promise<DeliveryResult | null> {
	return purchaseMutex.runExclusive(async () => {
		if (!(await getSettings(database)).hasUnsettledPurchase) return null;

		const lookup = await billing.findPurchase();
		if (lookup.status === 'not-found') await trySetUnsettled(database, false);
		if (lookup.status !== 'purchased') return null;

		const wasPro = await getIsPro(database);
		const result = await deliverPurchase(database, billing, lookup.purchase);
		return wasPro ? null : result;
	});
}

/** Delivers a purchase that the store reported by itself. Resolves to null if already Pro. */
export function acceptReportedPurchase(
	database: JournalDatabase,
	billing: Billing,
	purchase: PurchaseRecord,
): Promise<DeliveryResult | null> {
	return purchaseMutex.runExclusive(async () => {
		if (await getIsPro(database)) return null;
		await trySetUnsettled(database, true);
		return deliverPurchase(database, billing, purchase);
	});
}
