import type { JournalDatabase } from '@/db/journal-database';
import { entitlement } from '@/db/schema';
import type { PurchaseRecord } from '@/types/billing';

/** Reads the local entitlement, which is the only input to Pro gating. */
export async function getIsPro(database: JournalDatabase): Promise<boolean> {
	const row = await database.read((session) =>
		session.select({ isPro: entitlement.isPro }).from(entitlement).get(),
	);
	return row?.isPro ?? false;
}

export function saveEntitlement(
	database: JournalDatabase,
	purchase: PurchaseRecord,
): Promise<void> {
	return database.write(async (session) => {
		await session.update(entitlement).set({ isPro: true, ...purchase });
	});
}
