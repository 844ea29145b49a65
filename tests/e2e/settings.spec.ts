import { expect } from '@playwright/test';

import { test } from '../support/preview-app';

test('the reminder is scheduled at the chosen time, and a tap opens a blank script', async ({
	app,
	page,
}) => {
	await app.launch('/settings');
	await app.press('Daily reminder', 'switch');
	await app.press('Time');
	await page.getByLabel('Reminder time').fill('07:30');

	await app.press('Control panel');
	await expect(page.getByText('Scheduled: 07:30 Time to script your day')).toBeVisible();
	await app.press('Tap the reminder');

	await expect(app.find('Script', 'textbox')).toBeEmpty();
});

test('the language and appearance apply at once and survive a reload', async ({ app, page }) => {
	await app.launch('/settings');
	await app.press('Appearance');
	await app.press('Dark', 'radio');
	await app.press('Language');
	await app.press('中文', 'radio');
	await expect(app.find('设置', 'heading')).toBeVisible();

	await app.launch();

	await expect(app.find('日记本', 'heading')).toBeVisible();
	await expect(page.locator('html')).toHaveClass(/dark/);
});
