import * as ExpoIap from 'expo-iap';
import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createExpoIapBilling } from '@/adapters/expo-iap-billing';
import { APP_STORE_ID, PRO_PRODUCT_ID } from '@/constants/publisher';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-iap', () => ({
	ErrorCode: {
		AlreadyOwned: 'already-owned',
		BillingUnavailable: 'billing-unavailable',
		DeferredPayment: 'deferred-payment',
		DuplicatePurchase: 'duplicate-purchase',
		FeatureNotSupported: 'feature-not-supported',
		IapNotAvailable: 'iap-not-available',
		InitConnection: 'init-connection',
		ItemUnavailable: 'item-unavailable',
		NetworkError: 'network-error',
		Pending: 'pending',
		SkuNotFound: 'sku-not-found',
		UserCancelled: 'user-cancelled',
	},
	fetchProducts: jest.fn(),
	finishTransaction: jest.fn(),
	getAvailablePurchases: jest.fn(),
	initConnection: jest.fn(),
	purchaseErrorListener: jest.fn(),
	purchaseUpdatedListener: jest.fn(),
	requestPurchase: jest.fn(),
	restorePurchases: jest.fn(),
}));

const library = jest.mocked(ExpoIap);
const purchaseListeners = new Set();
const errorListeners = new Set();
const billing = createExpoIapBilling();

function buildPurchase(overrides = {}) {
	return {
		id: 'transaction-1',
		productId: PRO_PRODUCT_ID,
		purchaseState: 'purchased',
		purchaseToken: 'token',
		transactionDate: Date.UTC(2027, 2, 1),
		...(Platform.OS === 'android' && {
			signatureAndroid: 'signature',
			isAcknowledgedAndroid: false,
		}),
		...overrides,
	};
}

function emitEvent(listeners, payload) {
	listeners.forEach((listener) => listener(payload));
}

function addListener(listeners, listener) {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
}

/** iOS emits and resolves with the purchase. Android resolves with `[]` and emits afterwards. */
function mockCheckoutPurchase(purchase) {
	library.requestPurchase.mockImplementation(async () => {
		if (Platform.OS === 'android') {
			setImmediate(() => emitEvent(purchaseListeners, purchase));
			return [];
		}
		emitEvent(purchaseListeners, purchase);
		return purchase;
	});
}

/** iOS emits and rejects. Android resolves with `[]` and emits afterwards. */
function mockCheckoutError(code, message = 'Store message') {
	library.requestPurchase.mockImplementation(async () => {
		if (Platform.OS === 'android') {
			setImmediate(() => emitEvent(errorListeners, { code, message }));
			return [];
		}
		emitEvent(errorListeners, { code, message });
		throw Object.assign(new Error(message), { code });
	});
}

