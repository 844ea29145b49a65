import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppliedSettings } from '@/hooks/use-applied-settings';
import type { StartupFailureReason } from '@/hooks/use-database-startup';

import { FailureScreen } from './failure-screen';

interface StartupFailureScreenProps {
	readonly reason: StartupFailureReason;
	readonly onRetry: () => Promise<void>;
}

export function StartupFailureScreen({ reason, onRetry }: StartupFailureScreenProps): ReactNode {
	const { t } = useTranslation();
	// The stored settings are in the database that did not open.
	const isReady = useAppliedSettings({ language: 'system', appearance: 'system' });
	if (!isReady) return null;
	return (
		<FailureScreen
			title={t('startup.title')}
			message={t(`startup.reasons.${reason}`)}
			onRetry={onRetry}
		/>
	);
}
