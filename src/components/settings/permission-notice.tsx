import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowToast } from '@/providers/toast-provider';

import { InlineNotice } from '../ui/inline-notice';
import { PillButton } from '../ui/pill-button';

export function PermissionNotice(): ReactNode {
	const { t } = useTranslation();
	const showToast = useShowToast();
	return (
		<View className="gap-3 pb-4">
			<InlineNotice icon={BellOff} message={t('reminder.permissionDenied')} />
			<PillButton
				size="small"
				label={t('reminder.openSettings')}
				onPress={() =>
					void openSettings().catch(() => showToast(t('reminder.openSettingsFailed')))
				}
			/>
		</View>
	);
}
