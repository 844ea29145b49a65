import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

/** Dims and blocks the screen behind an overlay. With `onPress` it is a Close button. */
export function OverlayBackdrop({ onPress }: { readonly onPress?: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<Pressable
			role="button"
			aria-label={t('common.close')}
			aria-hidden={onPress === undefined}
			onPress={onPress}
			className="absolute inset-0 bg-backdrop"
		/>
	);
}
