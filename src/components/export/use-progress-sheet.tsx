import { createStore } from 'zustand/vanilla';

import { useOverlayActions } from '@/providers/overlay-provider';
import { throwIfCancelled } from '@/services/transfer/transfer-error';
import type { TransferKind, TransferOptions, TransferProgress } from '@/types/transfer';

import { TransferProgressSheet } from './transfer-progress-sheet';

/** A quick transfer gets no sheet, and a sheet that opens stays long enough to be read. */
const OPEN_DELAY_MS = 200;
const MIN_VISIBLE_MS = 700;

type RunWithProgress = <Result>(
	kind: TransferKind,
	transfer: (options: TransferOptions) => Promise<Result>,
) => Promise<Result>;

function waitForDuration(durationMs: number): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a function that runs `transfer` under a progress sheet, and settles once that closes. */
export function useProgressSheet(): RunWithProgress {
	const { presentSheet } = useOverlayActions();

	return async (kind, transfer) => {
		const controller = new AbortController();
		const progressStore = createStore<TransferProgress | null>(() => null);
		const pendingResult = transfer({
			signal: controller.signal,
			onProgress: progressStore.setState,
		});

		const isSlow = await Promise.race([
			pendingResult.then(() => false),
			waitForDuration(OPEN_DELAY_MS).then(() => true),
		]);
		if (isSlow) {
			await presentSheet(
				(close) => {
					void Promise.allSettled([pendingResult, waitForDuration(MIN_VISIBLE_MS)]).then(
						() => close(),
					);
					return (
						<TransferProgressSheet
							kind={kind}
							progressStore={progressStore}
							onCancel={() => controller.abort()}
						/>
					);
				},
				{ isDismissible: false },
			);
		}
		throwIfCancelled(controller.signal);
		return pendingResult;
	};
}
