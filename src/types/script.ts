import type { TagLabel } from './tag';

export interface ScriptText {
	readonly title: string;
	readonly body: string;
}

/** The prompt that a script was started from. Both fields are null for a blank page. */
export interface ScriptOrigin {
	readonly categoryId: string | null;
	readonly promptId: string | null;
}

export interface Script extends ScriptText, ScriptOrigin {
	readonly id: string;
	readonly wordCount: number;
	readonly isRealized: boolean;
	/** Calendar date as `YYYY-MM-DD`, independent of the time zone. */
	readonly realizedAt: string | null;
	readonly realizedNote: string | null;
	/** ISO 8601 instant in UTC. */
	readonly createdAt: string;
	/** ISO 8601 instant in UTC of the last change to the title or body. */
	readonly updatedAt: string;
	readonly tags: readonly TagLabel[];
}

export interface Realization {
	/** Calendar date as `YYYY-MM-DD`. */
	readonly date: string;
	readonly note: string;
}
