import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORIES } from '@/constants/categories';
import { useIsPro } from '@/hooks/use-entitlement';
import { isCategoryLocked } from '@/services/prompt-service';

import { CategoryCard } from './category-card';
import { PageHeader } from '../layout/page-header';
import { ScrollPage } from '../layout/scroll-page';

/** Below this window width, at the default text size, the longest name does not fit half a row. */
const TWO_COLUMN_MIN_WIDTH = 360;

export function PromptsScreen(): ReactNode {
	const { t } = useTranslation();
	const isPro = useIsPro();
	const { width, fontScale } = useWindowDimensions();

	return (
		<ScrollPage>
			<PageHeader title={t('tabs.prompts')} subtitle={t('prompts.subtitle')} />
			<View className="flex-row flex-wrap gap-3">
				{CATEGORIES.map((category) => {
					const isLocked = isCategoryLocked(category, isPro);
					return (
						<CategoryCard
							key={category.id}
							category={category}
							isLocked={isLocked}
							isFullWidth={width / fontScale < TWO_COLUMN_MIN_WIDTH}
							onPress={() =>
								router.navigate(isLocked ? '/pro' : `/prompts/${category.id}`)
							}
						/>
					);
				})}
			</View>
		</ScrollPage>
	);
}
