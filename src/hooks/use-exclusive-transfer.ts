import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timing';
import { useShowToast } from '@/providers/toast-provider';

const TRANSFER_MUTATION_KEY = ['transfer'];

type Transfer = () => Promise<void>;

/**
 * Returns a function that runs `transfer` unless another is running anywhere in the app, since
 * Android allows one share sheet at a time. A double tap is ignored; a later tap gets a toast.
 */
export function useExclusiveTransfer(): (transfer: Transfer) => Promise<void> {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const queryClient = useQueryClient();
	const { mutateAsync } = useMutation({
		mutationKey: TRANSFER_MUTATION_KEY,
		mutationFn: (transfer: Transfer) => transfer(),
	});

	return async (transfer) => {
		const running = queryClient
			.getMutationCache()
			.find({ mutationKey: TRANSFER_MUTATION_KEY, status: 'pending' });
		if (!running) {
			await mutateAsync(transfer);
		} else if (Date.now() - running.state.submittedAt > DOUBLE_TAP_INTERVAL_MS) {
			showToast(t('export.busy'));
		}
	};
}
