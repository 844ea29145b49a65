import type { FileSharer, TemporaryFile } from '@/types/file-sharer';

import { throwIfCancelled, TransferError } from './transfer-error';

const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_MS_PER_CHARACTER = 0.06;

/**
 * Prints `html`, giving up on cancellation or after a timeout that grows with its length. The
 * renderer cannot be stopped, so a late file stays until the next launch deletes it.
 */
export async function printWithTimeout(
	fileSharer: FileSharer,
	{
		name,
		html,
		signal,
	}: { readonly name: string; readonly html: string; readonly signal?: AbortSignal },
): Promise<TemporaryFile> {
	throwIfCancelled(signal);
	const timeoutMs = BASE_TIMEOUT_MS + html.length * TIMEOUT_MS_PER_CHARACTER;
	let timer: ReturnType<typeof setTimeout> | undefined;
	const interruption = new Promise<never>((_, reject) => {
		timer = setTimeout(() => reject(new TransferError('print-timeout')), timeoutMs);
		signal?.addEventListener('abort', () => reject(new TransferError('cancelled')));
	});
	try {
		return await Promise.race([fileSharer.printPdf(name, html), interruption]);
	} finally {
		clearTimeout(timer);
	}
}
