import { CATEGORIES, type Category } from '@/constants/categories';
import { type Prompt, PROMPTS } from '@/constants/prompts';
import { getTranslator } from '@/i18n/translation';
import type { Language } from '@/types/settings';

import type { ScriptSeed } from './draft-manager';

export function findCategory(categoryId: string): Category | undefined {
	return CATEGORIES.find((category) => category.id === categoryId);
}

export function isCategoryLocked(category: Category, isPro: boolean): boolean {
	return category.isPro && !isPro;
}

export function listPrompts(category: Category): readonly Prompt[] {
	return PROMPTS.filter((prompt) => prompt.categoryId === category.id);
}

/** An English line gets a trailing space, so that the next word can be typed directly. */
export function buildPromptSeed(prompt: Prompt, language: Language): ScriptSeed {
	const line = getTranslator(language)(prompt.textKey);
	return {
		body: language === 'en' ? `${line} ` : line,
		categoryId: prompt.categoryId,
		promptId: prompt.id,
	};
}
