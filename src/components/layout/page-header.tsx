import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';

interface PageHeaderProps {
	readonly title: string;
	readonly subtitle?: ReactNode;
}

export function PageHeader({ title, subtitle }: PageHeaderProps): ReactNode {
	return (
		<View className="px-1">
			<AppText variant="pageTitle" numberOfLines={1} adjustsFontSizeToFit>
				{title}
			</AppText>
			{subtitle !== undefined && (
				<AppText variant="detail" tone="muted">
					{subtitle}
				</AppText>
			)}
		</View>
	);
}
