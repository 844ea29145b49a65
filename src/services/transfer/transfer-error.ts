import { isDiskFullError, unwrapQueryError } from '@/db/database-error';
import type { FileSharer, TemporaryFile } from '@/types/file-sharer';
import type { TransferFailureReason } from '@/types/transfer';

/** Carries no cause, because file errors contain titles and query errors contain journal text. */
export class TransferError extends Error {
	readonly reason: TransferFailureReason;

	constructor(reason: TransferFailureReason) {
		super(`Transfer failure: ${reason}`);
		this.name = 'TransferError';
		this.reason = reason;
	}
}

export function getFailureReason(error: unknown, fileSharer: FileSharer): TransferFailureReason {
	if (error instanceof TransferError) return error.reason;
	const isDiskFull = isDiskFullError(unwrapQueryError(error)) || fileSharer.isDiskFull();
	return isDiskFull ? 'disk-full' : 'unknown';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new TransferError('cancelled');
}

/** Runs `task`, which uses `file`. If it fails, deletes the file and throws a `TransferError`. */
export async function deleteFileOnFailure<Result>(
	fileSharer: FileSharer,
	file: TemporaryFile,
	task: () => Promise<Result>,
): Promise<Result> {
	try {
		return await task();
	} catch (error) {
		// Read first, since deleting the file frees the space whose absence explains the error.
		const reason = getFailureReason(error, fileSharer);
		await fileSharer.deleteFile(file);
		throw new TransferError(reason);
	}
}
