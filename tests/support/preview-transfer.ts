import { readFileSync } from 'node:fs';

/** Buys Pro from Settings, by way of the locked Export library row. */
export async function unlockLibraryExport(app) {
	await app.press(app.t('export.library'));
	await app.press(new RegExp(`^${app.t('pro.buyForPrice', { price: '.+' })}$`));
	await app.page.getByText(app.t('pro.unlocked')).waitFor();
}

/** Presses the button `name` and answers the file picker with the bytes in `buffer`. */
export async function pickBackupFile(app, name, buffer) {
	const pendingChooser = app.page.waitForEvent('filechooser');
	await app.press(name);
	await (
		await pendingChooser
	).setFiles({ name: 'picked', mimeType: 'application/octet-stream', buffer });
}

/** Downloads the file in the preview's share dialog, and closes the dialog. */
export async function downloadSharedFile(app) {
	const dialog = app.find('Share sheet', 'dialog');
	const pendingDownload = app.page.waitForEvent('download');
	await dialog.getByRole('link', { name: 'Download' }).click();
	const download = await pendingDownload;
	await dialog.getByRole('button', { name: 'Close' }).click();
	return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}
