import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFaultyFiles } from '../../dev/fakes/faulty-files';
import { createNodeFiles } from '../../dev/node/node-files';

/** Returns faulty files on a new temporary directory. They also serve as English export options. */
export function createTestFiles() {
	const directory = mkdtempSync(join(tmpdir(), 'foretold-test-'));
	return {
		...createFaultyFiles(createNodeFiles(directory)),
		language: 'en',
		listFileNames: () =>
			readdirSync(directory, { recursive: true, withFileTypes: true })
				.filter((entry) => entry.isFile())
				.map((entry) => entry.name),
		deleteDirectory: () => rmSync(directory, { recursive: true, force: true }),
	};
}
