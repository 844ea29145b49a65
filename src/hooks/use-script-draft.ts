import { useDebouncedCallback } from 'use-debounce';

import { AUTOSAVE_DEBOUNCE_MS, AUTOSAVE_MAX_WAIT_MS } from '@/constants/timing';
import type { ScriptDraft } from '@/services/script-draft';

interface DraftEditing {
	readonly editTitle: (title: string) => void;
	readonly editBody: (body: string) => void;
}

/** Returns handlers that report typed text to `draft` and autosave it. Neither sets React state. */
export function useScriptDraft(draft: ScriptDraft): DraftEditing {
	const scheduleSave = useDebouncedCallback(() => void draft.save(), AUTOSAVE_DEBOUNCE_MS, {
		maxWait: AUTOSAVE_MAX_WAIT_MS,
		flushOnExit: true,
	});
	return {
		editTitle(title) {
			draft.setTitle(title);
			scheduleSave();
		},
		editBody(body) {
			draft.setBody(body);
			scheduleSave();
		},
	};
}
