import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/timing';
import type { DialogOverlay } from '@/providers/overlay-provider';

import { OverlayBackdrop } from './overlay-backdrop';
import { AppText } from '../ui/app-text';
import { PillButton } from '../ui/pill-button';

export function DialogFrame({ dialog }: { readonly dialog: DialogOverlay }): ReactNode {
	const { t } = useTranslation();
	const { title, message, confirmLabel, isDestructive } = dialog.request;
	return (
		<Animated.View
			entering={FadeIn.duration(FADE_DURATION_MS)}
			className="flex-1 items-center justify-center p-6"
		>
			<OverlayBackdrop onPress={dialog.dismiss} />
			<View className="max-h-[85%] w-full max-w-sm gap-6 rounded-[28px] bg-surface p-6 shadow-overlay">
				<ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
					<AppText variant="messageTitle">{title}</AppText>
					<AppText tone="muted">{message}</AppText>
				</ScrollView>
				<View className="flex-row flex-wrap gap-3">
					<PillButton
						variant="secondary"
						label={t('common.cancel')}
						onPress={dialog.dismiss}
						className="grow"
					/>
					<PillButton
						variant={isDestructive ? 'danger' : 'primary'}
						label={confirmLabel}
						onPress={dialog.accept}
						className="grow"
					/>
				</View>
			</View>
		</Animated.View>
	);
}
