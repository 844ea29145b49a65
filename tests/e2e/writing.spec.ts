import { expect } from '@playwright/test';

import { test } from '../support/preview-app';
import { findSmallTargets } from '../support/touch-targets';

test('a tagged script is found by search and by tag after a restart', async ({ app, page }) => {
	await app.launch();
	await app.press('Blank page');
	await expect(app.find('Script', 'textbox')).toBeFocused();
	await page.keyboard.type('I signed the lease');
	await app.find('Script', 'textbox').blur();
	await app.press('Tags');
	await app.find('Find or add a tag', 'textbox').fill('home');
	await app.press('Done');
	await app.press('Back');
	await app.press('New script');
	await app.press('Blank page');
	await app.find('Script', 'textbox').fill('I ran the race');
	await app.press('Back');
	await expect(page.getByText('2 scripts · 0 realized')).toBeVisible();

	await app.launch();
	await app.find('Search scripts', 'searchbox').fill('LEAS');
	await expect(app.find('I ran the race')).toBeHidden();
	await expect(app.find('I signed the lease')).toBeVisible();
	await app.press('Clear search');
	await expect(app.find('I ran the race')).toBeVisible();
	await app.press('home', 'checkbox');
	await expect(app.find('I ran the race')).toBeHidden();
	await expect(app.find('I signed the lease')).toBeVisible();
});

test('the text does not move when the top bar hides', async ({ app, page }) => {
	await app.launch();
	await app.press('Blank page');
	const body = app.find('Script', 'textbox');
	const boxBefore = await body.boundingBox();
	await page.keyboard.type('I');
	await expect(app.find('Show toolbar')).toBeVisible();
	expect(await body.boundingBox()).toEqual(boxBefore);
});

test('the cursor stays mid-sentence through an autosave', async ({ app, page }) => {
	await app.launch();
	await app.press('Blank page');
	const body = app.find('Script', 'textbox');
	await body.fill('I signed the lease');
	await body.evaluate((element: HTMLTextAreaElement) => element.setSelectionRange(13, 13));
	await page.keyboard.type('new ');
	// The library is under the editor, and counts the script once the autosave has committed.
	await expect(page.getByText('1 script · 0 realized')).toBeAttached();
	await page.keyboard.type('long ');
	await expect(body).toHaveValue('I signed the new long lease');
});

test('pinyin composition continues through an autosave', async ({ app, page }) => {
	await app.launch();
	await app.press('Blank page');
	await expect(app.find('Script', 'textbox')).toBeFocused();
	const session = await page.context().newCDPSession(page);
	await session.send('Input.imeSetComposition', {
		text: 'xinjia',
		selectionStart: 6,
		selectionEnd: 6,
	});
	await expect(page.getByText('1 script · 0 realized')).toBeAttached();
	await session.send('Input.insertText', { text: '新家' });
	await expect(app.find('Script', 'textbox')).toHaveValue('新家');
});

test('a change of theme keeps the typed text', async ({ app, page }) => {
	await app.launch();
	await app.press('Blank page');
	await app.find('Script', 'textbox').fill('I got the keys');
	await page.emulateMedia({ colorScheme: 'dark' });
	await expect(app.find('Script', 'textbox')).toHaveCSS('color', 'rgb(247, 245, 241)');
	await expect(app.find('Script', 'textbox')).toHaveValue('I got the keys');
});

test('the controls of each tab and of the editor are at least 44 pt', async ({ app, page }) => {
	await app.launch();
	await app.addSampleScripts();
	for (const tab of ['prompts', 'settings', 'library'] as const) {
		await app.selectTab(tab);
		expect(await findSmallTargets(page)).toEqual([]);
	}
	await app.press('Promotion');
	await expect(app.find('Back')).toBeVisible();
	expect(await findSmallTargets(page)).toEqual([]);
});
