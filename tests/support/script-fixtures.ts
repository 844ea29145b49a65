import { randomUUID } from 'node:crypto';

import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { importScripts, listScriptsByCreation } from '@/services/script-service';

import { createTestDevice, renderApp } from './render-app';

const FIRST_SCRIPT_TIME = Date.parse('2026-10-07T12:00:00Z');

/** Launches the app on a library of `scripts`, which are given in list order, newest first. */
export async function renderLibrary(scripts, options = {}) {
	const device = await createTestDevice();
	await importScripts(
		device.database,
		scripts.map((script, index) => {
			const timestamp = new Date(FIRST_SCRIPT_TIME - index * 1000).toISOString();
			return {
				id: randomUUID(),
				title: '',
				body: '',
				categoryId: null,
				promptId: null,
				realizedAt: null,
				realizedNote: null,
				createdAt: timestamp,
				updatedAt: timestamp,
				tagNames: [],
				...script,
			};
		}),
	);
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
