import { type ReactNode, useEffect, useRef } from 'react';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withSpring,
	withTiming,
} from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/timing';

interface SpringInProps {
	readonly isVisible: boolean;
	/** Identifies the script. A recycled list cell that shows another script does not animate. */
	readonly scriptId: string;
	readonly children: ReactNode;
}

/** Shows `children` while `isVisible`, and springs them in when that turns true for one script. */
export function SpringIn({ isVisible, scriptId, children }: SpringInProps): ReactNode {
	const scale = useSharedValue(1);
	const previous = useRef({ isVisible, scriptId });
	const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	useEffect(() => {
		const hasAppeared =
			isVisible && !previous.current.isVisible && scriptId === previous.current.scriptId;
		previous.current = { isVisible, scriptId };
		if (!hasAppeared) return;
		scale.set(
			withSequence(
				withTiming(0.6, { duration: 0 }),
				withSpring(1, { ...SPRING_CONFIG, damping: 10 }),
			),
		);
	}, [isVisible, scriptId, scale]);

	return isVisible ? <Animated.View style={style}>{children}</Animated.View> : null;
}
