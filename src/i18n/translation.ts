import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/types/settings';

import en from './en.json';
import zh from './zh.json';

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance();

void i18n.init({
	resources: { en: { translation: en }, zh: { translation: zh satisfies typeof en } },
	lng: 'en',
	fallbackLng: 'en',
	initAsync: false,
	// Strings are rendered as text. The PDF export escapes its own HTML.
	interpolation: { escapeValue: false },
});

/** Returns a translation function fixed to `language`, for use outside React. */
export function getTranslator(language: Language): TFunction {
	return i18n.getFixedT(language);
}
