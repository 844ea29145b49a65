import Feather from 'lucide-react-native/icons/feather';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { useOpenScript } from '@/hooks/use-open-script';
import { useDraftManager } from '@/providers/journal-provider';

import { ScriptEditor } from './script-editor';
import { IconButton } from '../ui/icon-button';
import { IconDisc } from '../ui/icon-disc';
import { StatusMessage } from '../ui/status-message';

/** The library's second pane. */
export function EditorPane(): ReactNode {
	const { t } = useTranslation();
	const { activeDraft, isFullScreen } = useStore(useDraftManager().store);
	const { showFullScreenEditor } = useOpenScript();
	const insets = useSafeAreaInsets();

	if (activeDraft === null) {
		return (
			<View className="flex-1 justify-center">
				<StatusMessage
					picture={<IconDisc icon={Feather} />}
					title={t('library.noSelectionTitle')}
					message={t('library.noSelectionMessage')}
				/>
			</View>
		);
	}
	// One draft has one set of inputs. On return, the pane mounts again with the latest text.
	if (isFullScreen) return null;
	return (
		<ScriptEditor
			key={activeDraft.id}
			draft={activeDraft}
			bottomOffset={TAB_BAR_HEIGHT + insets.bottom}
			navigationButton={
				<IconButton
					icon={Maximize2}
					label={t('editor.expand')}
					onPress={showFullScreenEditor}
				/>
			}
		/>
	);
}
