import { expect } from '@playwright/test';

import { SCRIPT_SEPARATOR } from '@/services/transfer/text-document';

import { PreviewApp, test } from '../support/preview-app';
import {
	downloadSharedFile,
	pickBackupFile,
	unlockLibraryExport,
} from '../support/preview-transfer';

test('a new script exports as text from the editor', async ({ app }) => {
	await app.launch();
	await app.press('Blank page');
	await app.find('Title', 'textbox').fill('Promotion');
	await app.find('Script', 'textbox').fill('I said yes');
	await app.find('Script', 'textbox').blur();

	await app.press('Share and more');
	await app.press('Export text');

	const file = await downloadSharedFile(app);
	expect(file.name).toMatch(/^Promotion-\d{4}-\d\d-\d\d\.txt$/);
	expect(String(file.content)).toContain('Promotion\n\nI said yes\n');
});

test.describe('with Pro', () => {
	test.beforeEach(async ({ app }) => {
		await app.launch('/settings');
		await app.addSampleScripts();
		await unlockLibraryExport(app);
		await app.press('Export library');
	});

	test('the library exports as text', async ({ app }) => {
		await app.press('Plain text');

		const file = await downloadSharedFile(app);
		expect(String(file.content).split(SCRIPT_SEPARATOR)).toHaveLength(30);
	});

	test('the library exports as pages for a PDF', async ({ app }) => {
		await app.press('PDF');

		const file = await downloadSharedFile(app);
		expect(String(file.content).match(/<article>/g)).toHaveLength(30);
	});
});

test('a backup restores into an empty library on another device', async ({ app, browser }) => {
	await app.launch('/settings');
	await app.addSampleScripts();
	await app.press('Back up');
	const backup = await downloadSharedFile(app);
	const otherApp = new PreviewApp(await browser.newPage(), 'en');
	await otherApp.launch('/settings');

	await pickBackupFile(otherApp, 'Restore a backup', backup.content);

	await expect(otherApp.find('Backup restored', 'heading')).toBeVisible();
	await otherApp.press('Done');
	await otherApp.selectTab('library');
	await expect(otherApp.page.getByText(/^30 scripts ·/)).toBeVisible();
	await otherApp.page.close();
});
