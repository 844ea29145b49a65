import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './app-text';

/** In a shorter window, or with larger text, the picture would push the buttons out of view. */
const PICTURE_MIN_WINDOW_HEIGHT = 660;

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
	const { height, fontScale } = useWindowDimensions();
	const hasRoomForPicture = height >= PICTURE_MIN_WINDOW_HEIGHT * fontScale;
	return (
		<View
			className={twJoin(
				'w-full max-w-sm items-center gap-6 self-center px-6',
				hasRoomForPicture ? 'py-8' : 'py-2',
			)}
		>
			{hasRoomForPicture && picture}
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
