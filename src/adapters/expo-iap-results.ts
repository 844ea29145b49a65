import { ErrorCode, type Purchase } from 'expo-iap';

import { PRO_PRODUCT_ID } from '@/constants/publisher';
import type { PurchaseResult } from '@/types/billing';

/** Marks a serialized native error, which is not for display. */
const NATIVE_ERROR_MARKER = 'OPENIAP_ERROR_JSON';

/** expo-iap rejects with `Error` instances and emits plain objects. Both have these fields. */
interface StoreError {
	readonly code?: unknown;
	readonly message?: unknown;
}

function readStoreError(error: unknown): StoreError {
	return typeof error === 'object' && error !== null ? error : {};
}

export function isAlreadyOwnedError(error: unknown): boolean {
	const { code } = readStoreError(error);
	return code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase;
}

export function convertStoreError(error: unknown): PurchaseResult {
	const { code, message } = readStoreError(error);
	switch (code) {
		case ErrorCode.UserCancelled:
			return { status: 'cancelled' };
		case ErrorCode.DeferredPayment:
		case ErrorCode.Pending:
			return { status: 'pending' };
		case ErrorCode.NetworkError:
			return { status: 'offline' };
		case ErrorCode.BillingUnavailable:
		case ErrorCode.FeatureNotSupported:
		case ErrorCode.IapNotAvailable:
		case ErrorCode.InitConnection:
		case ErrorCode.ItemUnavailable:
		case ErrorCode.SkuNotFound:
			return { status: 'unavailable' };
		default: {
			const isDisplayable =
				typeof message === 'string' &&
				message !== '' &&
				!message.includes(NATIVE_ERROR_MARKER);
			return { status: 'failed', message: isDisplayable ? message : null };
		}
	}
}

export function isPaidProPurchase(purchase: Purchase): boolean {
	const isRefunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
	return (
		purchase.productId === PRO_PRODUCT_ID &&
		purchase.purchaseState === 'purchased' &&
		!isRefunded
	);
}

/** Returns null if `purchases` has no paid or pending purchase of the Pro product. */
export function convertStorePurchases(purchases: readonly Purchase[]): PurchaseResult | null {
	const paidPurchase = purchases.find(isPaidProPurchase);
	if (paidPurchase) {
		const receiptSignature =
			'signatureAndroid' in paidPurchase
				? paidPurchase.signatureAndroid
				: paidPurchase.purchaseToken;
		return {
			status: 'purchased',
			purchase: {
				purchaseId: paidPurchase.id,
				receiptSignature: receiptSignature ?? null,
				purchasedAt: new Date(paidPurchase.transactionDate).toISOString(),
			},
		};
	}
	const isPending = purchases.some(
		({ productId, purchaseState }) =>
			productId === PRO_PRODUCT_ID && purchaseState === 'pending',
	);
	return isPending ? { status: 'pending' } : null;
}
