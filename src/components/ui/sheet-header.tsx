import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface SheetHeaderProps {
	readonly title: string;
	readonly description?: string;
}

export function SheetHeader({ title, description }: SheetHeaderProps): ReactNode {
	return (
		<View>
			<AppText variant="sheetTitle">{title}</AppText>
			{description !== undefined && (
				<AppText variant="detail" tone="muted">
					{description}
				</AppText>
			)}
		</View>
	);
}
