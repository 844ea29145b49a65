import {
	ErrorCode,
	fetchProducts,
	finishTransaction,
	getAvailablePurchases,
	initConnection,
	type Purchase,
	purchaseErrorListener,
	purchaseUpdatedListener,
	requestPurchase,
	restorePurchases,
} from 'expo-iap';
import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { APP_STORE_ID, PRO_PRODUCT_ID } from '@/constants/publisher';
import type { Billing, PurchaseResult } from '@/types/billing';

import {
	convertStoreError,
	convertStorePurchases,
	isAlreadyOwnedError,
	isPaidProPurchase,
} from './expo-iap-results';

async function isOffline(): Promise<boolean> {
	return (await getNetworkStateAsync()).isConnected === false;
}

/** Connects on first use. The connection stays open so that the store can report approvals. */
async function connectToStore(): Promise<void> {
	if (!(await initConnection())) {
		throw Object.assign(new Error('initConnection returned false'), {
			code: ErrorCode.InitConnection,
		});
	}
}

async function fetchProPrice(): Promise<string | null> {
	const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
	return products?.[0]?.displayPrice ?? null;
}

/**
 * Shows the store's checkout and settles from whichever reports first. iOS settles
 * `requestPurchase` and also emits; Android can resolve it with `[]` and only emit.
 */
async function runCheckout(): Promise<PurchaseResult> {
	const subscriptions: { remove(): void }[] = [];
	try {
		return await new Promise<PurchaseResult>((resolve, reject) => {
			function handlePurchases(purchases: Purchase | Purchase[] | null): void {
				const result = convertStorePurchases([purchases ?? []].flat());
				if (result) resolve(result);
			}
			subscriptions.push(
				purchaseUpdatedListener(handlePurchases),
				purchaseErrorListener(reject),
			);
			requestPurchase({
				type: 'in-app',
				request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
			}).then(handlePurchases, reject);
		});
	} catch (error) {
		const ownedResult = isAlreadyOwnedError(error)
			? convertStorePurchases(await getAvailablePurchases())
			: null;
		const result = ownedResult ?? convertStoreError(error);
		// A connection can drop after the payment, and only a failed checkout is looked up again.
		return result.status === 'offline' ? { status: 'failed', message: null } : result;
	} finally {
		subscriptions.forEach((subscription) => subscription.remove());
	}
}

function buildRedemptionUrl(code: string): string {
	const encodedCode = encodeURIComponent(code);
	return Platform.OS === 'ios'
		? `https://apps.apple.com/redeem?ctx=offercodes&id=${APP_STORE_ID}&code=${encodedCode}`
		: `https://play.google.com/redeem?code=${encodedCode}`;
}

async function findPaidPurchase(): Promise<Purchase | undefined> {
	return (await getAvailablePurchases()).find(isPaidProPurchase);
}

function isAcknowledgedOnAndroid(purchase: Purchase | undefined): boolean {
	return (
		purchase !== undefined &&
		'isAcknowledgedAndroid' in purchase &&
		purchase.isAcknowledgedAndroid === true
	);
}

export function createExpoIapBilling(): Billing {
	return {
		async getPrice() {
			try {
				if (await isOffline()) return null;
				await connectToStore();
				return await fetchProPrice();
			} catch {
				return null;
			}
		},

		async buy() {
			try {
				if (await isOffline()) return { status: 'offline' };
				await connectToStore();
				if ((await fetchProPrice()) === null) return { status: 'unavailable' };
				return await runCheckout();
			} catch (error) {
				return convertStoreError(error);
			}
		},

		// The stores restore by signed-in account, so the e-mail address is not sent anywhere.
		async restore(_email, code) {
			try {
				if (await isOffline()) return { status: 'offline' };
				await connectToStore();
				await restorePurchases();
				const result = convertStorePurchases(await getAvailablePurchases());
				if (result) return result;
				if (code === '') return { status: 'not-found' };
				await openURL(buildRedemptionUrl(code));
				return { status: 'redeeming' };
			} catch (error) {
				return convertStoreError(error);
			}
		},

		async findPurchase() {
			try {
				await connectToStore();
				const result = convertStorePurchases(await getAvailablePurchases());
				// Google Play lists pending purchases. StoreKit omits those that await approval.
				return result ?? { status: Platform.OS === 'ios' ? 'unknown' : 'not-found' };
			} catch (error) {
				return convertStoreError(error);
			}
		},

		async finishPurchase() {
			try {
				const purchase = await findPaidPurchase();
				if (!purchase) return false;
				if (isAcknowledgedOnAndroid(purchase)) return true;
				await finishTransaction({ purchase, isConsumable: false });
				// On Android, finishTransaction resolves even when the acknowledgement failed.
				return Platform.OS === 'ios' || isAcknowledgedOnAndroid(await findPaidPurchase());
			} catch {
				return false;
			}
		},

		onPurchase(handler) {
			const subscription = purchaseUpdatedListener((purchase) => {
				const result = convertStorePurchases([purchase]);
				if (result?.status === 'purchased') handler(result.purchase);
			});
			return () => subscription.remove();
		},
	};
}
