import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
	GUTTER,
	NEW_SCRIPT_BUTTON_SIZE,
	SHEET_MAX_WIDTH,
	TAB_BAR_HEIGHT,
} from '@/constants/layout';
import { FADE_DURATION_MS } from '@/constants/timing';
import { usePaneLayout } from '@/hooks/use-pane-layout';
import { type Toast, useToasts } from '@/providers/toast-provider';

import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { Touchable } from '../ui/touchable';

function ToastPill({ toast }: { readonly toast: Toast }): ReactNode {
	const { t } = useTranslation();
	const { message, action, dismiss } = toast;
	return (
		<Animated.View
			entering={FadeIn.duration(FADE_DURATION_MS)}
			className="min-h-13 flex-row items-center rounded-[26px] bg-foreground px-5 shadow-overlay"
		>
			<AppText role="alert" variant="detail" tone="background" className="flex-1 py-3">
				{message}
			</AppText>
			{action && (
				<Touchable
					label={action.label}
					onPress={() => {
						dismiss();
						action.onPress();
					}}
					className="-mr-3 justify-center px-3"
				>
					<AppText variant="detailStrong" tone="background">
						{action.label}
					</AppText>
				</Touchable>
			)}
			{action?.isPersistent && (
				<IconButton
					icon={X}
					tone="background"
					label={t('common.close')}
					onPress={dismiss}
					className="-mr-4"
				/>
			)}
		</Animated.View>
	);
}

/** Stacks toasts above the tab bar and the keyboard; in the library, beside the "+" button. */
export function ToastHost(): ReactNode {
	const toasts = useToasts();
	const insets = useSafeAreaInsets();
	const { width: windowWidth } = useWindowDimensions();
	const { listWidth } = usePaneLayout();
	const isInLibrary = usePathname() === '/';
	if (toasts.length === 0) return null;

	// The frame is no larger than the toasts, so that the rest of the screen stays usable.
	const width = isInLibrary
		? listWidth - NEW_SCRIPT_BUTTON_SIZE - 12 - 2 * GUTTER
		: Math.min(windowWidth - 2 * GUTTER, SHEET_MAX_WIDTH);
	const left = isInLibrary ? insets.left + GUTTER : (windowWidth - width) / 2;
	const bottom = insets.bottom + TAB_BAR_HEIGHT + GUTTER + 6;
	return (
		<KeyboardStickyView
			offset={{ opened: insets.bottom + GUTTER }}
			style={{ position: 'absolute', left, bottom, width }}
		>
			<View className="gap-2">
				{toasts.map((toast) => (
					<ToastPill key={toast.id} toast={toast} />
				))}
			</View>
		</KeyboardStickyView>
	);
}
