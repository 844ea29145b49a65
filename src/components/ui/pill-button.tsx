import { Spinner } from 'heroui-native/spinner';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

import { useThemeColor } from '@/hooks/use-theme-color';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const BUTTON_VARIANTS = {
	primary: { fillClass: 'bg-foreground', tone: 'background' },
	secondary: { fillClass: 'bg-default', tone: 'foreground' },
	danger: { fillClass: 'bg-danger', tone: 'background' },
	plain: { fillClass: '', tone: 'foreground' },
	quiet: { fillClass: '', tone: 'muted' },
} as const;

interface PillButtonProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: keyof typeof BUTTON_VARIANTS;
	readonly size?: 'large' | 'small';
	readonly icon?: LucideIcon;
	readonly isDisabled?: boolean;
	/** Shows a spinner and ignores presses. */
	readonly isBusy?: boolean;
	readonly className?: string;
}

export function PillButton({
	label,
	onPress,
	variant = 'primary',
	size = 'large',
	icon,
	isDisabled = false,
	isBusy = false,
	className,
}: PillButtonProps): ReactNode {
	const { fillClass, tone } = BUTTON_VARIANTS[variant];
	const spinnerColor = useThemeColor(tone);
	return (
		<Touchable
			label={label}
			onPress={() => onPress()}
			isDisabled={isDisabled || isBusy}
			aria-busy={isBusy}
			className={twJoin(
				'flex-row items-center justify-center gap-2 rounded-full py-2',
				size === 'large' ? 'min-h-13 px-6' : 'px-5',
				fillClass,
				isDisabled && 'opacity-40',
				className,
			)}
		>
			{isBusy && <Spinner size="sm" color={spinnerColor} aria-hidden />}
			{!isBusy && icon && <Icon glyph={icon} size={18} tone={tone} />}
			<AppText
				variant={size === 'large' ? 'bodyStrong' : 'detailStrong'}
				tone={tone}
				className="shrink text-center"
			>
				{label}
			</AppText>
		</Touchable>
	);
}
