import { useCalendars } from 'expo-localization';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useIsReminderPermissionDenied, useUpdateReminder } from '@/hooks/use-reminder';
import { useTagsQuery } from '@/hooks/use-tags-query';
import { formatTimeOfDay } from '@/i18n/date-format';
import { useDependencies } from '@/providers/dependencies-context';
import type { Settings } from '@/types/settings';
import { convertClockTimeToDate, formatClockTime } from '@/utils/clock-time';

import { PermissionNotice } from './permission-notice';
import { SwitchIndicator } from './switch-indicator';
import { GroupedList } from '../ui/grouped-list';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

export function WritingSection({ settings }: { readonly settings: Settings }): ReactNode {
	const { t } = useTranslation();
	const { DateTimePicker } = useDependencies();
	const language = useLanguage();
	const tagCount = useTagsQuery().data?.length;
	const isPermissionDenied = useIsReminderPermissionDenied();
	const { mutate: updateReminder, isPending, variables: pendingChanges } = useUpdateReminder();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const { reminderEnabled, reminderTime } = isPending
		? { ...settings, ...pendingChanges }
		: settings;
	const time = convertClockTimeToDate(reminderTime);
	const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;

	return (
		<GroupedList title={t('settings.writing')}>
			<View>
				<ListRow
					role="switch"
					aria-checked={reminderEnabled}
					icon={Bell}
					label={t('reminder.title')}
					accessory={<SwitchIndicator isOn={reminderEnabled} />}
					onPress={() => updateReminder({ reminderEnabled: !reminderEnabled })}
				/>
				{isPermissionDenied && <PermissionNotice />}
			</View>
			<View>
				<ListRow
					aria-expanded={isPickerOpen}
					icon={Clock}
					label={t('reminder.time')}
					value={formatTimeOfDay(time, language, uses24HourClock)}
					accessory={
						isPickerOpen ? (
							<Icon glyph={ChevronDown} size={18} tone="muted" />
						) : undefined
					}
					onPress={() => setIsPickerOpen(!isPickerOpen)}
				/>
				{isPickerOpen && (
					<DateTimePicker
						mode="time"
						label={t('reminder.pickerLabel')}
						language={language}
						value={time}
						onChange={(date) => updateReminder({ reminderTime: formatClockTime(date) })}
						onClose={() => setIsPickerOpen(false)}
					/>
				)}
			</View>
			<ListRow
				icon={Tag}
				label={t('tagSettings.title')}
				value={tagCount?.toString()}
				onPress={() => router.navigate('/settings/tags')}
			/>
		</GroupedList>
	);
}
