import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORIES } from '@/constants/categories';
import { useIsPro } from '@/hooks/use-entitlement';
import { isCategoryLocked } from '@/services/prompt-service';

import { CategoryCard, type ColumnCount } from './category-card';
import { PageHeader } from '../layout/page-header';
import { ScrollPage } from '../layout/scroll-page';

/** Window widths at the default text size. Below 360, the longest name does not fit half a row. */
const TWO_COLUMN_MIN_WIDTH = 360;
const FOUR_COLUMN_MIN_WIDTH = 1000;

function getColumnCount(scaledWidth: number): ColumnCount {
	if (scaledWidth >= FOUR_COLUMN_MIN_WIDTH) return 4;
	return scaledWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

export function PromptsScreen(): ReactNode {
	const { t } = useTranslation();
	const isPro = useIsPro();
	const { width, fontScale } = useWindowDimensions();
	const columnCount = getColumnCount(width / fontScale);

	return (
		<ScrollPage className={columnCount === 4 ? 'max-w-5xl' : undefined}>
			<PageHeader title={t('tabs.prompts')} subtitle={t('prompts.subtitle')} />
			<View className="flex-row flex-wrap gap-3">
				{CATEGORIES.map((category) => {
					const isLocked = isCategoryLocked(category, isPro);
					return (
						<CategoryCard
							key={category.id}
							category={category}
							isLocked={isLocked}
							columnCount={columnCount}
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
