import chineseFont from '@expo-google-fonts/noto-serif-sc/500Medium/NotoSerifSC_500Medium.ttf';
import { loadAsync } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Uniwind } from 'uniwind';

import { i18n } from '@/i18n/translation';
import type { Language, Settings } from '@/types/settings';

/** Loads the 15 MB Chinese font only for Chinese. If that fails, the system font is used. */
async function loadLanguageFont(language: Language): Promise<void> {
	if (language !== 'zh') return;
	await loadAsync({ NotoSerifSC_500Medium: chineseFont }).catch(() => undefined);
}

/** Applies the language and appearance of `settings`. Returns true once the first has applied. */
export function useAppliedSettings(
	settings: Pick<Settings, 'language' | 'appearance'> | undefined,
): boolean {
	const [isApplied, setIsApplied] = useState(false);
	const systemLanguage = useLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
	const language = settings?.language === 'system' ? systemLanguage : settings?.language;
	const appearance = settings?.appearance;

	useEffect(() => {
		if (appearance !== undefined) Uniwind.setTheme(appearance);
	}, [appearance]);

	useEffect(() => {
		if (language === undefined) return;
		let isCurrent = true;
		void loadLanguageFont(language).then(async () => {
			if (!isCurrent) return;
			await i18n.changeLanguage(language);
			setIsApplied(true);
		});
		return () => {
			isCurrent = false;
		};
	}, [language]);

	return isApplied;
}
