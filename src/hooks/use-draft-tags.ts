import { useStore } from 'zustand';

import type { ScriptDraft } from '@/services/script-draft';
import type { TagLabel } from '@/types/tag';

import { useScriptDetails } from './use-script-details';
import { useTagsQuery } from './use-tags-query';

/** Returns the tags of `draft`, including a selection that is not stored yet. */
export function useDraftTags(draft: ScriptDraft): readonly TagLabel[] {
	const pendingTagIds = useStore(draft.store, (state) => state.pendingTagIds);
	const storedTags = useScriptDetails(draft)?.tags ?? [];
	const allTags = useTagsQuery().data ?? [];
	if (pendingTagIds === null) return storedTags;
	return pendingTagIds.flatMap((id) => allTags.find((tag) => tag.id === id) ?? []);
}
