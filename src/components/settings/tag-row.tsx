import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useTagManagement } from '@/hooks/use-tag-management';
import { useOverlayActions } from '@/providers/overlay-provider';
import type { Tag } from '@/types/tag';

import { RenameTagSheet } from './rename-tag-sheet';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';

interface TagRowProps {
	readonly tag: Tag;
	readonly isFirst: boolean;
	readonly isLast: boolean;
}

/** Draws its own part of the card, because a virtualized list has no view around its rows. */
export function TagRow({ tag, isFirst, isLast }: TagRowProps): ReactNode {
	const { t } = useTranslation();
	const { presentSheet } = useOverlayActions();
	const { requestDeletion } = useTagManagement();

	const actions = (
		<View className="-mr-2 flex-row">
			<IconButton
				icon={Pencil}
				tone="muted"
				label={t('tagSettings.renameLabel', { name: tag.name })}
				onPress={() =>
					void presentSheet((close) => <RenameTagSheet tag={tag} onClose={close} />)
				}
			/>
			<IconButton
				icon={Trash}
				tone="muted"
				label={t('tagSettings.deleteLabel', { name: tag.name })}
				onPress={() => void requestDeletion(tag)}
			/>
		</View>
	);

	return (
		<View
			className={twJoin(
				'bg-surface px-4',
				isFirst && 'rounded-t-3xl',
				isLast && 'rounded-b-3xl',
			)}
		>
			{!isFirst && <View className="h-px bg-border" />}
			<ListRow
				label={tag.name}
				description={t('common.scriptCount', { count: tag.scriptCount })}
				accessory={actions}
			/>
		</View>
	);
}
