import { useTranslation } from 'react-i18next';

import { useOverlayActions } from '@/providers/overlay-provider';
import { isBlankText, isSameText, type ScriptDraft } from '@/services/script-draft';

import { ScriptMenu } from '../script/script-menu';
import { useScriptActions } from '../script/use-script-actions';
import { SheetHeader } from '../ui/sheet-header';

const MENU_ACTIONS = ['exportText', 'exportPdf', 'revert', 'delete'] as const;
type MenuAction = (typeof MENU_ACTIONS)[number];

/** Returns a function that shows the editor's menu and runs the selected action. */
export function useEditorMenu(draft: ScriptDraft): () => Promise<void> {
	const { t } = useTranslation();
	const { presentSheet, requestConfirmation } = useOverlayActions();
	const runAction = useScriptActions();

	async function confirmRevert(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('scriptActions.revertTitle'),
			message: t('scriptActions.revertMessage'),
			confirmLabel: t('scriptActions.revertConfirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		draft.replaceText(draft.openingText);
		await draft.save();
	}

	return async () => {
		const text = draft.getText();
		const disabledActions: MenuAction[] = [];
		if (isBlankText(text)) disabledActions.push('exportText', 'exportPdf');
		if (isSameText(text, draft.openingText)) disabledActions.push('revert');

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
