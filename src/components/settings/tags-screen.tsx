import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { useTagsQuery } from '@/hooks/use-tags-query';

import { TagRow } from './tag-row';
import { BackBar } from '../layout/back-bar';
import { PageHeader } from '../layout/page-header';
import { SafeAreaFrame } from '../layout/safe-area-frame';
import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

function NoTagsMessage(): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage
			picture={<IconDisc icon={TagIcon} />}
			title={t('tagSettings.emptyTitle')}
			message={t('tagSettings.emptyMessage')}
		>
			<PillButton
				variant="secondary"
				label={t('notFound.goHome')}
				onPress={() => router.navigate('/')}
			/>
		</StatusMessage>
	);
}

export function TagsScreen(): ReactNode {
	const { t } = useTranslation();
	const { data: tags = [], isSuccess } = useTagsQuery();
	const subtitle = tags.length > 0 ? t('tagSettings.count', { count: tags.length }) : undefined;

	return (
		<SafeAreaFrame>
			<BackBar />
			<View className="w-full max-w-2xl flex-1 self-center">
				<FlashList
					data={tags}
					keyExtractor={(tag) => tag.id}
					renderItem={({ item, index }) => (
						<TagRow
							tag={item}
							isFirst={index === 0}
							isLast={index === tags.length - 1}
						/>
					)}
					ListHeaderComponent={
						<View className="pb-4">
							<PageHeader title={t('tagSettings.title')} subtitle={subtitle} />
						</View>
					}
					ListEmptyComponent={isSuccess ? NoTagsMessage : null}
					// A rename reorders the list, and the scroll position should not follow the row.
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
				/>
			</View>
		</SafeAreaFrame>
	);
}
