import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { requestDismissal, useOverlayStack } from '@/providers/overlay-provider';

import { DialogFrame } from './dialog-frame';
import { SheetFrame } from './sheet-frame';

/** Shows sheets and dialogs over `children`. Only the top layer gets Back and screen-reader focus. */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactNode {
	const stack = useOverlayStack();
	const topOverlay = stack.at(-1);

	useEffect(() => {
		if (topOverlay === undefined || Platform.OS !== 'android') return;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			requestDismissal(topOverlay);
			return true;
		});
		return () => subscription.remove();
	}, [topOverlay]);

	return (
		<>
			<View collapsable={false} aria-hidden={topOverlay !== undefined} className="flex-1">
				{children}
			</View>
			{stack.map((overlay) => (
				<View
					key={overlay.id}
					role="dialog"
					collapsable={false}
					aria-hidden={overlay !== topOverlay}
					onAccessibilityEscape={() => requestDismissal(overlay)}
					className="absolute inset-0"
				>
					{overlay.kind === 'sheet' ? (
						<SheetFrame sheet={overlay} />
					) : (
						<DialogFrame dialog={overlay} />
					)}
				</View>
			))}
		</>
	);
}
