import type { ReactNode } from 'react';

import type { TagLabel } from '@/types/tag';

import { TextBadge } from '../ui/text-badge';

interface TagBadgesProps {
	readonly tags: readonly TagLabel[];
	/** Further tags are shown as one count. */
	readonly maxVisibleCount: number;
}

export function TagBadges({ tags, maxVisibleCount }: TagBadgesProps): ReactNode {
	return (
		<>
			{tags.slice(0, maxVisibleCount).map((tag) => (
				<TextBadge key={tag.id} text={tag.name} />
			))}
			{tags.length > maxVisibleCount && (
				<TextBadge text={`+${tags.length - maxVisibleCount}`} />
			)}
		</>
	);
}
