import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from './icon';

interface IconDiscProps {
	readonly icon: LucideIcon;
	readonly size?: 'large' | 'small';
	readonly tone?: 'muted' | 'realized' | 'danger';
}

/** An icon on a disc: large above a StatusMessage, small above a sheet title. */
export function IconDisc({ icon, size = 'large', tone = 'muted' }: IconDiscProps): ReactNode {
	return (
		<View
			className={twJoin(
				'items-center justify-center rounded-full',
				size === 'large' ? 'size-24' : 'size-14',
				tone === 'realized' ? 'bg-realized-soft' : 'bg-default',
			)}
		>
			<Icon glyph={icon} size={size === 'large' ? 38 : 28} tone={tone} />
		</View>
	);
}
