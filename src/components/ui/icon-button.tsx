import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import type { Tone } from './app-text';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
	readonly icon: LucideIcon;
	readonly tone?: Tone;
}

export function IconButton({ icon, tone, className, ...props }: IconButtonProps): ReactNode {
	return (
		<Touchable
			className={twMerge('size-11 items-center justify-center rounded-full', className)}
			{...props}
		>
			<Icon glyph={icon} tone={tone} />
		</Touchable>
	);
}
