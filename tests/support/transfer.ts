import { randomUUID } from 'node:crypto';

import { listScriptsByCreation } from '@/services/script-service';
import { listTags } from '@/services/tag-service';

import { buildImportedScript } from './service-fixtures';

/** Local noon, so that the written date is 7 October in every time zone. */
const CREATED_AT = new Date(2026, 9, 7, 12).toISOString();

/** Returns a script that both `importScripts` and the export functions take. */
export function buildScript(overrides = {}) {
	return buildImportedScript({
		id: randomUUID(),
		title: 'Promotion',
		body: 'They called me in after lunch.',
		createdAt: CREATED_AT,
		updatedAt: CREATED_AT,
		tags: [],
		...overrides,
	});
}

/** Returns scripts titled "Script 1" onwards, created a minute apart. */
export function buildNumberedScripts(count) {
	return Array.from({ length: count }, (_, index) =>
		buildScript({
			title: `Script ${index + 1}`,
			createdAt: new Date(Date.parse(CREATED_AT) + index * 60_000).toISOString(),
		}),
	);
}

/** Returns every field of every script and tag. */
export async function readLibrary(database) {
	const { scripts } = await listScriptsByCreation(database, { cursor: null, limit: 100_000 });
	return { scripts, tags: await listTags(database) };
}

/** Returns transfer options that cancel at the first progress report of `phase`. */
export function cancelDuringPhase(phase) {
	const controller = new AbortController();
	return {
		signal: controller.signal,
		onProgress(progress) {
			if (progress.phase === phase) controller.abort();
		},
	};
}
