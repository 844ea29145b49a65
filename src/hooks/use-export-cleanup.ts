import { useEffect } from 'react';

import { useDependencies } from '@/providers/dependencies-context';

/** Deletes earlier export files at launch. Right after sharing, a receiver may still be reading. */
export function useExportCleanup(): void {
	const { fileSharer } = useDependencies();
	useEffect(() => {
		// A failure needs no message: the next launch tries again.
		fileSharer.deleteAllFiles().catch(() => undefined);
	}, [fileSharer]);
}
