import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playLongPressHaptic } from '@/hooks/haptics';
import { useLanguage } from '@/hooks/use-language';
import { formatRecentDate } from '@/i18n/date-format';
import { useOverlayActions } from '@/providers/overlay-provider';
import type { LibraryRow, TextSegment } from '@/types/library';

import { ScriptSummary } from './script-summary';
import { type ScriptAction, ScriptMenu } from '../script/script-menu';
import { Touchable } from '../ui/touchable';

interface ScriptCardProps {
	readonly row: LibraryRow;
	readonly today: Date;
	/** Whether the second pane shows this script. */
	readonly isSelected: boolean;
	readonly onOpen: (scriptId: string) => void;
	readonly onAction: (action: ScriptAction, scriptId: string) => void;
}

function joinSegments(segments: readonly TextSegment[]): string {
	return segments.map(({ text }) => text).join('');
}

export const ScriptCard = memo(function ScriptCard({
	row,
	today,
	isSelected,
	onOpen,
	onAction,
}: ScriptCardProps): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const { presentSheet } = useOverlayActions();
	const actions: ScriptAction[] = [
		row.isRealized ? 'unmarkRealized' : 'markRealized',
		'exportText',
		'exportPdf',
		'delete',
	];
	const spokenDetails = [
		...(row.isRealized ? [t('library.status.realized')] : []),
		formatRecentDate(new Date(row.updatedAt), language, today),
		...row.tags.map((tag) => tag.name),
	];

	async function presentMenu(): Promise<void> {
		playLongPressHaptic();
		const action = await presentSheet<ScriptAction>((close) => (
			<View className="gap-1">
				<ScriptSummary row={row} today={today} />
				<View className="mt-3 h-px bg-border" />
				<ScriptMenu actions={actions} onSelect={close} />
			</View>
		));
		if (action !== undefined) onAction(action, row.id);
	}

	return (
		<Touchable
			label={joinSegments(row.heading) || t('common.untitled')}
			aria-valuetext={spokenDetails.join(t('library.listSeparator'))}
			aria-selected={isSelected}
			accessibilityHint={joinSegments(row.snippet)}
			accessibilityActions={actions.map((name) => ({
				name,
				label: t(`scriptActions.${name}`),
			}))}
			onAccessibilityAction={({ nativeEvent }) => {
				const action = actions.find((name) => name === nativeEvent.actionName);
				if (action !== undefined) onAction(action, row.id);
			}}
			onPress={() => onOpen(row.id)}
			onLongPress={() => void presentMenu()}
			className="mx-4 mb-3 rounded-3xl bg-surface p-4 shadow-surface"
		>
			{isSelected && (
				<View className="absolute inset-0 rounded-3xl border-2 border-foreground" />
			)}
			<ScriptSummary row={row} today={today} />
		</Touchable>
	);
});