beforeEach(() => {
	jest.resetAllMocks();
	purchaseListeners.clear();
	errorListeners.clear();
	getNetworkStateAsync.mockResolvedValue({ isConnected: true });
	library.initConnection.mockResolvedValue(true);
	library.fetchProducts.mockResolvedValue([{ id: PRO_PRODUCT_ID, displayPrice: '¥68.00' }]);
	library.getAvailablePurchases.mockResolvedValue([]);
	library.purchaseUpdatedListener.mockImplementation((listener) =>
		addListener(purchaseListeners, listener),
	);
	library.purchaseErrorListener.mockImplementation((listener) =>
		addListener(errorListeners, listener),
	);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
	beforeEach(() => {
		Platform.OS = platform;
	});

	describe('getPrice', () => {
		test('returns the localized price', async () => {
			expect(await billing.getPrice()).toBe('¥68.00');
		});

		test('is null when the store does not list the product', async () => {
			library.fetchProducts.mockResolvedValue([]);

			expect(await billing.getPrice()).toBeNull();
		});

		test('is null when the connection fails', async () => {
			library.initConnection.mockRejectedValue({ code: 'init-connection' });

			expect(await billing.getPrice()).toBeNull();
		});
	});

	describe('buy', () => {
		test('maps the purchase to a record', async () => {
			mockCheckoutPurchase(buildPurchase());

			expect(await billing.buy()).toEqual({
				status: 'purchased',
				purchase: {
					purchaseId: 'transaction-1',
					receiptSignature: platform === 'ios' ? 'token' : 'signature',
					purchasedAt: '2027-03-01T00:00:00.000Z',
				},
			});
		});

		test('leaves the transaction unfinished', async () => {
			mockCheckoutPurchase(buildPurchase());

			await billing.buy();

			expect(library.finishTransaction).not.toHaveBeenCalled();
		});

		test('removes its listeners', async () => {
			mockCheckoutError('user-cancelled');

			await billing.buy();

			expect(purchaseListeners.size + errorListeners.size).toBe(0);
		});

		test('ignores a purchase of another product', async () => {
			library.requestPurchase.mockImplementation(async () => {
				emitEvent(purchaseListeners, buildPurchase({ productId: 'other' }));
				emitEvent(errorListeners, { code: 'user-cancelled' });
				return [];
			});

			expect(await billing.buy()).toEqual({ status: 'cancelled' });
		});

		test('does not connect while offline', async () => {
			getNetworkStateAsync.mockResolvedValue({ isConnected: false });

			expect(await billing.buy()).toEqual({ status: 'offline' });
			expect(library.initConnection).not.toHaveBeenCalled();
		});

		test.each([
			['user-cancelled', { status: 'cancelled' }],
			['network-error', { status: 'failed', message: null }],
			['billing-unavailable', { status: 'unavailable' }],
			['service-error', { status: 'failed', message: 'Store message' }],
		])('maps the error %s', async (code, expected) => {
			mockCheckoutError(code);

			expect(await billing.buy()).toEqual(expected);
		});

		test('is offline when the connection fails before the checkout', async () => {
			library.fetchProducts.mockRejectedValue({ code: 'network-error' });

			expect(await billing.buy()).toEqual({ status: 'offline' });
		});

		test('hides a serialized native error', async () => {
			mockCheckoutError('unknown', 'OPENIAP_ERROR_JSON:{"code":"unknown"}');

			expect(await billing.buy()).toEqual({ status: 'failed', message: null });
		});

		test('is unavailable when the store does not list the product', async () => {
			library.fetchProducts.mockResolvedValue([]);

			expect(await billing.buy()).toEqual({ status: 'unavailable' });
		});

		test('is unavailable when the device does not allow purchases', async () => {
			library.initConnection.mockResolvedValue(false);

			expect(await billing.buy()).toEqual({ status: 'unavailable' });
		});

		test('returns the purchase that the account already owns', async () => {
			mockCheckoutError('already-owned');
			library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

			expect(await billing.buy()).toMatchObject({ status: 'purchased' });
		});

		test('fails when an already-owned purchase is not listed', async () => {
			mockCheckoutError('already-owned');

			expect(await billing.buy()).toMatchObject({ status: 'failed' });
		});
	});

	describe('restore', () => {
		test('returns the account’s purchase without opening the redemption page', async () => {
			library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

			expect(await billing.restore('', 'CODE')).toMatchObject({ status: 'purchased' });
			expect(openURL).not.toHaveBeenCalled();
		});

		test('an e-mail address alone finds nothing', async () => {
			expect(await billing.restore('writer@example.com', '')).toEqual({
				status: 'not-found',
			});
		});

		test('a code opens the redemption page, encoded and without the e-mail address', async () => {
			expect(await billing.restore('writer@example.com', 'A&B #1')).toEqual({
				status: 'redeeming',
			});
			expect(openURL).toHaveBeenCalledWith(
				platform === 'ios'
					? `https://apps.apple.com/redeem?ctx=offercodes&id=${APP_STORE_ID}&code=A%26B%20%231`
					: 'https://play.google.com/redeem?code=A%26B%20%231',
			);
		});

		test('can be cancelled at the store’s sign-in', async () => {
			library.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

			expect(await billing.restore('', '')).toEqual({ status: 'cancelled' });
		});

		test('reports being offline', async () => {
			getNetworkStateAsync.mockResolvedValue({ isConnected: false });

			expect(await billing.restore('', '')).toEqual({ status: 'offline' });
		});
	});

	test('findPurchase shows no store interface', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

		expect(await billing.findPurchase()).toMatchObject({ status: 'purchased' });
		expect(library.restorePurchases).not.toHaveBeenCalled();
	});

	test('finishPurchase does not consume the product', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

		await billing.finishPurchase();

		expect(library.finishTransaction).toHaveBeenCalledWith({
			purchase: buildPurchase(),
			isConsumable: false,
		});
	});

	test('finishPurchase is false when finishTransaction rejects', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
		library.finishTransaction.mockRejectedValue({ code: 'service-error' });

		expect(await billing.finishPurchase()).toBe(false);
	});

	test('onPurchase reports only a paid Pro purchase', () => {
		const handler = jest.fn();
		billing.onPurchase(handler);

		emitEvent(purchaseListeners, buildPurchase({ id: 'pending', purchaseState: 'pending' }));
		emitEvent(purchaseListeners, buildPurchase({ id: 'other', productId: 'other' }));
		emitEvent(purchaseListeners, buildPurchase({ id: 'paid' }));

		expect(handler.mock.calls).toEqual([[expect.objectContaining({ purchaseId: 'paid' })]]);
	});

	test('onPurchase does not connect to the store', () => {
		billing.onPurchase(jest.fn());

		expect(library.initConnection).not.toHaveBeenCalled();
	});
});

describe('only on iOS', () => {
	beforeEach(() => {
		Platform.OS = 'ios';
	});

	test('a deferred payment is pending', async () => {
		mockCheckoutError('deferred-payment');

		expect(await billing.buy()).toEqual({ status: 'pending' });
	});

	test('buy settles from the promise when the event is deduplicated', async () => {
		library.requestPurchase.mockResolvedValue(buildPurchase());

		expect(await billing.buy()).toMatchObject({ status: 'purchased' });
	});

	test('an empty purchase list does not rule out an approval', async () => {
		expect(await billing.findPurchase()).toEqual({ status: 'unknown' });
	});

	test('a refunded transaction is not a purchase', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase({ revocationDateIOS: 1 })]);

		expect(await billing.restore('', '')).toEqual({ status: 'not-found' });
	});

	test('finishPurchase is true once finishTransaction resolves', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

		expect(await billing.finishPurchase()).toBe(true);
	});
});

describe('only on Android', () => {
	beforeEach(() => {
		Platform.OS = 'android';
	});

	test('a purchase in the pending state is pending', async () => {
		mockCheckoutPurchase(buildPurchase({ purchaseState: 'pending' }));

		expect(await billing.buy()).toEqual({ status: 'pending' });
	});

	test('an empty purchase list means no purchase', async () => {
		expect(await billing.findPurchase()).toEqual({ status: 'not-found' });
	});

	test('finishPurchase is false while the purchase stays unacknowledged', async () => {
		library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

		expect(await billing.finishPurchase()).toBe(false);
	});

	test('finishPurchase is true once the purchase is acknowledged', async () => {
		library.getAvailablePurchases
			.mockResolvedValueOnce([buildPurchase()])
			.mockResolvedValueOnce([buildPurchase({ isAcknowledgedAndroid: true })]);

		expect(await billing.finishPurchase()).toBe(true);
	});
});
