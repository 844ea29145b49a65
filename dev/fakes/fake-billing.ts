import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, BillingFailure, PurchaseRecord, PurchaseResult } from '@/types/billing';

export const FAKE_PRICE = '$9.99';
export const FAKE_FAILURE_MESSAGE = 'Your card was declined.';
export const TEST_EMAIL = 'writer@example.com';
export const TEST_CODE = 'FORETOLD-TEST';

export const FAKE_BILLING_OUTCOMES = [
	'success',
	'cancelled',
	'offline',
	'failed',
	'pending',
	'unavailable',
] as const;

export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

export interface FakeBillingState {
	/** How the store answers a checkout or a restore. */
	readonly outcome: FakeBillingOutcome;
	/** Latency of `getPrice`, `buy` and `restore`. */
	readonly delayMs: number;
	/** The store account's transaction. `paid` becomes `finished` through `finishPurchase`. */
	readonly transaction: 'none' | 'pending' | 'paid' | 'finished';
	/** Makes a restore with any other code than the test pair's open the redemption page. */
	readonly isRedemptionEnabled: boolean;
	/** Number of calls that would have connected to the store. */
	readonly requestCount: number;
	readonly checkoutCount: number;
}

export interface FakeBilling extends Billing {
	/** Read and set by tests and by the control panel. */
	readonly store: StoreApi<FakeBillingState>;
	/** Pays outside a checkout, as an approval or a redeemed code does, and reports it. */
	completePayment(): void;
}

const FAKE_PURCHASE: PurchaseRecord = {
	purchaseId: 'fake-purchase',
	receiptSignature: 'fake-signature',
	purchasedAt: '2027-01-01T12:00:00.000Z',
};

export function createFakeBilling(): FakeBilling {
	const store = createStore<FakeBillingState>(() => ({
		outcome: 'success',
		delayMs: 0,
		transaction: 'none',
		isRedemptionEnabled: false,
		requestCount: 0,
		checkoutCount: 0,
	}));
	const handlers = new Set<(purchase: PurchaseRecord) => void>();

	function countRequest(): void {
		store.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
	}

	async function simulateRequest(): Promise<void> {
		countRequest();
		const { delayMs } = store.getState();
		if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
	}

	function isReachable(): boolean {
		const { outcome } = store.getState();
		return outcome !== 'offline' && outcome !== 'unavailable';
	}

	function getFailure(): BillingFailure | null {
		const { outcome } = store.getState();
		if (outcome === 'success' || outcome === 'pending') return null;
		if (outcome === 'failed') return { status: 'failed', message: FAKE_FAILURE_MESSAGE };
		return { status: outcome };
	}

	function getAccountPurchase(): PurchaseResult | null {
		const { transaction } = store.getState();
		if (transaction === 'none') return null;
		if (transaction === 'pending') return { status: 'pending' };
		return { status: 'purchased', purchase: FAKE_PURCHASE };
	}

	function recordPayment(): PurchaseResult {
		store.setState({ transaction: 'paid' });
		return { status: 'purchased', purchase: FAKE_PURCHASE };
	}

	return {
		store,

		async getPrice() {
			await simulateRequest();
			return isReachable() ? FAKE_PRICE : null;
		},

		async buy() {
			store.setState(({ checkoutCount }) => ({ checkoutCount: checkoutCount + 1 }));
			await simulateRequest();
			const earlyResult = getFailure() ?? getAccountPurchase();
			if (earlyResult) return earlyResult;
			if (store.getState().outcome === 'success') return recordPayment();
			store.setState({ transaction: 'pending' });
			return { status: 'pending' };
		},

		async restore(email, code) {
			await simulateRequest();
			const earlyResult = getFailure() ?? getAccountPurchase();
			if (earlyResult) return earlyResult;
			if (email.toLowerCase() === TEST_EMAIL && code === TEST_CODE) return recordPayment();
			const isRedeeming = code !== '' && store.getState().isRedemptionEnabled;
			return { status: isRedeeming ? 'redeeming' : 'not-found' };
		},

		async findPurchase() {
			countRequest();
			if (!isReachable()) return { status: 'offline' };
			return getAccountPurchase() ?? { status: 'not-found' };
		},

		async finishPurchase() {
			countRequest();
			if (!isReachable() || getAccountPurchase()?.status !== 'purchased') return false;
			store.setState({ transaction: 'finished' });
			return true;
		},

		onPurchase(handler) {
			handlers.add(handler);
			return () => {
				handlers.delete(handler);
			};
		},

		completePayment() {
			recordPayment();
			handlers.forEach((handler) => handler(FAKE_PURCHASE));
		},
	};
}
