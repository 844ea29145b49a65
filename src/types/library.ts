import type { TagLabel } from './tag';

export type StatusFilter = 'all' | 'open' | 'realized';

export interface LibraryFilter {
	/** Search text as typed. */
	readonly query: string;
	/** A script matches only if it has every one of these tags. */
	readonly tagIds: readonly string[];
	readonly status: StatusFilter;
}

export interface TextSegment {
	readonly text: string;
	readonly isMatch: boolean;
}

export interface LibraryRow {
	readonly id: string;
	/** Unique per script. The library is in descending order of this key. */
	readonly sortKey: number;
	/** The title or, without one, the body's first line. Empty if the script has neither. */
	readonly heading: readonly TextSegment[];
	readonly snippet: readonly TextSegment[];
	readonly wordCount: number;
	readonly isRealized: boolean;
	/** ISO 8601 instant in UTC. */
	readonly updatedAt: string;
	readonly tags: readonly TagLabel[];
}

export interface LibraryPage {
	readonly rows: readonly LibraryRow[];
	/** The next page holds rows whose `sortKey` is below this value. Null on the last page. */
	readonly nextCursor: number | null;
}

export interface LibraryStats {
	readonly scriptCount: number;
	readonly realizedCount: number;
}
