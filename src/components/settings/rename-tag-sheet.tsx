import TagIcon from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import { useTagManagement } from '@/hooks/use-tag-management';
import type { Tag } from '@/types/tag';
import { validateTagName } from '@/utils/tag-name';

import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';
import { TextField } from '../ui/text-field';

interface RenameTagSheetProps {
	readonly tag: Tag;
	readonly onClose: () => void;
}

export function RenameTagSheet({ tag, onClose }: RenameTagSheetProps): ReactNode {
	const { t } = useTranslation();
	const { requestRename } = useTagManagement();
	const [name, setName] = useState(tag.name);
	const [error, setError] = useState<string | null>(null);
	const [isSaving, setIsSaving] = useState(false);

	async function saveName(): Promise<void> {
		const validation = validateTagName(name);
		if (!validation.isValid) {
			return setError(
				validation.reason === 'empty'
					? t('tagSettings.nameEmpty')
					: t('tagSheet.tooLong', { limit: MAX_TAG_NAME_LENGTH }),
			);
		}
		setIsSaving(true);
		const isRenamed = await requestRename(tag, validation.name);
		setIsSaving(false);
		if (isRenamed) onClose();
	}

	return (
		<>
			<SheetHeader
				title={t('tagSettings.renameTitle')}
				description={t('common.scriptCount', { count: tag.scriptCount })}
			/>
			<TextField
				isInSheet
				autoFocus
				icon={TagIcon}
				label={t('tagSettings.name')}
				initialText={tag.name}
				error={error}
				autoCapitalize="none"
				enterKeyHint="done"
				onChangeText={(text) => {
					setName(text);
					setError(null);
				}}
				onSubmitEditing={() => void saveName()}
			/>
			<PillButton
				label={t('tagSettings.save')}
				isBusy={isSaving}
				onPress={() => void saveName()}
			/>
		</>
	);
}
