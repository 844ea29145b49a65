import { screen } from 'expo-router/testing-library';

import { getIsPro } from '@/services/entitlement-service';

import { TEST_CODE, TEST_EMAIL } from '../../dev/fakes/fake-billing';
import { setAppState } from '../support/device-events';
import { advanceTime, renderApp } from '../support/render-app';
import { enterText, press } from '../support/user-actions';

async function openRestoreForm(billingState = {}) {
	const device = await renderApp({ initialUrl: '/settings' });
	device.billing.store.setState(billingState);
	await press('Restore purchase');
	return device;
}

async function submitForm(email, code) {
	await enterText('Purchase e-mail (optional)', email);
	await enterText('Code (optional)', code);
	await press('Restore');
}

test('the test pair unlocks Pro and closes the form', async () => {
	await openRestoreForm();

	await submitForm(TEST_EMAIL, TEST_CODE);

	expect(await screen.findByText('Unlocked. Thank you.')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Code (optional)')).toBeNull();
});

test('empty fields restore the store account’s purchase', async () => {
	await openRestoreForm({ transaction: 'finished' });

	await press('Restore');

	expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
});

test('a restore from the Pro screen returns to where the user was', async () => {
	await renderApp({ initialUrl: '/prompts' });
	await press('Career, locked');
	await press('Restore purchase');

	await submitForm(TEST_EMAIL, TEST_CODE);

	expect(await screen.findByRole('button', { name: 'Career' })).toBeOnTheScreen();
});

test('a wrong code names the account to sign in to', async () => {
	const device = await openRestoreForm();

	await submitForm(TEST_EMAIL, 'WRONG');

	expect(screen.getByText(/Sign in to the store as writer@example.com/)).toBeOnTheScreen();
	expect(await getIsPro(device.database)).toBe(false);
});

test('a malformed address is refused before the store is asked', async () => {
	const device = await openRestoreForm();

	await submitForm('writer@', TEST_CODE);

	expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
	expect(device.billing.store.getState().requestCount).toBe(0);
});

test('offline, the form shows the offline message', async () => {
	await openRestoreForm({ outcome: 'offline' });

	await submitForm(TEST_EMAIL, TEST_CODE);

	expect(screen.getByText(/Purchasing needs a connection/)).toBeOnTheScreen();
});

test('a code redeemed in the store unlocks Pro on return', async () => {
	const device = await openRestoreForm({ isRedemptionEnabled: true });
	await submitForm('', 'GIFT');
	expect(screen.getByText('Finish in the store')).toBeOnTheScreen();

	device.billing.store.setState({ transaction: 'paid' });
	await setAppState('active');
	await advanceTime(1);

	expect(await screen.findByText('Unlocked. Thank you.')).toBeOnTheScreen();
});
