import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { useUniwind } from 'uniwind';

import type { Category, CategoryId } from '@/constants/categories';
import { LANDSCAPES } from '@/constants/landscapes';
import { listPrompts } from '@/services/prompt-service';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Landscape } from '../ui/landscape';
import { Touchable } from '../ui/touchable';

const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
	money: Coins,
	confidence: Flame,
	morning: Sunrise,
	career: Briefcase,
	health: Leaf,
	relationships: Heart,
	evening: Moon,
	'big-goals': Mountain,
};

const LAYOUT_CLASSES = {
	1: { card: 'w-full', banner: 'h-20' },
	2: { card: 'grow basis-[40%]', banner: 'aspect-[12/5]' },
	4: { card: 'grow basis-[21%]', banner: 'aspect-[4/3]' },
} as const;

export type ColumnCount = keyof typeof LAYOUT_CLASSES;

interface CategoryCardProps {
	readonly category: Category;
	readonly isLocked: boolean;
	readonly columnCount: ColumnCount;
	readonly onPress: () => void;
}

export function CategoryCard({
	category,
	isLocked,
	columnCount,
	onPress,
}: CategoryCardProps): ReactNode {
	const { t } = useTranslation();
	const isDark = useUniwind().theme === 'dark';
	const palette = LANDSCAPES[category.id];
	const [farHill, middleHill] = palette.hills;
	const name = t(category.nameKey);
	const promptCount = t('prompts.count', { count: listPrompts(category).length });

	return (
		<Touchable
			label={isLocked ? t('prompts.lockedLabel', { name }) : name}
			accessibilityHint={isLocked ? t('prompts.lockedHint') : promptCount}
			onPress={onPress}
			className={twJoin(
				'rounded-3xl bg-surface shadow-surface',
				LAYOUT_CLASSES[columnCount].card,
			)}
		>
			<Landscape
				palette={palette}
				className={twJoin('w-full rounded-t-3xl', LAYOUT_CLASSES[columnCount].banner)}
			/>
			{isLocked && (
				<View className="absolute top-2.5 left-2.5 size-7 items-center justify-center rounded-full bg-surface">
					<Icon glyph={Lock} size={14} />
				</View>
			)}
			<View className="flex-row items-center gap-2.5 py-2.5 pr-2 pl-3.5">
				<Icon glyph={CATEGORY_ICONS[category.id]} color={isDark ? farHill : middleHill} />
				<View className="flex-1">
					<AppText variant="bodyStrong">{name}</AppText>
					<AppText variant="caption" tone="muted">
						{promptCount}
					</AppText>
				</View>
			</View>
		</Touchable>
	);
}
