import { sql } from 'drizzle-orm';

import { scripts } from './schema';
import type { DatabaseSession } from './session';

/** A sort key is `updatedAt` in milliseconds times this factor, plus a tie-break below it. */
const KEYS_PER_MILLISECOND = 1000;

/** Keeps every key a safe integer. Instants after June 2223 sort as that instant. */
const MAX_TIMESTAMP = 8e12;

/** Returns the lowest sort key of the ISO 8601 instant `updatedAt`. */
export function getBaseSortKey(updatedAt: string): number {
	const timestamp = Date.parse(updatedAt);
	if (Number.isNaN(timestamp)) throw new RangeError('updatedAt is not an ISO 8601 instant');
	return Math.min(Math.max(timestamp, 0), MAX_TIMESTAMP) * KEYS_PER_MILLISECOND;
}

function removeTieBreak(sortKey: number): number {
	return sortKey - (sortKey % KEYS_PER_MILLISECOND);
}

/** Returns the stored keys that share a millisecond with one of `sortKeys`. */
async function listTiedKeys(session: DatabaseSession, sortKeys: number[]): Promise<number[]> {
	const baseKeys = [...new Set(sortKeys.map(removeTieBreak))];
	const rows = await session.values<[number]>(sql`
		select ${scripts.sortKey} from json_each(${JSON.stringify(baseKeys)}) cross join ${scripts}
		where ${scripts.sortKey} >= value and ${scripts.sortKey} < value + ${KEYS_PER_MILLISECOND}`);
	return rows.map(([sortKey]) => sortKey);
}

/** Returns `records` with each `sortKey` raised to the nearest unused key. */
export async function allocateSortKeys<Keyed extends { readonly sortKey: number }>(
	session: DatabaseSession,
	records: readonly Keyed[],
): Promise<Keyed[]> {
	const preferredKeys = records.map((record) => record.sortKey);
	const usedKeys = new Set(await listTiedKeys(session, preferredKeys));
	const loadedBaseKeys = new Set(preferredKeys.map(removeTieBreak));
	const allocated: Keyed[] = [];
	for (const record of records) {
		let { sortKey } = record;
		while (usedKeys.has(sortKey)) {
			sortKey += 1;
			// A millisecond with no key left overflows into the next one.
			if (!loadedBaseKeys.has(removeTieBreak(sortKey))) {
				loadedBaseKeys.add(sortKey);
				for (const key of await listTiedKeys(session, [sortKey])) usedKeys.add(key);
			}
		}
		usedKeys.add(sortKey);
		allocated.push({ ...record, sortKey });
	}
	return allocated;
}
