import type { Tag } from '@/types/tag';

import { normalizeSearchText } from './search-text';
import { getTagNameKey } from './tag-name';

/** Returns the tags that contain `text`: an equal name first, then `leadingIds`, then the rest. */
export function findMatchingTags(
	tags: readonly Tag[],
	text: string,
	leadingIds: readonly string[],
): Tag[] {
	const query = normalizeSearchText(text).trim();
	const nameKey = getTagNameKey(text);
	const getRank = (tag: Tag): number => {
		if (getTagNameKey(tag.name) === nameKey) return 0;
		return leadingIds.includes(tag.id) ? 1 : 2;
	};
	return tags
		.filter((tag) => normalizeSearchText(tag.name).includes(query))
		.map((tag) => ({ tag, rank: getRank(tag) }))
		.sort((first, second) => first.rank - second.rank)
		.map(({ tag }) => tag);
}
