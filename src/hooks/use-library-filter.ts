import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/timing';
import type { LibraryFilter, StatusFilter } from '@/types/library';

import { useTagsQuery } from './use-tags-query';

export interface LibraryFilterControls {
	readonly filter: LibraryFilter;
	readonly isFiltered: boolean;
	/** Increases when the filters are cleared, so that the uncontrolled search field is remounted. */
	readonly searchResetCount: number;
	/** Applies `text` after the search debounce. */
	readonly setSearchText: (text: string) => void;
	readonly setTagIds: (tagIds: readonly string[]) => void;
	readonly setStatus: (status: StatusFilter) => void;
	readonly clearSearch: () => void;
	readonly clearFilters: () => void;
}

export function useLibraryFilter(): LibraryFilterControls {
	const tags = useTagsQuery().data;
	const [query, setQuery] = useState('');
	const [tagIds, setTagIds] = useState<readonly string[]>([]);
	const [status, setStatus] = useState<StatusFilter>('all');
	const [searchResetCount, setSearchResetCount] = useState(0);
	const setSearchText = useDebouncedCallback(
		(text: string) => setQuery(text.trim()),
		SEARCH_DEBOUNCE_MS,
	);

	// A tag that was deleted or merged while selected no longer filters.
	const existingTagIds = tagIds.filter((id) => tags?.some((tag) => tag.id === id));
	if (existingTagIds.length < tagIds.length) setTagIds(existingTagIds);

	function clearSearch(): void {
		setSearchText.cancel();
		setQuery('');
	}

	return {
		filter: { query, tagIds, status },
		isFiltered: query !== '' || tagIds.length > 0 || status !== 'all',
		searchResetCount,
		setSearchText,
		setTagIds,
		setStatus,
		clearSearch,
		clearFilters() {
			clearSearch();
			setSearchResetCount((count) => count + 1);
			setTagIds([]);
			setStatus('all');
		},
	};
}
