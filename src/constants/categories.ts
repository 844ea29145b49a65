const CATEGORY_DEFINITIONS = [
	{ id: 'money', isPro: false },
	{ id: 'confidence', isPro: false },
	{ id: 'morning', isPro: false },
	{ id: 'career', isPro: true },
	{ id: 'health', isPro: true },
	{ id: 'relationships', isPro: true },
	{ id: 'evening', isPro: true },
	{ id: 'big-goals', isPro: true },
] as const;

export type CategoryId = (typeof CATEGORY_DEFINITIONS)[number]['id'];

export interface Category {
	/** Stored in scripts, so it never changes. */
	readonly id: CategoryId;
	readonly nameKey: `categories.${CategoryId}`;
	readonly isPro: boolean;
	readonly sortOrder: number;
}

export const CATEGORIES: readonly Category[] = CATEGORY_DEFINITIONS.map(({ id, isPro }, index) => ({
	id,
	nameKey: `categories.${id}`,
	isPro,
	sortOrder: index,
}));
