import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { saveEntitlement } from '@/services/entitlement-service';
import { importScripts, listScriptsByCreation } from '@/services/script-service';

import { createTestDevice, renderApp } from './render-app';
import { buildImportedScript } from './service-fixtures';

/** Launches the app on a library of `scripts`, which are given in list order, newest first. */
export async function renderLibrary(scripts, { isPro = false, ...options } = {}) {
	const device = await createTestDevice();
	await importScripts(
		device.database,
		scripts.map((script, index) =>
			buildImportedScript({ id: randomUUID(), savedAfterMs: -index * 1000, ...script }),
		),
	);
	if (isPro) {
		const purchasedAt = new Date().toISOString();
		await saveEntitlement(device.database, {
			purchaseId: '1',
			receiptSignature: null,
			purchasedAt,
		});
	}
	return renderApp({ ...options, device });
}

/** Returns the stored scripts, oldest first. */
export async function readScripts(device) {
	return (await listScriptsByCreation(device.database, { cursor: null, limit: 1000 })).scripts;
}

export async function readBodies(device) {
	return (await readScripts(device)).map((script) => script.body);
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellTop(element) {
	const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
	return position === 'absolute' ? top : getCellTop(element.parent);
}

/** Returns the headings of the rendered library rows. Only rows have accessibility actions. */
export function getRowHeadings() {
	return screen
		.queryAllByRole('button')
		.filter((button) => button.props.accessibilityActions?.length > 0)
		.sort((first, second) => getCellTop(first) - getCellTop(second))
		.map((button) => button.props.accessibilityLabel);
}

/** Returns the name and text of each file that reached the share sheet. */
export function readSharedFiles(device) {
	return device.files.sharedFiles.map(({ name, uri }) => ({
		name,
		text: readFileSync(uri, 'utf8'),
	}));
}
