import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

/** A small pill that is not a control, such as a tag name or "Pro". */
export function TextBadge({ text }: { readonly text: string }): ReactNode {
	return (
		<View className="max-w-full shrink rounded-full bg-default px-2 py-0.5">
			<AppText variant="caption" numberOfLines={1}>
				{text}
			</AppText>
		</View>
	);
}
