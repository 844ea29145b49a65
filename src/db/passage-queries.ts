import { eq, sql } from 'drizzle-orm';

import { splitIntoBatches } from '@/utils/batches';
import type { SearchPassage } from '@/utils/search-passages';

import { indexedPassages, passages, pendingPassages } from './schema';
import type { DatabaseSession } from './session';
import { INSERT_BATCH_SIZE, isOneOf } from './sql-fragments';

type StoredPassage = typeof passages.$inferSelect;

export function selectPassages(
	session: DatabaseSession,
	sortKey: number,
): Promise<StoredPassage[]> {
	return session
		.select()
		.from(passages)
		.where(eq(passages.sortKey, sortKey))
		.orderBy(passages.start);
}

/** Inserts passages, which become pending. */
export async function insertPassages(
	session: DatabaseSession,
	rows: readonly (SearchPassage & { readonly sortKey: number })[],
): Promise<void> {
	for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
		await session.insert(passages).values(batch);
	}
}

function hasSameText(first: SearchPassage, second: SearchPassage): boolean {
	return (
		first.overlap === second.overlap &&
		first.title === second.title &&
		first.body === second.body
	);
}

interface PassageChange {
	readonly previousSortKey: number;
	readonly sortKey: number;
	readonly storedPassages: readonly StoredPassage[];
	readonly newPassages: readonly SearchPassage[];
}

/** Writes the passages of a script that has moved to `sortKey`, keeping rows with unchanged text. */
export async function updatePassages(
	session: DatabaseSession,
	{ previousSortKey, sortKey, storedPassages, newPassages }: PassageChange,
): Promise<void> {
	const obsoletePassages = [...storedPassages];
	const addedPassages: (SearchPassage & { sortKey: number })[] = [];
	const shiftedStarts: [key: number, start: number][] = [];
	for (const passage of newPassages) {
		const index = obsoletePassages.findIndex((stored) => hasSameText(stored, passage));
		const [keptPassage] = index < 0 ? [] : obsoletePassages.splice(index, 1);
		if (!keptPassage) addedPassages.push({ ...passage, sortKey });
		else if (keptPassage.start !== passage.start)
			shiftedStarts.push([keptPassage.key, passage.start]);
	}

	await session.delete(passages).where(
		isOneOf(
			passages.key,
			obsoletePassages.map(({ key }) => key),
		),
	);
	if (obsoletePassages.length < storedPassages.length) {
		await session.run(sql`
			update passages set start = shifts.value ->> 1
			from json_each(${JSON.stringify(shiftedStarts)}) as shifts
			where passages.key = shifts.value ->> 0`);
		// The index is in list order, so the kept passages are pending at the new position.
		await session.delete(indexedPassages).where(eq(indexedPassages.sortKey, previousSortKey));
		await session
			.update(pendingPassages)
			.set({ sortKey })
			.where(eq(pendingPassages.sortKey, previousSortKey));
	}
	await insertPassages(session, addedPassages);
}
