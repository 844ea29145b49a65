import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { GUTTER, NEW_SCRIPT_BUTTON_SIZE } from '@/constants/layout';
import { useLibraryFilter } from '@/hooks/use-library-filter';
import { useLibraryRows, useLibraryStats } from '@/hooks/use-library-query';
import { useOpenScript } from '@/hooks/use-open-script';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useToday } from '@/hooks/use-today';
import { useDraftManager } from '@/providers/journal-provider';
import { useShowToast } from '@/providers/toast-provider';
import type { LibraryRow } from '@/types/library';

import { LibraryFilters } from './library-filters';
import { LibraryHeader } from './library-header';
import { NoMatchMessage } from './no-match-message';
import { ScriptCard } from './script-card';
import { StartMessage } from './start-message';
import { useScriptActions } from '../script/use-script-actions';

/** Lets the last card scroll clear of the "+" button. */
const BOTTOM_PADDING = NEW_SCRIPT_BUTTON_SIZE + GUTTER;

/** `selectedId` is the script in the second pane, if there is one. */
export function LibraryList({ selectedId }: { readonly selectedId?: string }): ReactNode {
	const { t } = useTranslation();
	const controls = useLibraryFilter();
	const { rows, isPreviousResult, loadNextPage } = useLibraryRows(controls.filter);
	const stats = useLibraryStats();
	const today = useToday();
	const showToast = useShowToast();
	const { openScript } = useOpenScript();
	const handleAction = useStableCallback(useScriptActions());
	const handleOpen = useStableCallback((id: string) => {
		openScript(id).catch(() => showToast(t('library.openFailed')));
	});
	const listRef = useRef<FlashListRef<LibraryRow>>(null);
	useScrollToTop(listRef);
	// A new script is listed first.
	const newScriptId = useStore(useDraftManager().store, ({ activeDraft }) =>
		activeDraft?.openingScript === null ? activeDraft.id : undefined,
	);
	useEffect(() => {
		if (newScriptId !== undefined) listRef.current?.scrollToTop();
	}, [newScriptId]);

	if (rows === undefined || stats === undefined) return null;

	if (stats.scriptCount === 0 && !controls.isFiltered) {
		return (
			<ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: BOTTOM_PADDING }}>
				<LibraryHeader stats={stats} />
				<View className="grow justify-center px-4">
					<StartMessage
						title={t('library.emptyTitle')}
						message={t('library.emptyMessage')}
					/>
				</View>
			</ScrollView>
		);
	}

	return (
		<FlashList
			ref={listRef}
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={({ item }) => (
				<ScriptCard
					row={item}
					today={today}
					isSelected={item.id === selectedId}
					onOpen={handleOpen}
					onAction={handleAction}
				/>
			)}
			ListHeaderComponent={
				<LibraryHeader stats={stats}>
					<LibraryFilters controls={controls} hasRows={rows.length > 0} />
				</LibraryHeader>
			}
			ListEmptyComponent={
				controls.isFiltered || isPreviousResult ? (
					<NoMatchMessage
						isRealizedFilterEmpty={
							controls.filter.status === 'realized' && stats.realizedCount === 0
						}
						onClearFilters={controls.clearFilters}
					/>
				) : null
			}
			onEndReached={loadNextPage}
			onEndReachedThreshold={3}
			// Following a row would scroll the search field away whenever the first result changes.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ paddingBottom: BOTTOM_PADDING }}
		/>
	);
}
