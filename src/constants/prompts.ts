import { CATEGORIES, type CategoryId } from './categories';

const PROMPT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type PromptId = `${CategoryId}-${(typeof PROMPT_NUMBERS)[number]}`;

export interface Prompt {
	/** Stored in scripts, so it never changes. */
	readonly id: PromptId;
	readonly categoryId: CategoryId;
	readonly textKey: `promptLines.${PromptId}`;
	readonly sortOrder: number;
}

export const PROMPTS: readonly Prompt[] = CATEGORIES.flatMap((category) =>
	PROMPT_NUMBERS.map((promptNumber, index): Prompt => {
		const id: PromptId = `${category.id}-${promptNumber}`;
		return { id, categoryId: category.id, textKey: `promptLines.${id}`, sortOrder: index };
	}),
);
