import {
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DatabaseError } from '@/db/database-error';
import { useDependencies } from '@/providers/dependencies-context';
import { useDatabase } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import {
	reconcileReminder,
	type ReminderChanges,
	type ReminderResult,
	updateReminder,
} from '@/services/reminder-service';

import { queryKeys } from './query-keys';
import { useLanguage } from './use-language';
import { useShowWriteError } from './use-show-write-error';

/** True from a refused or revoked permission until the permission is granted. */
export function useIsReminderPermissionDenied(): boolean {
	return useQuery({
		queryKey: queryKeys.reminderPermissionDenied,
		queryFn: () => false,
		initialData: false,
	}).data;
}

function useReminderMutation<Variables>(
	mutationFn: (variables: Variables) => Promise<ReminderResult>,
): UseMutationResult<ReminderResult, Error, Variables> {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const showToast = useShowToast();
	const showWriteError = useShowWriteError();
	return useMutation({
		mutationFn,
		onSuccess: ({ hasPermission, wasDenied }) => {
			if (hasPermission || wasDenied)
				queryClient.setQueryData(queryKeys.reminderPermissionDenied, wasDenied);
		},
		onError: (error) => {
			if (error instanceof DatabaseError) showWriteError(error);
			else showToast(t('reminder.failed'));
		},
		onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.settings }),
	});
}

export function useUpdateReminder(): UseMutationResult<ReminderResult, Error, ReminderChanges> {
	const { notifier } = useDependencies();
	const database = useDatabase();
	const language = useLanguage();
	return useReminderMutation((changes) => updateReminder(database, notifier, language, changes));
}

/** Returns a stable function that reschedules the reminder in the current language. */
export function useReconcileReminder(): () => void {
	const { notifier } = useDependencies();
	const database = useDatabase();
	const language = useLanguage();
	return useReminderMutation<void>(() => reconcileReminder(database, notifier, language)).mutate;
}
