import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ToggleChipProps {
	readonly text: string;
	/** The accessibility label. Defaults to `text`. */
	readonly label?: string;
	readonly count?: number;
	readonly icon?: LucideIcon;
	/** Without it the chip is a button, not a checkbox. */
	readonly isSelected?: boolean;
	readonly onPress: () => void;
}

/** The touch target is taller than the pill, which also spaces wrapped rows of chips. */
export function ToggleChip({
	text,
	label = text,
	count,
	icon,
	isSelected,
	onPress,
}: ToggleChipProps): ReactNode {
	const tone = isSelected ? 'background' : 'foreground';
	return (
		<Touchable
			role={isSelected === undefined ? 'button' : 'checkbox'}
			label={label}
			aria-checked={isSelected}
			onPress={() => onPress()}
			className="max-w-full justify-center py-1"
		>
			<View
				className={twJoin(
					'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
					isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
				)}
			>
				{icon && <Icon glyph={icon} size={14} tone={tone} />}
				<AppText variant="detail" tone={tone} numberOfLines={1} className="shrink">
					{text}
				</AppText>
				{count !== undefined && (
					<AppText variant="caption" tone={isSelected ? 'background' : 'muted'}>
						{count}
					</AppText>
				)}
			</View>
		</Touchable>
	);
}
