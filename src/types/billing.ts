export interface PurchaseRecord {
	readonly purchaseId: string;
	readonly receiptSignature: string | null;
	/** ISO 8601 instant in UTC. */
	readonly purchasedAt: string;
}

export type BillingFailure =
	| { readonly status: 'cancelled' }
	| { readonly status: 'offline' }
	/** The device has no usable store, or the store does not list the product. */
	| { readonly status: 'unavailable' }
	/** `message` is the store's text, or null if it has none that is fit for display. */
	| { readonly status: 'failed'; readonly message: string | null };

export type PurchaseResult =
	| { readonly status: 'purchased'; readonly purchase: PurchaseRecord }
	/** The store is waiting for an approval or a payment. */
	| { readonly status: 'pending' }
	| BillingFailure;

export type RestoreResult =
	| PurchaseResult
	| { readonly status: 'not-found' }
	/** The store account has no purchase, and the store's page for redeeming the code is open. */
	| { readonly status: 'redeeming' };

export type PurchaseLookupResult =
	| PurchaseResult
	| { readonly status: 'not-found' }
	/** The store lists no purchase, but it also omits purchases that await approval. */
	| { readonly status: 'unknown' };

/** Sells the one non-consumable Pro product. Failures are results: no method rejects. */
export interface Billing {
	/** Resolves to the localized price, or null if the store cannot supply it. */
	getPrice(): Promise<string | null>;
	/** Runs the store's checkout. A product that the account already owns is `purchased`. */
	buy(): Promise<PurchaseResult>;
	/** Asks the store for an earlier purchase. `email` and `code` may be empty. */
	restore(email: string, code: string): Promise<RestoreResult>;
	/** Reads the store account's purchase without showing any store interface. */
	findPurchase(): Promise<PurchaseLookupResult>;
	/**
	 * Tells the store that the purchase was delivered. Call it only after the entitlement is saved.
	 * Resolves to false if the store has not recorded it, in which case it must be called again.
	 */
	finishPurchase(): Promise<boolean>;
	/**
	 * Calls `handler` when the store reports a paid purchase, such as a pending one that was
	 * approved. Subscribing does not connect to the store. Returns the unsubscribe function.
	 */
	onPurchase(handler: (purchase: PurchaseRecord) => void): () => void;
}
