import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { SPRING_CONFIG } from '@/constants/timing';

const THUMB_TRAVEL = 20;

/** Draws the state of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactNode {
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
	}));
	return (
		<View
			aria-hidden
			className={twJoin(
				'-my-0.5 h-7 w-12 rounded-full p-1',
				isOn ? 'bg-foreground' : 'bg-default',
			)}
		>
			<Animated.View style={thumbStyle}>
				<View className={twJoin('size-5 rounded-full', isOn ? 'bg-surface' : 'bg-muted')} />
			</Animated.View>
		</View>
	);
}
