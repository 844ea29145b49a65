import { CATEGORIES, type Category } from '@/constants/categories';
import { type Prompt, PROMPTS } from '@/constants/prompts';

export function findCategory(categoryId: string): Category | undefined {
	return CATEGORIES.find((category) => category.id === categoryId);
}

export function isCategoryLocked(category: Category, isPro: boolean): boolean {
	return category.isPro && !isPro;
}

export function listPrompts(category: Category): readonly Prompt[] {
	return PROMPTS.filter((prompt) => prompt.categoryId === category.id);
}
