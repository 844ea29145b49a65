import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/types/settings';

import enCore from './en/core.json';
import enExport from './en/export.json';
import enPro from './en/pro.json';
import enPrompts from './en/prompts.json';
import enSettings from './en/settings.json';
import zhCore from './zh/core.json';
import zhExport from './zh/export.json';
import zhPro from './zh/pro.json';
import zhPrompts from './zh/prompts.json';
import zhSettings from './zh/settings.json';

const en = { ...enCore, ...enPrompts, ...enSettings, ...enPro, ...enExport };
const zh: typeof en = { ...zhCore, ...zhPrompts, ...zhSettings, ...zhPro, ...zhExport };

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance();

void i18n.init({
	resources: { en: { translation: en }, zh: { translation: zh } },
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
