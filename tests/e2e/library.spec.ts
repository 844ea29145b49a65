import { expect } from '@playwright/test';

import { test } from '../support/preview-app';

/** The 92nd of the 100 samples, which is on the second page. */
const DEEP_HEADING = 'Promotion 7';

async function scrollToDeepRow(app) {
	await app.launch();
	await app.addSampleScripts('100 scripts');
	await app.page.mouse.move(200, 500);
	await expect(async () => {
		await app.page.mouse.wheel(0, 500);
		await expect(app.find(DEEP_HEADING)).toBeInViewport({ ratio: 1, timeout: 200 });
	}).toPass({ intervals: [0] });
}

test('scrolling loads further pages', async ({ app }) => {
	await scrollToDeepRow(app);
	await expect(app.find(DEEP_HEADING)).toBeVisible();
});

test('the scroll position survives a visit to the editor', async ({ app }) => {
	await scrollToDeepRow(app);
	await app.press(DEEP_HEADING);
	await app.press('Back');
	await expect(app.find(DEEP_HEADING)).toBeInViewport();
});

test('a long press deletes a script, and Undo brings it back', async ({ app }) => {
	await app.launch();
	await app.addSampleScripts();
	await app.longPress('Promotion');
	await app.press('Delete');
	await app.find('Cancel').waitFor();
	await app.press('Delete');
	await expect(app.find('Promotion')).toBeHidden();
	await app.press('Undo');
	await expect(app.find('Promotion')).toBeVisible();
});

test('a toast leaves the rest of the screen usable', async ({ app }) => {
	await app.launch();
	await app.press('Blank page');
	await app.press('Mark realized');
	await app.page.getByText('Write a few words first').waitFor();
	// A forced click does not wait for a covering element to go away.
	await app.find('Tags').click({ force: true });
	await expect(app.find('Find or add a tag', 'textbox')).toBeVisible();
});

test.describe('viewed in Los Angeles', () => {
	test.use({ timezoneId: 'America/Los_Angeles' });

	test('a realized date is the day that was picked', async ({ app, page }) => {
		await app.launch();
		await app.addSampleScripts();
		await app.press('The flat by the river');
		await app.press('Mark realized');
		await app.press('Realized on');
		await page.locator('input[type=date]').fill('2025-03-01');
		await app.press('Mark realized');
		await expect(page.getByText('Realized 1 March 2025')).toBeVisible();
	});
});

test('resizing from two panes to one keeps the text', async ({ app, page }) => {
	await page.setViewportSize({ width: 1180, height: 820 });
	await app.launch();
	await app.press('Blank page');
	await app.find('Script', 'textbox').fill('海边的家');
	await page.setViewportSize({ width: 390, height: 844 });
	await expect(app.find('Back')).toBeVisible();
	await expect(app.find('Script', 'textbox')).toHaveValue('海边的家');
});
