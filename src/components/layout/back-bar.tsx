import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/go-back';

import { IconButton } from '../ui/icon-button';

export function BackBar(): ReactNode {
	const { t } = useTranslation();
	return (
		<View className="w-full max-w-2xl self-center px-2 py-1">
			<IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
		</View>
	);
}
