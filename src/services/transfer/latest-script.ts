import type { JournalDatabase } from '@/db/journal-database';
import type { ExportedScript } from '@/types/transfer';

import type { DraftManager } from '../draft-manager';
import { getScript } from '../script-service';
import { listTags } from '../tag-service';

/** Saves all drafts, then returns script `id` with any text and tags that could not be saved. */
export async function getLatestScript(
	database: JournalDatabase,
	draftManager: DraftManager,
	id: string,
): Promise<ExportedScript | null> {
	await draftManager.saveAllDrafts();
	const storedScript = await getScript(database, id);
	const draft = draftManager.getDraft(id);
	if (!draft) return storedScript;

	const { pendingTagIds } = draft.store.getState();
	return {
		...draft.getText(),
		tags: pendingTagIds
			? (await listTags(database)).filter((tag) => pendingTagIds.includes(tag.id))
			: (storedScript?.tags ?? []),
		realizedAt: storedScript?.realizedAt ?? null,
		realizedNote: storedScript?.realizedNote ?? null,
		createdAt: storedScript?.createdAt ?? draft.createdAt.toISOString(),
	};
}
