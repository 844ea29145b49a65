// A process that saves and indexes without pause until it is killed. It prints the number of each
// save after `saveScript` resolves. Arguments: the database path and the first number.
import '../../dev/node/register-sql-loader';

import { writeSync } from 'node:fs';

import { indexPendingScripts } from '@/services/search-index-service';

import { buildRevisionBody, saveTestScript } from './service-fixtures';
import { openTestDatabase } from './test-database';
import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';

async function saveUntilKilled(path, firstRevision) {
	const database = await openTestDatabase(openBetterSqliteConnection(path));
	for (let revision = firstRevision; ; revision += 1) {
		await saveTestScript(database, {
			id: 'script',
			title: String(revision),
			body: buildRevisionBody(revision),
			wordCount: revision,
			savedAfterMs: revision,
		});
		writeSync(process.stdout.fd, `${revision}\n`);
		if (revision % 4 === 0) await indexPendingScripts(database);
	}
}

void saveUntilKilled(process.argv[2], Number(process.argv[3]));
