import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOverlayActions } from '@/providers/overlay-provider';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SheetHeader } from '../ui/sheet-header';

interface Choice<Value> {
	readonly value: Value;
	readonly label: string;
	readonly icon?: LucideIcon;
}

interface ChoiceRowProps<Value> {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly choices: readonly Choice<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
	icon,
	label,
	choices,
	selectedValue,
	onSelect,
}: ChoiceRowProps<Value>): ReactNode {
	const { presentSheet } = useOverlayActions();

	async function openChoiceSheet(): Promise<void> {
		const value = await presentSheet<Value>((close) => (
			<>
				<SheetHeader title={label} />
				<View role="radiogroup">
					{choices.map((choice) => (
						<ListRow
							key={choice.value}
							role="radio"
							aria-checked={choice.value === selectedValue}
							icon={choice.icon}
							label={choice.label}
							accessory={
								choice.value === selectedValue ? <Icon glyph={Check} /> : null
							}
							onPress={() => close(choice.value)}
						/>
					))}
				</View>
			</>
		));
		if (value !== undefined) onSelect(value);
	}

	return (
		<ListRow
			icon={icon}
			label={label}
			value={choices.find((choice) => choice.value === selectedValue)?.label}
			onPress={() => void openChoiceSheet()}
		/>
	);
}
