import BottomSheet, {
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
	Extrapolation,
	interpolate,
	useAnimatedStyle,
	useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SHEET_MAX_WIDTH } from '@/constants/layout';
import { DOUBLE_TAP_INTERVAL_MS, SHEET_CLOSE_DURATION_MS } from '@/constants/timing';
import type { SheetOverlay } from '@/providers/overlay-provider';

import { OverlayBackdrop } from './overlay-backdrop';

/** Replaces the library's background and handle, which carry untranslated accessibility labels. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
	return <View className="pointer-events-none rounded-t-[28px] bg-surface" style={style} />;
}

function SheetHandle(): ReactNode {
	return (
		<View className="items-center pt-2.5 pb-4">
			<View className="h-1 w-9 rounded-full bg-border" />
		</View>
	);
}

export function SheetFrame({ sheet }: { readonly sheet: SheetOverlay }): ReactNode {
	const { isClosing, isDismissible, dismiss } = sheet;
	const sheetRef = useRef<BottomSheet>(null);
	const insets = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const animatedIndex = useSharedValue(-1);
	const backdropStyle = useAnimatedStyle(() => ({
		opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
	}));

	// The second half of a double tap on the control that opened the sheet lands on the backdrop.
	const [openedAt] = useState(Date.now);
	function handleBackdropPress(): void {
		if (Date.now() - openedAt >= DOUBLE_TAP_INTERVAL_MS) dismiss();
	}

	useEffect(() => {
		if (isClosing) sheetRef.current?.forceClose({ duration: SHEET_CLOSE_DURATION_MS });
	}, [isClosing]);

	return (
		<>
			<Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
				<OverlayBackdrop onPress={isDismissible ? handleBackdropPress : undefined} />
			</Animated.View>
			<BottomSheet
				ref={sheetRef}
				animatedIndex={animatedIndex}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				topInset={insets.top + GUTTER}
				style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				enablePanDownToClose={isDismissible}
				keyboardBlurBehavior="restore"
				onClose={isClosing ? undefined : dismiss}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View
						className="gap-4 px-5"
						style={{
							paddingBottom: insets.bottom + GUTTER,
							pointerEvents: isClosing ? 'none' : 'auto',
						}}
					>
						{sheet.content}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</>
	);
}
