import { setStringAsync } from 'expo-clipboard';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDraftManager } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import { type DraftProblem, getDraftProblem, type ScriptDraft } from '@/services/script-draft';
import type { ScriptText } from '@/types/script';
import { fitPrefix } from '@/utils/text-boundary';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { PillButton } from '../ui/pill-button';

/** The notice can sit above the keyboard, where larger text would cover the whole script. */
const MAX_FONT_SCALE = 1.3;

/** In Latin letters. */
const NAME_WIDTH = 24;

interface DraftProblemNoticeProps {
	readonly draft: ScriptDraft;
	/** Given outside the editor, where the notice names the script and offers to open it. */
	readonly onOpen?: () => void;
}

function joinText({ title, body }: ScriptText): string {
	return [title, body].filter((part) => part !== '').join('\n\n');
}

function ProblemCard({
	draft,
	onOpen,
	problem,
}: DraftProblemNoticeProps & { readonly problem: DraftProblem }): ReactNode {
	const { t } = useTranslation();
	const draftManager = useDraftManager();
	const showToast = useShowToast();
	const canRetry = problem === 'disk-full' || problem === 'write-failed';
	const heading = {
		'disk-full': t('common.diskFull'),
		'write-failed': t('common.writeFailed'),
		'title-too-long': t('editor.titleTooLong', { limit: MAX_TITLE_LENGTH }),
		'body-too-long': t('editor.bodyTooLong', { limit: MAX_BODY_LENGTH }),
	}[problem];
	useAnnouncement(heading);

	function getMessage(): string {
		if (!onOpen) return t(canRetry ? 'editor.textKept' : 'editor.shortenToSave');
		const { title, body } = draft.getText();
		const name = title.trim() || body.trim() || t('common.untitled');
		const shortName = name.slice(0, fitPrefix(name, NAME_WIDTH)).replace(/\s+/g, ' ').trim();
		return t('library.unsavedHint', {
			heading: name.length > shortName.length ? `${shortName}…` : shortName,
		});
	}

	function moveTitleToBody(): void {
		draft.replaceText({ title: '', body: joinText(draft.getText()) });
		void draft.save();
	}

	async function copyText(): Promise<void> {
		const isCopied = await setStringAsync(joinText(draft.getText())).catch(() => false);
		showToast(t(isCopied ? 'editor.copied' : 'editor.copyFailed'));
	}

	return (
		<View className="gap-3 rounded-3xl bg-surface p-4 shadow-surface">
			<View className="flex-row gap-3">
				<View className="pt-0.5">
					<Icon glyph={CircleAlert} tone="danger" />
				</View>
				<View className="flex-1">
					<AppText
						role="alert"
						variant="bodyStrong"
						maxFontSizeMultiplier={MAX_FONT_SCALE}
					>
						{heading}
					</AppText>
					<AppText variant="detail" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{getMessage()}
					</AppText>
				</View>
			</View>
			<View className="flex-row flex-wrap justify-end gap-2">
				<PillButton
					size="small"
					variant="secondary"
					label={t('editor.copyText')}
					onPress={() => void copyText()}
				/>
				{onOpen && (
					<PillButton
						size="small"
						variant={canRetry ? 'secondary' : 'primary'}
						label={t('library.openUnsaved')}
						onPress={onOpen}
					/>
				)}
				{problem === 'title-too-long' && !onOpen && (
					<PillButton
						size="small"
						label={t('editor.moveToBody')}
						onPress={moveTitleToBody}
					/>
				)}
				{canRetry && (
					<PillButton
						size="small"
						label={t('common.retry')}
						onPress={() => void draftManager.saveAllDrafts()}
					/>
				)}
			</View>
		</View>
	);
}

/** Says why `draft` is not saved and what to do about it. Renders nothing if it has no problem. */
export function DraftProblemNotice(props: DraftProblemNoticeProps): ReactNode {
	const problem = useStore(props.draft.store, getDraftProblem);
	return problem === null ? null : <ProblemCard {...props} problem={problem} />;
}
