import { expect } from '@playwright/test';

import { test } from '../support/preview-app';

test('buying Pro unlocks a category whose prompt starts a script, also after a reload', async ({
	app,
	page,
}) => {
	await app.launch();
	await app.selectTab('prompts');
	await app.press('Career, locked');
	await app.press('Buy for $9.99');
	await expect(page.getByText('Pro unlocked')).toBeVisible();

	await app.launch('/prompts');
	await app.press('Career');
	await app.press('I asked for the raise, let the silence sit, and heard');
	await expect(app.find('Script', 'textbox')).toBeFocused();
	await page.keyboard.type('yes.');

	await expect(app.find('Script', 'textbox')).toHaveValue(
		'I asked for the raise, let the silence sit, and heard yes.',
	);
});
