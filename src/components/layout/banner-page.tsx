import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
	Extrapolation,
	interpolate,
	useAnimatedScrollHandler,
	useAnimatedStyle,
	useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';

import { LANDSCAPES, type LandscapePalette } from '@/constants/landscapes';
import { goBack } from '@/hooks/go-back';

import { IconButton } from '../ui/icon-button';
import { Landscape } from '../ui/landscape';

const BAR_HEIGHT = 56;
const MIN_VISIBLE_BANNER_HEIGHT = 48;
const BAR_FADE_DISTANCE = 24;

interface BannerPageProps {
	readonly palette: LandscapePalette;
	/** Height of the banner as a fraction of the window's. */
	readonly bannerRatio: number;
	readonly exit: 'back' | 'close';
	readonly scrollRef?: Ref<Animated.ScrollView>;
	readonly children: ReactNode;
}

/** A scrolling screen under a full-width landscape, which collapses to a bar of its sky colour. */
export function BannerPage({
	palette,
	bannerRatio,
	exit,
	scrollRef,
	children,
}: BannerPageProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { height: windowHeight } = useWindowDimensions();
	const isFocused = useIsFocused();
	const scrollOffset = useSharedValue(0);
	const handleScroll = useAnimatedScrollHandler((event) =>
		scrollOffset.set(event.contentOffset.y),
	);
	const barFillStyle = useAnimatedStyle(() => ({
		opacity: interpolate(
			scrollOffset.get(),
			[0, BAR_FADE_DISTANCE],
			[0, 1],
			Extrapolation.CLAMP,
		),
	}));

	const barHeight = insets.top + BAR_HEIGHT;
	const bannerHeight = Math.max(
		barHeight + MIN_VISIBLE_BANNER_HEIGHT,
		windowHeight * bannerRatio,
	);
	const skyFill = { backgroundColor: palette.sky };
	const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

	return (
		<View className="flex-1 bg-background">
			{/* The status bar is over the sky in both themes, and only the evening sky is dark. */}
			{isFocused && <StatusBar style={palette === LANDSCAPES.evening ? 'light' : 'dark'} />}
			<View
				className="absolute inset-x-0 top-0 z-10 justify-end"
				style={[sideInsets, { height: barHeight }]}
			>
				<Animated.View style={[StyleSheet.absoluteFill, skyFill, barFillStyle]} />
				<View
					className={twJoin(
						'w-full max-w-2xl self-center px-3 pb-1.5',
						exit === 'close' ? 'items-end' : 'items-start',
					)}
				>
					<IconButton
						icon={exit === 'close' ? X : ChevronLeft}
						label={t(`common.${exit}`)}
						onPress={goBack}
						className="bg-surface"
					/>
				</View>
			</View>
			<Animated.ScrollView
				ref={scrollRef}
				onScroll={handleScroll}
				scrollEventThrottle={16}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
			>
				<View style={{ height: bannerHeight }}>
					{/* Continues the sky when iOS bounces at the top. */}
					<View
						className="absolute inset-x-0"
						style={[skyFill, { top: -windowHeight, height: windowHeight }]}
					/>
					<Landscape palette={palette} className="flex-1" />
				</View>
				<View className="grow" style={sideInsets}>
					<View className="w-full max-w-2xl grow gap-4 self-center p-4">{children}</View>
				</View>
			</Animated.ScrollView>
		</View>
	);
}
