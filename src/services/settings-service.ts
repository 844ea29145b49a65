import { getTableColumns } from 'drizzle-orm';

import { DatabaseError } from '@/db/database-error';
import type { DatabaseSession, JournalDatabase } from '@/db/journal-database';
import { settings } from '@/db/schema';
import type { Settings } from '@/types/settings';

const { id, ...SETTINGS_COLUMNS } = getTableColumns(settings);

async function selectSettings(session: DatabaseSession): Promise<Settings> {
	const row = await session.select(SETTINGS_COLUMNS).from(settings).get();
	if (!row) throw new DatabaseError('unknown', 'The settings table has no row');
	return row;
}

export function getSettings(database: JournalDatabase): Promise<Settings> {
	return database.read(selectSettings);
}

/** Stores `changes`, leaves the other fields as they are, and returns all settings. */
export function updateSettings(
	database: JournalDatabase,
	changes: Partial<Settings>,
): Promise<Settings> {
	return database.write(async (session) => {
		if (Object.values(changes).some((value) => value !== undefined)) {
			await session.update(settings).set(changes);
		}
		return selectSettings(session);
	});
}
