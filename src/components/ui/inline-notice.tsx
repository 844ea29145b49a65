import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';

export interface NoticeContent {
	readonly icon: LucideIcon;
	readonly title?: string;
	readonly message: string;
	readonly isError?: boolean;
}

/** A message that stays beside the control it is about, and is announced when it appears. */
export function InlineNotice({ icon, title, message, isError = false }: NoticeContent): ReactNode {
	useAnnouncement(title === undefined ? message : `${title}\n${message}`);
	return (
		<View role="alert" accessible className="flex-row gap-3 rounded-2xl bg-default p-4">
			<Icon glyph={icon} tone={isError ? 'danger' : 'foreground'} />
			<View className="flex-1 gap-0.5">
				{title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
				<AppText variant="detail" tone={title === undefined ? 'foreground' : 'muted'}>
					{message}
				</AppText>
			</View>
		</View>
	);
}
