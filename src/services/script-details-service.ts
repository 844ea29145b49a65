import { eq } from 'drizzle-orm';

import type { JournalDatabase } from '@/db/journal-database';
import { scripts } from '@/db/schema';
import { SCRIPT_TAG_LABELS } from '@/db/tag-queries';
import type { Script } from '@/types/script';

export type ScriptDetails = Pick<Script, 'createdAt' | 'realizedAt' | 'realizedNote' | 'tags'>;

/** Reads what is shown around a script's text, without loading its body. */
export async function getScriptDetails(
	database: JournalDatabase,
	id: string,
): Promise<ScriptDetails | null> {
	const { createdAt, realizedAt, realizedNote } = scripts;
	const details = await database.read((session) =>
		session
			.select({ createdAt, realizedAt, realizedNote, tags: SCRIPT_TAG_LABELS })
			.from(scripts)
			.where(eq(scripts.id, id))
			.get(),
	);
	return details ?? null;
}
