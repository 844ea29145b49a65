import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANDSCAPES } from '@/constants/landscapes';
import { useIsPro } from '@/hooks/use-entitlement';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Landscape } from '../ui/landscape';
import { Touchable } from '../ui/touchable';

export function ProStatusCard(): ReactNode {
	const { t } = useTranslation();
	const status = t(useIsPro() ? 'pro.owned' : 'pro.offer');
	return (
		<Touchable
			label={t('pro.title')}
			aria-valuetext={status}
			onPress={() => router.navigate('/pro')}
			className="flex-row items-center gap-3 rounded-3xl bg-surface p-4 shadow-surface"
		>
			<Landscape palette={LANDSCAPES.morning} className="size-12 rounded-2xl" />
			<View className="flex-1">
				<AppText variant="heading">{t('pro.title')}</AppText>
				<AppText variant="detail" tone="muted">
					{status}
				</AppText>
			</View>
			<Icon glyph={ChevronRight} size={18} tone="muted" />
		</Touchable>
	);
}
