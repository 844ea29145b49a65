import type { Script } from './script';

export type TransferKind = 'export' | 'backup' | 'restore';

/** The fields that a text or PDF file shows. */
export type ExportedScript = Pick<
	Script,
	'title' | 'body' | 'tags' | 'realizedAt' | 'realizedNote' | 'createdAt'
>;

export type TransferFailureReason =
	| 'cancelled'
	| 'disk-full'
	| 'empty-library'
	| 'pdf-too-large'
	| 'print-timeout'
	| 'backup-empty'
	| 'backup-foreign'
	| 'backup-damaged'
	| 'backup-newer-version'
	| 'backup-invalid-rows'
	| 'unknown';

export interface TransferProgress {
	/** A restore has a `checking` pass before it copies, and a PDF is `printing` afterwards. */
	readonly phase: 'checking' | 'copying' | 'printing';
	readonly completedCount: number;
	readonly totalCount: number;
}

export interface TransferOptions {
	readonly signal?: AbortSignal;
	readonly onProgress?: (progress: TransferProgress) => void;
}

/** Each script in a backup is counted in exactly one field. */
export interface RestoreSummary {
	readonly addedCount: number;
	readonly existingCount: number;
	/** Scripts that were there and gained a tag, a realized date or a note. */
	readonly updatedCount: number;
	/** Scripts added beside a different version of themselves. */
	readonly conflictCount: number;
}
