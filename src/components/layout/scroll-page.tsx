import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { SafeAreaFrame } from './safe-area-frame';

interface ScrollPageProps {
	/** Stays above the scrolling content, such as a BackBar. */
	readonly topBar?: ReactNode;
	/** Classes for the content column. */
	readonly className?: string;
	readonly children: ReactNode;
}

/** A scrolling screen whose content is one centred column of readable width. */
export function ScrollPage({ topBar, className, children }: ScrollPageProps): ReactNode {
	const { bottom } = useSafeAreaInsets();
	return (
		<SafeAreaFrame>
			{topBar}
			<ScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
			>
				<View
					className={twMerge(
						'w-full max-w-2xl grow gap-4 self-center p-4',
						topBar ? 'pt-0' : 'pt-3',
						className,
					)}
				>
					{children}
				</View>
			</ScrollView>
		</SafeAreaFrame>
	);
}
