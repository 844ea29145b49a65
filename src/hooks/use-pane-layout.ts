import { useWindowDimensions } from 'react-native';

import { TWO_PANE_MIN_WIDTH } from '@/constants/layout';

interface PaneLayout {
	readonly isTwoPane: boolean;
	/** Width of the library list in points. */
	readonly listWidth: number;
}

/** Follows the window, not the device, so that split view gets one pane. */
export function usePaneLayout(): PaneLayout {
	const { width } = useWindowDimensions();
	const isTwoPane = width >= TWO_PANE_MIN_WIDTH;
	return { isTwoPane, listWidth: isTwoPane ? Math.min(400, Math.max(360, width / 3)) : width };
}
