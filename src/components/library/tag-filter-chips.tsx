import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useOverlayActions } from '@/providers/overlay-provider';
import type { Tag } from '@/types/tag';
import { toggleItem } from '@/utils/toggle-item';

import { TagPickerSheet } from '../script/tag-picker-sheet';
import { ToggleChip } from '../ui/toggle-chip';

/** With more tags than this, the row starts with a chip that opens a searchable sheet. */
const MAX_CHIP_COUNT = 12;

interface TagFilterChipsProps {
	/** Most used first. */
	readonly tags: readonly Tag[];
	readonly selectedIds: readonly string[];
	readonly onChange: (tagIds: readonly string[]) => void;
}

export function TagFilterChips({ tags, selectedIds, onChange }: TagFilterChipsProps): ReactNode {
	const { t } = useTranslation();
	const { presentSheet } = useOverlayActions();
	const selectedRareTags = tags
		.slice(MAX_CHIP_COUNT)
		.filter((tag) => selectedIds.includes(tag.id));

	function presentAllTags(): void {
		void presentSheet((close) => (
			<TagPickerSheet
				purpose="filter"
				initialTagIds={selectedIds}
				onChange={onChange}
				onDone={close}
			/>
		));
	}

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="-mx-4 -my-1"
			contentContainerClassName="gap-2 px-4"
		>
			{tags.length > MAX_CHIP_COUNT && (
				<ToggleChip icon={Tags} text={t('library.allTags')} onPress={presentAllTags} />
			)}
			{[...selectedRareTags, ...tags.slice(0, MAX_CHIP_COUNT)].map((tag) => (
				<ToggleChip
					key={tag.id}
					text={tag.name}
					count={tag.scriptCount}
					isSelected={selectedIds.includes(tag.id)}
					onPress={() => onChange(toggleItem(selectedIds, tag.id))}
				/>
			))}
		</ScrollView>
	);
}
