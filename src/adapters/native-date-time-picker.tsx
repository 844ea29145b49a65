import CommunityPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import type { DateTimePickerProps } from '@/types/date-time-picker';

const IOS_LOCALES = { en: 'en-GB', zh: 'zh-Hans-CN' } as const;

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
	const { mode, label, language, value, maximumDate, onChange } = props;
	return (
		<View className="items-center overflow-hidden">
			<CommunityPicker
				mode={mode}
				display="spinner"
				accessibilityLabel={label}
				// The time wheel keeps the system locale, which carries the 12 or 24 hour preference.
				locale={mode === 'date' ? IOS_LOCALES[language] : undefined}
				value={value}
				maximumDate={maximumDate}
				onValueChange={(_event, date) => onChange(date)}
			/>
		</View>
	);
}

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
function AndroidDialogPicker(props: DateTimePickerProps): ReactNode {
	const { mode, value, maximumDate, onChange, onClose } = props;
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			value,
			maximumDate,
			is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
			onValueChange: (_event, date) => {
				onChange(date);
				onClose();
			},
			onDismiss: onClose,
			onError: onClose,
		}),
	);

	useEffect(() => {
		openDialog();
		return () => void DateTimePickerAndroid.dismiss(mode);
	}, [mode]);

	return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosInlinePicker : AndroidDialogPicker;
