import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/timing';
import { useDraftTags } from '@/hooks/use-draft-tags';
import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { useScriptDetails } from '@/hooks/use-script-details';
import { useOverlayActions } from '@/providers/overlay-provider';
import type { ScriptDraft } from '@/services/script-draft';

import { useEditorMenu } from './use-editor-menu';
import { TagPickerSheet } from '../script/tag-picker-sheet';
import { useScriptActions } from '../script/use-script-actions';
import { IconButton } from '../ui/icon-button';

/** iOS delivers no touch to a view whose opacity is below 0.01. */
const HIDDEN_OPACITY = 0.011;

interface EditorToolbarProps {
	readonly draft: ScriptDraft;
	readonly isTyping: boolean;
	readonly navigationButton: ReactNode;
	readonly onReveal: () => void;
}

/** Fades while typing and keeps its space. The navigation button works even while it is hidden. */
export function EditorToolbar({
	draft,
	isTyping,
	navigationButton,
	onReveal,
}: EditorToolbarProps): ReactNode {
	const { t } = useTranslation();
	const { presentSheet } = useOverlayActions();
	const runAction = useScriptActions();
	const presentMenu = useEditorMenu(draft);
	const tags = useDraftTags(draft);
	const isRealized = Boolean(useScriptDetails(draft)?.realizedAt);
	const realizedAction = isRealized ? 'unmarkRealized' : 'markRealized';
	const isScreenReaderEnabled = useIsScreenReaderEnabled();
	const isHidden = isTyping && !isScreenReaderEnabled;
	const fadeStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isHidden ? HIDDEN_OPACITY : 1, { duration: FADE_DURATION_MS }),
	}));

	function presentTags(): void {
		void presentSheet((close) => (
			<TagPickerSheet
				purpose="assign"
				initialTagIds={tags.map(({ id }) => id)}
				onChange={(tagIds) => {
					draft.setTagIds(tagIds);
					void draft.save();
				}}
				onDone={close}
			/>
		));
	}

	return (
		<View className="px-2 py-1">
			<Animated.View className="flex-row" style={fadeStyle}>
				{navigationButton}
				<View className="flex-1" />
				<IconButton icon={Tag} label={t('tagSheet.title')} onPress={presentTags} />
				<IconButton
					icon={BadgeCheck}
					label={t(`scriptActions.${realizedAction}`)}
					tone={isRealized ? 'realized' : 'foreground'}
					className={isRealized ? 'bg-realized-soft' : undefined}
					onPress={() => runAction(realizedAction, draft.id)}
				/>
				<IconButton
					icon={Share}
					label={t('scriptActions.title')}
					onPress={() => void presentMenu()}
				/>
			</Animated.View>
			{isHidden && (
				<Pressable
					role="button"
					aria-label={t('editor.showToolbar')}
					onPress={onReveal}
					onHoverIn={onReveal}
					className="absolute top-0 right-0 bottom-0 left-14"
				/>
			)}
		</View>
	);
}
