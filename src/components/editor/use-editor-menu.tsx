import { useTranslation } from 'react-i18next';

import { useDraftManager } from '@/providers/journal-provider';
import { useOverlayActions } from '@/providers/overlay-provider';
import { useShowToast } from '@/providers/toast-provider';
import { isBlankText, isSameText, type ScriptDraft } from '@/services/script-draft';
import type { ScriptText } from '@/types/script';

import { ScriptMenu } from '../script/script-menu';
import { useScriptActions } from '../script/use-script-actions';
import { SheetHeader } from '../ui/sheet-header';

const MENU_ACTIONS = ['exportText', 'exportPdf', 'revert', 'delete'] as const;
type MenuAction = (typeof MENU_ACTIONS)[number];

/** Returns a function that shows the editor's menu and runs the selected action. */
export function useEditorMenu(draft: ScriptDraft): () => Promise<void> {
	const { t } = useTranslation();
	const { presentSheet, requestConfirmation } = useOverlayActions();
	const draftManager = useDraftManager();
	const showToast = useShowToast();
	const runAction = useScriptActions();

	/** Also works after the editor has closed, or has reopened the script in another draft. */
	function replaceText(text: ScriptText): Promise<void> {
		const currentDraft = draftManager.getDraft(draft.id) ?? draft;
		currentDraft.replaceText(text);
		return draftManager.restoreDraft(currentDraft);
	}

	async function confirmRevert(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('scriptActions.revertTitle'),
			message: t('scriptActions.revertMessage'),
			confirmLabel: t('scriptActions.revertConfirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		const replacedText = draft.getText();
		await replaceText(draft.openingText);
		showToast(t('scriptActions.reverted'), {
			label: t('common.undo'),
			onPress: () => void replaceText(replacedText),
		});
	}

	return async () => {
		const text = draft.getText();
		const disabledActions: MenuAction[] = [];
		if (isBlankText(text)) disabledActions.push('exportText', 'exportPdf');
		// Reverting a page that opened blank would be a deletion.
		if (isBlankText(draft.openingText) || isSameText(text, draft.openingText)) {
			disabledActions.push('revert');
		}

		const action = await presentSheet<MenuAction>((close) => (
			<>
				<SheetHeader title={t('scriptActions.title')} />
				<ScriptMenu
					actions={MENU_ACTIONS}
					disabledActions={disabledActions}
					onSelect={close}
				/>
			</>
		));
		if (action === 'revert') await confirmRevert();
		else if (action !== undefined) runAction(action, draft.id);
	};
}
