import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface StatusMessageProps {
	readonly picture: ReactNode;
	readonly title: string;
	readonly message: string;
	/** Buttons for what to do next. */
	readonly children?: ReactNode;
}

/** An empty, error or not-found state. */
export function StatusMessage({
	picture,
	title,
	message,
	children,
}: StatusMessageProps): ReactNode {
	return (
		<View className="w-full max-w-sm items-center gap-6 self-center px-6 py-8">
			{picture}
			<View className="gap-2">
				<AppText variant="messageTitle" className="text-center">
					{title}
				</AppText>
				<AppText tone="muted" className="text-center">
					{message}
				</AppText>
			</View>
			{children !== undefined && <View className="gap-3 self-stretch">{children}</View>}
		</View>
	);
}
