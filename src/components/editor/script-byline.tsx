import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftTags } from '@/hooks/use-draft-tags';
import { useLanguage } from '@/hooks/use-language';
import { useScriptDetails } from '@/hooks/use-script-details';
import { useToday } from '@/hooks/use-today';
import { formatLongDate, formatLongDay } from '@/i18n/date-format';
import type { ScriptDraft } from '@/services/script-draft';
import { parseCalendarDate } from '@/utils/calendar-date';

import { SpringIn } from '../script/spring-in';
import { TagBadges } from '../script/tag-badges';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

const MAX_VISIBLE_TAG_COUNT = 8;

/** The written date, the tags and, for a realized script, when and how it came true. */
export function ScriptByline({ draft }: { readonly draft: ScriptDraft }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const today = useToday();
	const details = useScriptDetails(draft);
	const tags = useDraftTags(draft);

	function describeRealization(realizedAt: string): string {
		const realizedDate = parseCalendarDate(realizedAt);
		const summary = t('realized.summary', {
			date: formatLongDay(realizedDate, language, today),
		});
		const count = differenceInCalendarDays(realizedDate, draft.createdAt);
		if (count < 0) return summary;
		return `${summary} · ${count === 0 ? t('realized.sameDay') : t('realized.daysLater', { count })}`;
	}

	return (
		<View className="gap-4 pt-2 pb-5">
			<View className="min-h-5 flex-row flex-wrap items-center gap-1.5">
				<AppText variant="caption" tone="muted">
					{t('editor.written', { date: formatLongDate(draft.createdAt, language) })}
				</AppText>
				<TagBadges tags={tags} maxVisibleCount={MAX_VISIBLE_TAG_COUNT} />
			</View>
			<SpringIn isVisible={Boolean(details?.realizedAt)} scriptId={draft.id}>
				{details?.realizedAt && (
					<View className="flex-row items-center gap-3 rounded-2xl bg-realized-soft px-4 py-3">
						<Icon glyph={BadgeCheck} size={22} tone="realized" />
						<View className="flex-1">
							<AppText variant="detailStrong" tone="realized">
								{describeRealization(details.realizedAt)}
							</AppText>
							{details.realizedNote !== null && (
								<AppText variant="detail" tone="realized">
									{details.realizedNote}
								</AppText>
							)}
						</View>
					</View>
				)}
			</SpringIn>
		</View>
	);
}
