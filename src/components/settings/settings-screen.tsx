import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettingsQuery } from '@/hooks/use-settings-query';

import { LanguageAndThemeSection } from './language-and-theme-section';
import { ProStatusCard } from './pro-status-card';
import { SupportSection } from './support-section';
import { WritingSection } from './writing-section';
import { YourScriptsSection } from '../export/your-scripts-section';
import { PageHeader } from '../layout/page-header';
import { ScrollPage } from '../layout/scroll-page';

export function SettingsScreen(): ReactNode {
	const { t } = useTranslation();
	const { data: settings } = useSettingsQuery();
	// The app shell reads the settings before it shows any screen.
	if (settings === undefined) return null;
	return (
		<ScrollPage>
			<PageHeader title={t('tabs.settings')} />
			<View className="gap-5">
				<ProStatusCard />
				<WritingSection settings={settings} />
				<LanguageAndThemeSection settings={settings} />
				<YourScriptsSection />
				<SupportSection />
			</View>
		</ScrollPage>
	);
}
