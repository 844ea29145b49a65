import type { LibraryFilter } from '@/types/library';

/** Every key under `journal` reads scripts or tags. */
export const queryKeys = {
	settings: ['settings'],
	entitlement: ['entitlement'],
	proPrice: ['pro-price'],
	reminderPermissionDenied: ['reminder-permission-denied'],
	journal: ['journal'],
	stats: ['journal', 'stats'],
	tags: ['journal', 'tags'],
	libraries: ['journal', 'library'],
	library: (filter: LibraryFilter) => ['journal', 'library', filter] as const,
	script: (id: string) => ['journal', 'script', id] as const,
} as const;
