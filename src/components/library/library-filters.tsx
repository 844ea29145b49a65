import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryFilterControls } from '@/hooks/use-library-filter';
import { useTagsQuery } from '@/hooks/use-tags-query';
import type { StatusFilter } from '@/types/library';

import { SearchField } from './search-field';
import { TagFilterChips } from './tag-filter-chips';
import { AppText } from '../ui/app-text';
import { SegmentedControl } from '../ui/segmented-control';
import { Touchable } from '../ui/touchable';

const STATUS_FILTERS: readonly StatusFilter[] = ['all', 'open', 'realized'];

interface LibraryFiltersProps {
	readonly controls: LibraryFilterControls;
	/** Without rows, the empty state holds the Clear filters button. */
	readonly hasRows: boolean;
}

export function LibraryFilters({ controls, hasRows }: LibraryFiltersProps): ReactNode {
	const { t } = useTranslation();
	const { filter } = controls;
	const tags = useTagsQuery().data ?? [];
	const selectedNames = tags
		.filter(({ id }) => filter.tagIds.includes(id))
		.map(({ name }) => name);
	return (
		<>
			<SearchField
				key={controls.searchResetCount}
				onChangeText={controls.setSearchText}
				onClear={controls.clearSearch}
			/>
			{tags.length > 0 && (
				<TagFilterChips
					tags={tags}
					selectedIds={filter.tagIds}
					onChange={controls.setTagIds}
				/>
			)}
			<SegmentedControl
				options={STATUS_FILTERS}
				selectedOption={filter.status}
				getLabel={(status) => t(`library.status.${status}`)}
				onSelect={controls.setStatus}
			/>
			{hasRows && selectedNames.length > 0 && (
				<View className="-my-3 flex-row items-center gap-3 px-1">
					<AppText variant="caption" tone="muted" numberOfLines={1} className="flex-1">
						{t('library.tagged', {
							names: selectedNames.join(t('library.listSeparator')),
						})}
					</AppText>
					<Touchable
						label={t('library.clearFilters')}
						onPress={controls.clearFilters}
						className="justify-center"
					>
						<AppText variant="captionStrong">{t('library.clearFilters')}</AppText>
					</Touchable>
				</View>
			)}
		</>
	);
}
