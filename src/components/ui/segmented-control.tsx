import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const LABEL_MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Option> {
	readonly options: readonly Option[];
	readonly selectedOption: Option;
	readonly getLabel: (option: Option) => string;
	readonly onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
	options,
	selectedOption,
	getLabel,
	onSelect,
}: SegmentedControlProps<Option>): ReactNode {
	return (
		<View role="radiogroup" className="flex-row rounded-full bg-default">
			{options.map((option) => {
				const isSelected = option === selectedOption;
				return (
					<Touchable
						key={option}
						role="radio"
						label={getLabel(option)}
						aria-checked={isSelected}
						onPress={() => onSelect(option)}
						className="flex-1 p-1"
					>
						<View
							className={twJoin(
								'min-h-9 justify-center rounded-full',
								isSelected && 'bg-segment shadow-surface',
							)}
						>
							<AppText
								variant="detailStrong"
								tone={isSelected ? 'foreground' : 'muted'}
								maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
								className="text-center"
							>
								{getLabel(option)}
							</AppText>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
