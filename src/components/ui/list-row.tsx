import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextBadge } from './text-badge';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
	readonly label: string;
	readonly description?: string;
	readonly icon?: LucideIcon;
	/** The current setting, shown at the end of the row. */
	readonly value?: string;
	readonly badge?: string;
	/** Replaces the chevron. Null leaves the end of the row empty. */
	readonly accessory?: ReactNode;
	readonly isDestructive?: boolean;
	readonly isDisabled?: boolean;
	/** Without it the row is not a control. */
	readonly onPress?: () => void;
}

/** A row of a GroupedList or of a menu in a sheet. */
export function ListRow({
	label,
	description,
	icon,
	value,
	badge,
	onPress,
	accessory = onPress && <Icon glyph={ChevronRight} size={18} tone="muted" />,
	isDestructive = false,
	isDisabled = false,
	...accessibilityProps
}: ListRowProps): ReactNode {
	const className = twJoin(
		'min-h-12 flex-row items-center gap-3 py-3',
		isDisabled && 'opacity-40',
	);
	const content = (
		<>
			{icon && <Icon glyph={icon} tone={isDestructive ? 'danger' : 'muted'} />}
			{/* With large text, the value moves to its own line so that no word breaks. */}
			<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
				<View className="shrink grow">
					<AppText tone={isDestructive ? 'danger' : 'foreground'}>{label}</AppText>
					{description !== undefined && (
						<AppText variant="detail" tone="muted">
							{description}
						</AppText>
					)}
				</View>
				{value !== undefined && (
					<AppText variant="detail" tone="muted">
						{value}
					</AppText>
				)}
			</View>
			{badge !== undefined && <TextBadge text={badge} />}
			{accessory}
		</>
	);

	if (onPress === undefined) return <View className={className}>{content}</View>;
	return (
		<Touchable
			label={label}
			aria-valuetext={value ?? badge}
			accessibilityHint={description}
			isDisabled={isDisabled}
			onPress={() => onPress()}
			className={className}
			{...accessibilityProps}
		>
			{content}
		</Touchable>
	);
}
