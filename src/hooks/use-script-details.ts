import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/providers/journal-provider';
import { getScriptDetails, type ScriptDetails } from '@/services/script-details-service';
import type { ScriptDraft } from '@/services/script-draft';

import { queryKeys } from './query-keys';

/** Reads the dates, note and tags of the script of `draft`. Null while it has no row. */
export function useScriptDetails(draft: ScriptDraft): ScriptDetails | null {
	const database = useDatabase();
	const { data } = useQuery<ScriptDetails | null>({
		queryKey: queryKeys.script(draft.id),
		queryFn: () => getScriptDetails(database, draft.id),
		placeholderData: draft.openingScript,
		gcTime: 0,
	});
	return data ?? null;
}
