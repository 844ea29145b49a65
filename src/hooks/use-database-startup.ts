import { useEffect, useState } from 'react';

import { DatabaseError } from '@/db/database-error';
import { type JournalDatabase, openJournalDatabase } from '@/db/journal-database';
import { useDependencies } from '@/providers/dependencies-context';
import type { AppDependencies } from '@/types/app-dependencies';

export type StartupFailureReason = DatabaseError['reason'];

type DatabaseStartup =
	| { readonly status: 'opening' }
	| { readonly status: 'open'; readonly database: JournalDatabase }
	| { readonly status: 'failed'; readonly reason: StartupFailureReason };

async function startDatabase(dependencies: AppDependencies): Promise<DatabaseStartup> {
	try {
		const connection = await dependencies.openConnection();
		const { generateUuid } = dependencies;
		return {
			status: 'open',
			database: await openJournalDatabase({ connection, generateUuid }),
		};
	} catch (error) {
		return {
			status: 'failed',
			reason: error instanceof DatabaseError ? error.reason : 'unknown',
		};
	}
}

/** Opens the database. `retry` opens it again after a failure. */
export function useDatabaseStartup(): { startup: DatabaseStartup; retry: () => Promise<void> } {
	const dependencies = useDependencies();
	const [startup, setStartup] = useState<DatabaseStartup>({ status: 'opening' });

	useEffect(() => {
		void startDatabase(dependencies).then(setStartup);
	}, [dependencies]);

	return { startup, retry: () => startDatabase(dependencies).then(setStartup) };
}
