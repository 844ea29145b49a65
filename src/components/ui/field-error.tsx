import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export function FieldError({ message }: { readonly message: string }): ReactNode {
	useAnnouncement(message);
	return (
		<AppText role="alert" variant="detail" tone="danger" className="px-1">
			{message}
		</AppText>
	);
}
