import { sql } from 'drizzle-orm';

import { entitlement } from '@/db/schema';
import { getIsPro } from '@/services/entitlement-service';
import {
	acceptReportedPurchase,
	buyPro,
	recoverPurchase,
	restorePro,
} from '@/services/purchase-service';
import { getSettings, updateSettings } from '@/services/settings-service';

import { createFakeBilling, TEST_CODE, TEST_EMAIL } from '../../dev/fakes/fake-billing';
import { openTestDatabase } from '../support/test-database';

let database;
let billing;

beforeEach(async () => {
	database = await openTestDatabase();
	billing = createFakeBilling();
});

afterEach(() => database.close());

function blockUpdates(tableName) {
	return database.write((session) =>
		session.run(
			sql.raw(`create trigger block_updates before update on ${tableName}
				begin select raise(fail, 'database or disk is full'); end`),
		),
	);
}

function unblockUpdates() {
	return database.write((session) => session.run(sql`drop trigger block_updates`));
}

async function getHasUnsettledPurchase() {
	return (await getSettings(database)).hasUnsettledPurchase;
}

describe('buyPro', () => {
	test('stores the purchase in the entitlement row', async () => {
		expect(await buyPro(database, billing)).toEqual({ status: 'unlocked' });
		expect(await database.read((session) => session.select().from(entitlement).get())).toEqual({
			id: 1,
			isPro: true,
			purchaseId: 'fake-purchase',
			receiptSignature: 'fake-signature',
			purchasedAt: '2027-01-01T12:00:00.000Z',
		});
	});

	test('finishes the store transaction', async () => {
		await buyPro(database, billing);

		expect(billing.store.getState().transaction).toBe('finished');
		expect(await getHasUnsettledPurchase()).toBe(false);
	});

	test('marks the purchase unsettled before the checkout opens', async () => {
		let wasUnsettled;
		jest.spyOn(billing, 'buy').mockImplementation(async () => {
			wasUnsettled = await getHasUnsettledPurchase();
			return { status: 'cancelled' };
		});

		await buyPro(database, billing);

		expect(wasUnsettled).toBe(true);
	});

	test('two concurrent calls run one checkout', async () => {
		await Promise.all([buyPro(database, billing), buyPro(database, billing)]);

		expect(billing.store.getState().checkoutCount).toBe(1);
	});

	test.each(['cancelled', 'offline', 'unavailable'])('%s changes nothing', async (outcome) => {
		billing.store.setState({ outcome });

		expect(await buyPro(database, billing)).toEqual({ status: outcome });
		expect(await getIsPro(database)).toBe(false);
		expect(await getHasUnsettledPurchase()).toBe(false);
	});

	test('unlocks a purchase that the account already owns', async () => {
		billing.store.setState({ transaction: 'finished' });

		expect(await buyPro(database, billing)).toEqual({ status: 'unlocked' });
	});

	test('does not open the checkout when the database is not writable', async () => {
		await blockUpdates('settings');

		expect(await buyPro(database, billing)).toEqual({ status: 'not-started' });
		expect(billing.store.getState().checkoutCount).toBe(0);
	});

	test('leaves the transaction unfinished when the entitlement write fails', async () => {
		await blockUpdates('entitlement');

		expect(await buyPro(database, billing)).toEqual({ status: 'not-saved' });
		expect(billing.store.getState().transaction).toBe('paid');
	});

	test('a retry after a failed entitlement write needs no second checkout', async () => {
		await blockUpdates('entitlement');
		await buyPro(database, billing);
		await unblockUpdates();

		expect(await buyPro(database, billing)).toEqual({ status: 'unlocked' });
		expect(billing.store.getState().checkoutCount).toBe(1);
	});

	test('cancelling a second checkout keeps a pending purchase unsettled', async () => {
		billing.store.setState({ outcome: 'pending' });
		await buyPro(database, billing);
		billing.store.setState({ outcome: 'cancelled' });

		await buyPro(database, billing);

		expect(await getHasUnsettledPurchase()).toBe(true);
	});
});

describe('restorePro', () => {
	test('accepts the test pair with surrounding whitespace', async () => {
		await restorePro(database, billing, { email: ` ${TEST_EMAIL} `, code: `${TEST_CODE} ` });

		expect(await getIsPro(database)).toBe(true);
	});

	test('restores the store account’s purchase from empty fields', async () => {
		billing.store.setState({ transaction: 'finished' });

		await restorePro(database, billing, { email: '', code: '' });

		expect(await getIsPro(database)).toBe(true);
	});

	test('a wrong code does not unlock Pro', async () => {
		const result = await restorePro(database, billing, { email: TEST_EMAIL, code: 'WRONG' });

		expect(result).toEqual({ status: 'not-found' });
		expect(await getIsPro(database)).toBe(false);
	});

	test('a code redeemed in the store is recovered afterwards', async () => {
		billing.store.setState({ isRedemptionEnabled: true });
		await restorePro(database, billing, { email: '', code: 'GIFT' });
		billing.completePayment();

		expect(await recoverPurchase(database, billing)).toEqual({ status: 'unlocked' });
	});
});

describe('recoverPurchase', () => {
	test('does not contact the store when no purchase is unsettled', async () => {
		await recoverPurchase(database, billing);

		expect(billing.store.getState().requestCount).toBe(0);
	});

	test('unlocks a payment made after the app was killed', async () => {
		await updateSettings(database, { hasUnsettledPurchase: true });
		billing.completePayment();

		expect(await recoverPurchase(database, billing)).toEqual({ status: 'unlocked' });
		expect(await getIsPro(database)).toBe(true);
	});

	test('settles a checkout that was abandoned', async () => {
		await updateSettings(database, { hasUnsettledPurchase: true });

		await recoverPurchase(database, billing);

		expect(await getHasUnsettledPurchase()).toBe(false);
	});

	test.each(['pending', 'offline', 'unknown'])('stays unsettled after %s', async (status) => {
		await updateSettings(database, { hasUnsettledPurchase: true });
		jest.spyOn(billing, 'findPurchase').mockResolvedValue({ status });

		expect(await recoverPurchase(database, billing)).toBeNull();
		expect(await getHasUnsettledPurchase()).toBe(true);
	});

	test('finishes a transaction that the store did not record, without announcing Pro', async () => {
		jest.spyOn(billing, 'finishPurchase').mockResolvedValueOnce(false);
		await buyPro(database, billing);

		expect(await recoverPurchase(database, billing)).toBeNull();
		expect(billing.store.getState().transaction).toBe('finished');
	});

	test('never revokes Pro when the store lists no purchase', async () => {
		await buyPro(database, billing);
		await updateSettings(database, { hasUnsettledPurchase: true });
		billing.store.setState({ transaction: 'none' });

		await recoverPurchase(database, billing);

		expect(await getIsPro(database)).toBe(true);
	});
});

describe('acceptReportedPurchase', () => {
	const purchase = {
		purchaseId: 'approved',
		receiptSignature: null,
		purchasedAt: '2027-03-01T00:00:00.000Z',
	};

	test('unlocks Pro', async () => {
		await acceptReportedPurchase(database, billing, purchase);

		expect(await getIsPro(database)).toBe(true);
	});

	test('does not announce a purchase that the checkout already delivered', async () => {
		await buyPro(database, billing);

		expect(await acceptReportedPurchase(database, billing, purchase)).toBeNull();
	});
});
