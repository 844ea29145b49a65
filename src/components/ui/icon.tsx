import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColor } from '@/hooks/use-theme-color';

import type { Tone } from './app-text';

interface IconProps {
	readonly glyph: LucideIcon;
	readonly size?: number;
	readonly tone?: Tone;
	/** An illustration colour, used in place of `tone`. */
	readonly color?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
	glyph: Glyph,
	size = 20,
	tone = 'foreground',
	color,
}: IconProps): ReactNode {
	const toneColor = useThemeColor(tone);
	return (
		<View aria-hidden>
			<Glyph size={size} color={color ?? toneColor} strokeWidth={size < 18 ? 2 : 1.75} />
		</View>
	);
}
