import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import { useCreateTag } from '@/hooks/use-create-tag';
import { useTagsQuery } from '@/hooks/use-tags-query';
import type { Tag } from '@/types/tag';
import { getTagNameKey, validateTagName } from '@/utils/tag-name';
import { findMatchingTags } from '@/utils/tag-search';
import { toggleItem } from '@/utils/toggle-item';

import { AppText } from '../ui/app-text';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';
import { TextField } from '../ui/text-field';
import { ToggleChip } from '../ui/toggle-chip';

/** Further tags are reached by typing. */
const MAX_VISIBLE_TAG_COUNT = 24;

interface TagPickerSheetProps {
	/** `assign` can also create tags, and `filter` shows their script counts. */
	readonly purpose: 'assign' | 'filter';
	readonly initialTagIds: readonly string[];
	/** Called on every change, so that dismissing the sheet keeps the selection. */
	readonly onChange: (tagIds: readonly string[]) => void;
	readonly onDone: () => void;
}

export function TagPickerSheet({
	purpose,
	initialTagIds,
	onChange,
	onDone,
}: TagPickerSheetProps): ReactNode {
	const { t } = useTranslation();
	const createTag = useCreateTag();
	const currentTags = useTagsQuery().data;
	// The order is fixed when the sheet opens, so that chips stay put while their counts change.
	const [openingTags] = useState(currentTags ?? []);
	const [addedTags, setAddedTags] = useState<readonly Tag[]>([]);
	const [selectedIds, setSelectedIds] = useState(initialTagIds);
	const [text, setText] = useState('');
	/** True once a chip was toggled after typing, which shows that the text was a search. */
	const [isTextSearch, setIsTextSearch] = useState(false);
	const [submitCount, setSubmitCount] = useState(0);

	const addedIds = addedTags.map((tag) => tag.id);
	const tags = [...addedTags, ...openingTags.filter((tag) => !addedIds.includes(tag.id))];
	const matchingTags = findMatchingTags(tags, text, [...addedIds, ...initialTagIds]);
	const hiddenCount = matchingTags.length - MAX_VISIBLE_TAG_COUNT;
	const isAssigning = purpose === 'assign';
	const validation = validateTagName(text);
	const isTooLong = isAssigning && !validation.isValid && validation.reason === 'too-long';
	const typedName = isAssigning && validation.isValid ? validation.name : null;
	const isNewName =
		typedName !== null &&
		!tags.some((tag) => getTagNameKey(tag.name) === getTagNameKey(typedName));

	function selectTags(tagIds: readonly string[]): void {
		setSelectedIds(tagIds);
		onChange(tagIds);
	}

	/** Resolves with false if a typed name could not be stored. */
	async function submitTypedName(): Promise<boolean> {
		if (typedName === null) return !isTooLong;
		const tag = await createTag(typedName);
		if (tag === null) return false;
		setAddedTags((added) => [tag, ...added.filter(({ id }) => id !== tag.id)]);
		if (!selectedIds.includes(tag.id)) selectTags([...selectedIds, tag.id]);
		setText('');
		setSubmitCount((count) => count + 1);
		return true;
	}

	async function finishSelection(): Promise<void> {
		if (isTextSearch || (await submitTypedName())) onDone();
	}

	function getHint(): string | null {
		if (hiddenCount > 0) return t('tagSheet.more', { count: hiddenCount });
		if (matchingTags.length > 0 || isNewName || isTooLong) return null;
		return t(isAssigning ? 'tagSheet.empty' : 'tagSheet.noMatch');
	}

	const hint = getHint();
	return (
		<>
			<SheetHeader title={t(isAssigning ? 'tagSheet.title' : 'library.filterByTag')} />
			<TextField
				key={submitCount}
				isInSheet
				icon={TagIcon}
				label={t(isAssigning ? 'tagSheet.findOrAdd' : 'tagSheet.find')}
				error={isTooLong ? t('tagSheet.tooLong', { limit: MAX_TAG_NAME_LENGTH }) : null}
				autoFocus={submitCount > 0}
				autoCapitalize="none"
				enterKeyHint="done"
				submitBehavior="submit"
				onChangeText={(typedText) => {
					setText(typedText);
					setIsTextSearch(false);
				}}
				onSubmitEditing={() => void submitTypedName()}
			/>
			<View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
				{isNewName && (
					<ToggleChip
						icon={Plus}
						text={t('tagSheet.add', { name: typedName })}
						onPress={() => void submitTypedName()}
					/>
				)}
				{matchingTags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
					<ToggleChip
						key={tag.id}
						text={tag.name}
						count={isAssigning ? undefined : tag.scriptCount}
						icon={selectedIds.includes(tag.id) ? Check : undefined}
						isSelected={selectedIds.includes(tag.id)}
						onPress={() => {
							selectTags(toggleItem(selectedIds, tag.id));
							setIsTextSearch(true);
						}}
					/>
				))}
				{hint !== null && (
					<AppText variant="detail" tone="muted" className="w-full px-1 py-2">
						{hint}
					</AppText>
				)}
			</View>
			<PillButton label={t('common.done')} onPress={() => void finishSelection()} />
		</>
	);
}
