import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/hooks/use-settings-query';
import type { Settings } from '@/types/settings';

import { ChoiceRow } from './choice-row';
import { GroupedList } from '../ui/grouped-list';

export function LanguageAndThemeSection({ settings }: { readonly settings: Settings }): ReactNode {
	const { t } = useTranslation();
	const updateSettings = useUpdateSettings();
	return (
		<GroupedList title={t('settings.general')}>
			<ChoiceRow
				icon={Languages}
				label={t('settings.language')}
				// Each language is named in itself, so that it can be found from the other.
				choices={[
					{ value: 'system', label: t('settings.system') },
					{ value: 'en', label: 'English' },
					{ value: 'zh', label: '中文' },
				]}
				selectedValue={settings.language}
				onSelect={(language) => void updateSettings({ language })}
			/>
			<ChoiceRow
				icon={SunMoon}
				label={t('settings.appearance')}
				choices={[
					{ value: 'system', label: t('settings.system'), icon: Smartphone },
					{ value: 'light', label: t('settings.light'), icon: Sun },
					{ value: 'dark', label: t('settings.dark'), icon: Moon },
				]}
				selectedValue={settings.appearance}
				onSelect={(appearance) => void updateSettings({ appearance })}
			/>
		</GroupedList>
	);
}
