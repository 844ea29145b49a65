import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryStats } from '@/types/library';

import { PageHeader } from '../layout/page-header';
import { AppText } from '../ui/app-text';

function StatsLine({ stats }: { readonly stats: LibraryStats }): ReactNode {
	const { t } = useTranslation();
	const { scriptCount, realizedCount } = stats;
	return (
		<>
			{`${t('common.scriptCount', { count: scriptCount })} · `}
			<AppText
				variant={realizedCount > 0 ? 'detailStrong' : 'detail'}
				tone={realizedCount > 0 ? 'realized' : 'muted'}
			>
				{t('library.realizedCount', { realizedCount })}
			</AppText>
		</>
	);
}

interface LibraryHeaderProps {
	readonly stats: LibraryStats;
	/** The search field and filters. */
	readonly children?: ReactNode;
}

export function LibraryHeader({ stats, children }: LibraryHeaderProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View className="gap-3 px-4 py-3">
			<View className="pb-1">
				<PageHeader title={t('tabs.library')} subtitle={<StatsLine stats={stats} />} />
			</View>
			{children}
		</View>
	);
}
