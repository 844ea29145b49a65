import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from './scroll-page';
import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

interface FailureScreenProps {
	readonly title: string;
	readonly message: string;
	readonly onRetry: () => void | Promise<void>;
}

/** Takes the place of the whole app when it cannot start or a screen has thrown. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
	const { t } = useTranslation();
	const [isRetrying, startRetry] = useTransition();
	useEffect(() => SplashScreen.hide(), []);
	return (
		<ScrollPage className="justify-center">
			<StatusMessage
				picture={<IconDisc icon={CircleAlert} />}
				title={title}
				message={message}
			>
				<PillButton
					label={t('common.retry')}
					isBusy={isRetrying}
					onPress={() => startRetry(onRetry)}
				/>
			</StatusMessage>
		</ScrollPage>
	);
}
