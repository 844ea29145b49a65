import { readFileSync } from 'node:fs';

import { saveEntitlement } from '@/services/entitlement-service';
import { importScripts } from '@/services/script-service';

import { createTestDevice, renderApp } from './render-app';

/** Launches the app at `initialUrl` on a library of `scripts`. */
export async function renderWithScripts(scripts, { isPro = false, ...options } = {}) {
	const device = await createTestDevice();
	await importScripts(device.database, scripts);
	if (isPro) {
		await saveEntitlement(device.database, {
			purchaseId: 'purchase-1',
			receiptSignature: null,
			purchasedAt: new Date().toISOString(),
		});
	}
	return renderApp({ ...options, device });
}

/** Returns the name and text of each file that reached the share sheet. */
export function readSharedFiles(device) {
	return device.files.sharedFiles.map(({ name, uri }) => ({
		name,
		text: readFileSync(uri, 'utf8'),
	}));
}
