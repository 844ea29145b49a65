import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills a screen with the background and keeps `children` clear of the top and side insets. */
export function SafeAreaFrame({ children }: { readonly children: ReactNode }): ReactNode {
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
		>
			{children}
		</View>
	);
}
