import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/providers/journal-provider';
import { useOverlayActions } from '@/providers/overlay-provider';
import { useShowToast } from '@/providers/toast-provider';
import { deleteTag, findTagByName, renameTag } from '@/services/tag-service';
import type { Tag } from '@/types/tag';

import { useRefreshJournal } from './use-refresh-journal';
import { useShowWriteError } from './use-show-write-error';

interface TagManagement {
	/** Renames `tag`, asking first if that merges it. Resolves with whether it was renamed. */
	readonly requestRename: (tag: Tag, name: string) => Promise<boolean>;
	readonly requestDeletion: (tag: Tag) => Promise<void>;
}

export function useTagManagement(): TagManagement {
	const { t } = useTranslation();
	const database = useDatabase();
	const { requestConfirmation } = useOverlayActions();
	const refreshJournal = useRefreshJournal();
	const showToast = useShowToast();
	const showWriteError = useShowWriteError();

	function confirmMerge(source: Tag, target: Tag): Promise<boolean> {
		return requestConfirmation({
			title: t('tagSettings.mergeTitle'),
			message: t('tagSettings.mergeMessage', { source: source.name, target: target.name }),
			confirmLabel: t('tagSettings.merge'),
		});
	}

	function confirmDeletion({ name, scriptCount }: Tag): Promise<boolean> {
		return requestConfirmation({
			title: t('tagSettings.deleteTitle', { name }),
			message:
				scriptCount === 0
					? t('tagSettings.deleteUnusedMessage')
					: t('tagSettings.deleteMessage', { count: scriptCount }),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
	}

	return {
		async requestRename(tag, name) {
			try {
				const existingTag = await findTagByName(database, name);
				const isMerge = existingTag !== null && existingTag.id !== tag.id;
				if (isMerge && !(await confirmMerge(tag, existingTag))) return false;
				await renameTag(database, tag.id, name);
				await refreshJournal();
				if (isMerge) showToast(t('tagSettings.merged'));
				return true;
			} catch (error) {
				showWriteError(error);
				return false;
			}
		},

		async requestDeletion(tag) {
			if (!(await confirmDeletion(tag))) return;
			try {
				await deleteTag(database, tag.id);
				await refreshJournal();
				showToast(t('tagSettings.deleted'));
			} catch (error) {
				showWriteError(error);
			}
		},
	};
}
