import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_REALIZED_NOTE_LENGTH } from '@/constants/limits';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatRecentDate } from '@/i18n/date-format';
import { useDependencies } from '@/providers/dependencies-context';
import type { Realization } from '@/types/script';
import { formatCalendarDate } from '@/utils/calendar-date';
import { isOverLengthLimit } from '@/utils/text-length';

import { IconDisc } from '../ui/icon-disc';
import { ListRow } from '../ui/list-row';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';
import { TextField } from '../ui/text-field';

interface RealizedSheetProps {
	readonly writtenAt: Date;
	readonly initialNote: string;
	readonly onNoteChange: (note: string) => void;
	readonly onSubmit: (realization: Realization) => Promise<void>;
}

export function RealizedSheet({
	writtenAt,
	initialNote,
	onNoteChange,
	onSubmit,
}: RealizedSheetProps): ReactNode {
	const { t } = useTranslation();
	const { DateTimePicker } = useDependencies();
	const language = useLanguage();
	const today = useToday();
	const [date, setDate] = useState(today);
	const [note, setNote] = useState(initialNote);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const [isSubmitting, startSubmission] = useTransition();
	const isNoteTooLong = isOverLengthLimit(note.trim(), MAX_REALIZED_NOTE_LENGTH);
	const elapsedDays = differenceInCalendarDays(today, writtenAt);

	return (
		<>
			<IconDisc icon={BadgeCheck} size="small" tone="realized" />
			<SheetHeader
				title={t('realized.title')}
				description={
					elapsedDays > 0
						? t('realized.writtenDaysAgo', { count: elapsedDays })
						: t('realized.writtenToday')
				}
			/>
			<View className="gap-3">
				<View className="rounded-2xl bg-background px-4">
					<ListRow
						icon={Calendar}
						label={t('realized.date')}
						value={formatRecentDate(date, language, today)}
						aria-expanded={isPickerOpen}
						onPress={() => {
							Keyboard.dismiss();
							setIsPickerOpen(!isPickerOpen);
						}}
					/>
					{isPickerOpen && (
						<DateTimePicker
							mode="date"
							label={t('realized.date')}
							language={language}
							value={date}
							maximumDate={today}
							onChange={setDate}
							onClose={() => setIsPickerOpen(false)}
						/>
					)}
				</View>
				<TextField
					isInSheet
					label={t('realized.note')}
					initialText={initialNote}
					error={
						isNoteTooLong
							? t('realized.noteTooLong', { limit: MAX_REALIZED_NOTE_LENGTH })
							: null
					}
					enterKeyHint="done"
					onFocus={() => setIsPickerOpen(false)}
					onChangeText={(text) => {
						setNote(text);
						onNoteChange(text);
					}}
				/>
			</View>
			<PillButton
				label={t('scriptActions.markRealized')}
				isDisabled={isNoteTooLong}
				isBusy={isSubmitting}
				onPress={() =>
					startSubmission(() =>
						onSubmit({ date: formatCalendarDate(date), note: note.trim() }),
					)
				}
			/>
		</>
	);
}
