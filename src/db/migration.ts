import { sql } from 'drizzle-orm';

import { DatabaseError } from './database-error';
import { type DatabaseSession, runTransaction } from './session';
import bundle from '../../drizzle/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The SQL of each generated migration, oldest first. */
export const MIGRATIONS: readonly string[] = Object.values(bundle.migrations);

/**
 * Applies, in one transaction, the `migrations` after the first `PRAGMA user_version`. Writes
 * nothing to an up-to-date database. Drizzle's own migrator is not used: it accepts a database from
 * a newer version, skips a migration with an older timestamp, and commits unchecked foreign keys.
 */
export async function applyMigrations(
	session: DatabaseSession,
	migrations: readonly string[],
): Promise<void> {
	const [appliedCount] = await session.get<[number]>(sql`pragma user_version`);
	if (appliedCount > migrations.length) {
		throw new DatabaseError(
			'newer-version',
			`user_version ${appliedCount} is above the supported ${migrations.length}`,
		);
	}
	if (appliedCount === migrations.length) return;

	const statements = migrations
		.slice(appliedCount)
		.flatMap((migration) => migration.split(STATEMENT_SEPARATOR));

	// With foreign keys on, rebuilding a table cascade-deletes its child rows.
	await session.run(sql`pragma foreign_keys = off`);
	await runTransaction(session, async () => {
		for (const statement of statements) await session.run(sql.raw(statement));
		const violations = await session.values(sql`pragma foreign_key_check`);
		if (violations.length > 0) {
			throw new DatabaseError(
				'unknown',
				`Migration leaves ${violations.length} foreign key violations`,
			);
		}
		await session.run(sql.raw(`pragma user_version = ${migrations.length}`));
	});
}
