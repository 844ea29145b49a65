import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ToggleChip } from '@/components/ui/toggle-chip';

interface ChoiceControlProps<Option extends string> {
	readonly label: string;
	readonly options: readonly Option[];
	readonly initialOption: Option;
	readonly onChange: (option: Option) => void;
}

/** Sets one outcome of a fake. Each chip is a checkbox named "<label>: <option>". */
export function ChoiceControl<Option extends string>({
	label,
	options,
	initialOption,
	onChange,
}: ChoiceControlProps<Option>): ReactNode {
	const [selectedOption, setSelectedOption] = useState(initialOption);
	return (
		<View>
			<AppText variant="sectionLabel" tone="muted">
				{label}
			</AppText>
			<View className="flex-row flex-wrap gap-x-2">
				{options.map((option) => (
					<ToggleChip
						key={option}
						text={option}
						label={`${label}: ${option}`}
						isSelected={option === selectedOption}
						onPress={() => {
							setSelectedOption(option);
							onChange(option);
						}}
					/>
				))}
			</View>
		</View>
	);
}
