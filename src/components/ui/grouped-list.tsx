import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface GroupedListProps {
	readonly title?: string;
	readonly footnote?: string;
	/** Rows. A separator is drawn between direct children. */
	readonly children: ReactNode;
}

export function GroupedList({ title, footnote, children }: GroupedListProps): ReactNode {
	return (
		<View className="gap-2">
			{title !== undefined && (
				<AppText role="heading" variant="sectionLabel" tone="muted" className="px-4">
					{title}
				</AppText>
			)}
			<View className="rounded-3xl bg-surface px-4 py-0.5 shadow-surface">
				{Children.toArray(children).map((row, index) => (
					<Fragment key={(row as { key?: string }).key ?? index}>
						{index > 0 && <View className="h-px bg-border" />}
						{row}
					</Fragment>
				))}
			</View>
			{footnote !== undefined && (
				<AppText variant="caption" tone="muted" className="px-4">
					{footnote}
				</AppText>
			)}
		</View>
	);
}
