import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isDiskFullError } from '@/db/database-error';
import { useShowToast } from '@/providers/toast-provider';

/** Returns a function that reports a failed database write in a toast. */
export function useShowWriteError(): (error: unknown) => void {
	const { t } = useTranslation();
	const showToast = useShowToast();
	return useCallback(
		(error) => showToast(t(isDiskFullError(error) ? 'common.diskFull' : 'common.writeFailed')),
		[showToast, t],
	);
}
