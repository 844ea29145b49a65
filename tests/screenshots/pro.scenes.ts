import { defineScene } from './scene';
import { FAKE_PRICE } from '../../dev/fakes/fake-billing';

async function openProScreen(app) {
	await app.selectTab('settings');
	await app.press(app.t('pro.title'));
}

function getBuyLabel(app) {
	return app.t('pro.buyForPrice', { price: FAKE_PRICE });
}

defineScene('pro-purchase', async (app, capture) => {
	const { t } = app;
	await app.setOutcome('Store speed: slow');
	await openProScreen(app);
	await capture('pro-price-loading');
	await app.find(getBuyLabel(app)).waitFor();
	await capture('pro');
	await app.press(getBuyLabel(app));
	await capture('pro-buying');
	await app.page.getByText(t('pro.unlocked'), { exact: true }).waitFor();
	await capture('pro-unlocked');
	await app.press(t('pro.title'));
	await capture('pro-owned');
});

defineScene('pro-failures', async (app, capture) => {
	const { t } = app;
	await app.setOutcome('Store outcome: offline');
	await openProScreen(app);
	await capture('pro-price-unavailable');
	await app.press(t('pro.buy'));
	await capture('pro-offline');
	await app.setOutcome('Database disk: full');
	await app.press(t('pro.buy'));
	await capture('pro-not-started');
	await app.setOutcome('Database disk: free');

	for (const outcome of ['unavailable', 'failed', 'pending']) {
		await app.setOutcome(`Store outcome: ${outcome}`);
		await app.press(t('common.retry'));
		await capture(`pro-${outcome}`);
	}

	await app.press(t('common.done'));
	await app.press(t('pro.title'));
	await app.setOutcome('Store transaction: paid');
	await app.setOutcome('Database disk: full');
	await app.press(getBuyLabel(app));
	await capture('pro-not-saved');
});

defineScene('pro-restore', async (app, capture) => {
	const { t } = app;
	const emailField = app.find(t('restorePurchase.email'), 'textbox');
	await app.setOutcome('Other codes: redeemable');
	await openProScreen(app);
	await app.press(t('restorePurchase.title'));
	await capture('pro-restore');

	await emailField.fill('writer@');
	await app.press(t('restorePurchase.submit'));
	await capture('pro-restore-invalid-email');
	await emailField.fill('someone@example.com');
	await app.press(t('restorePurchase.submit'));
	await capture('pro-restore-not-found');
	await app.find(t('restorePurchase.code'), 'textbox').fill('GIFT-CODE');
	await app.press(t('restorePurchase.submit'));
	await capture('pro-restore-redeeming');
});
