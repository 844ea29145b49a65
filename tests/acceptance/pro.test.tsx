import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getIsPro } from '@/services/entitlement-service';
import { getSettings, updateSettings } from '@/services/settings-service';

import { setAppState } from '../support/device-events';
import { advanceTime, createTestDevice, renderApp, restartApp } from '../support/render-app';
import { press, selectTab } from '../support/user-actions';

const STORE_DELAY_MS = 3000;

/** Opens the Pro screen from a locked category, with the fake store in `billingState`. */
async function openProScreen(billingState = {}) {
	const device = await renderApp({ initialUrl: '/prompts' });
	device.billing.store.setState(billingState);
	await press('Career, locked');
	return device;
}

function countLockedCategories() {
	return screen.queryAllByRole('button', { name: /, locked$/ }).length;
}

describe('check 10', () => {
	test('a purchase shows the toast and returns to the unlocked categories', async () => {
		await openProScreen();

		await press('Buy for $9.99');

		expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
		expect(screen).toHavePathname('/prompts');
		expect(screen.getByRole('button', { name: 'Career' })).toBeOnTheScreen();
		expect(countLockedCategories()).toBe(0);
	});

	test('Pro is still unlocked after a restart offline', async () => {
		const device = await openProScreen();
		await press('Buy for $9.99');
		device.billing.store.setState({ outcome: 'offline' });

		await restartApp(device, { initialUrl: '/prompts' });
		await press('Career');

		expect(screen.getByText(/The offer arrived/)).toBeOnTheScreen();
	});
});

test('check 11: buying offline shows the offline message and changes nothing', async () => {
	const device = await openProScreen({ outcome: 'offline' });
	const settingsBefore = await getSettings(device.database);

	await press('Buy Pro');

	expect(
		screen.getByText('Purchasing needs a connection. Everything else works offline.'),
	).toBeOnTheScreen();
	expect(await getIsPro(device.database)).toBe(false);
	expect(await getSettings(device.database)).toEqual(settingsBefore);
});

test('the store is not contacted outside the Pro screen', async () => {
	const device = await renderApp();

	await selectTab('Prompts');
	await selectTab('Settings');
	await setAppState('background');
	await setAppState('active');
	await advanceTime(1);

	expect(device.billing.store.getState().requestCount).toBe(0);
});

test('the button is busy while the price loads', async () => {
	await openProScreen({ delayMs: STORE_DELAY_MS });

	expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
});

test('a missing price is explained', async () => {
	await openProScreen({ outcome: 'unavailable' });

	expect(screen.getByText(/The price isn’t available right now/)).toBeOnTheScreen();
});

test('an unavailable store is explained', async () => {
	await openProScreen({ outcome: 'unavailable' });

	await press('Buy Pro');

	expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
});

test('a cancelled checkout shows no message', async () => {
	await openProScreen({ outcome: 'cancelled' });

	await press('Buy for $9.99');

	expect(screen.queryByRole('alert')).toBeNull();
	expect(screen.getByRole('button', { name: 'Buy for $9.99' })).toBeEnabled();
});

test('a failure shows the store’s message, and Retry buys', async () => {
	const device = await openProScreen({ outcome: 'failed' });
	await press('Buy for $9.99');
	expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();

	device.billing.store.setState({ outcome: 'success' });
	await press('Retry');

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
});

test('a product that the account already owns unlocks Pro', async () => {
	await openProScreen({ transaction: 'finished' });

	await press('Buy for $9.99');

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
	expect(screen).toHavePathname('/prompts');
});

test('a Pro user sees their status and no Buy button', async () => {
	const device = await openProScreen();
	await press('Buy for $9.99');

	await restartApp(device, { initialUrl: '/pro' });

	expect(screen.getByText('Unlocked for good. Thank you.')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a double tap opens one checkout', async () => {
	const device = await openProScreen({ outcome: 'cancelled' });
	const buyButton = screen.getByRole('button', { name: 'Buy for $9.99' });

	fireEvent.press(buyButton);
	fireEvent.press(buyButton);
	await advanceTime(1000);

	expect(device.billing.store.getState().checkoutCount).toBe(1);
});

test('leaving the screen during the checkout still unlocks Pro, without navigating', async () => {
	const device = await openProScreen();
	device.billing.store.setState({ delayMs: STORE_DELAY_MS });
	await press('Buy for $9.99');
	await press('Close');
	await press('Money');

	await advanceTime(STORE_DELAY_MS);

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
	expect(screen).toHavePathname('/prompts/money');
});

test('after a failed entitlement write, Retry unlocks Pro without a second checkout', async () => {
	const device = await openProScreen();
	device.billing.store.setState({ delayMs: STORE_DELAY_MS });
	await press('Buy for $9.99');
	device.storage.setDiskFull(true);
	await advanceTime(STORE_DELAY_MS);
	expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();

	device.storage.setDiskFull(false);
	await press('Retry');

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
	expect(device.billing.store.getState().checkoutCount).toBe(1);
});

test('a payment made after the app was killed unlocks Pro at the next launch', async () => {
	const device = await createTestDevice();
	await updateSettings(device.database, { hasUnsettledPurchase: true });
	device.billing.completePayment();

	await renderApp({ device, initialUrl: '/prompts' });

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
	expect(countLockedCategories()).toBe(0);
});

describe('a pending purchase', () => {
	let device;

	beforeEach(async () => {
		device = await openProScreen({ outcome: 'pending' });
		await press('Buy for $9.99');
	});

	test('is explained and does not unlock Pro', async () => {
		expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
		expect(await getIsPro(device.database)).toBe(false);
	});

	test('unlocks Pro when the store reports the approval', async () => {
		act(() => device.billing.completePayment());
		await advanceTime(1);

		expect(await screen.findByRole('button', { name: 'Career' })).toBeOnTheScreen();
	});

	test('unlocks Pro on foreground if it was approved in the background', async () => {
		await press('Done');
		device.billing.store.setState({ transaction: 'paid' });

		await setAppState('active');

		expect(await screen.findByRole('button', { name: 'Career' })).toBeOnTheScreen();
	});
});
