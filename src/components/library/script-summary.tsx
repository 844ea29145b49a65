import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { formatRecentDate } from '@/i18n/date-format';
import type { LibraryRow, TextSegment } from '@/types/library';

import { SpringIn } from '../script/spring-in';
import { TagBadges } from '../script/tag-badges';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

const MAX_VISIBLE_TAG_COUNT = 2;

function renderSegments(segments: readonly TextSegment[]): ReactNode {
	return segments.map(({ text, isMatch }, index) =>
		isMatch ? (
			<Text key={index} className="bg-highlight">
				{text}
			</Text>
		) : (
			text
		),
	);
}

interface ScriptSummaryProps {
	readonly row: LibraryRow;
	readonly today: Date;
}

/** The content of a library card, also shown at the top of its long-press sheet. */
export function ScriptSummary({ row, today }: ScriptSummaryProps): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const hasHeading = row.heading.length > 0;
	return (
		<View className="gap-1">
			<View className="flex-row items-center gap-2">
				<AppText
					variant="heading"
					tone={hasHeading ? 'foreground' : 'muted'}
					numberOfLines={1}
					className="flex-1"
				>
					{hasHeading ? renderSegments(row.heading) : t('common.untitled')}
				</AppText>
				<SpringIn isVisible={row.isRealized} scriptId={row.id}>
					<View className="flex-row items-center gap-1 rounded-full bg-realized-soft px-2 py-1">
						<Icon glyph={BadgeCheck} size={14} tone="realized" />
						<AppText
							variant="captionStrong"
							tone="realized"
							maxFontSizeMultiplier={1.3}
						>
							{t('library.status.realized')}
						</AppText>
					</View>
				</SpringIn>
			</View>
			{row.snippet.length > 0 && (
				<AppText variant="snippet" numberOfLines={2}>
					{renderSegments(row.snippet)}
				</AppText>
			)}
			<View className="mt-1 min-h-5 flex-row flex-wrap items-center gap-1.5">
				<AppText variant="caption" tone="muted">
					{formatRecentDate(new Date(row.updatedAt), language, today)}
				</AppText>
				<TagBadges tags={row.tags} maxVisibleCount={MAX_VISIBLE_TAG_COUNT} />
				<AppText variant="caption" tone="muted" className="grow text-right">
					{t('common.wordCount', { count: row.wordCount })}
				</AppText>
			</View>
		</View>
	);
}
