import type { SqlConnection } from '@/types/sql-connection';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace)\b/i;

export interface FaultyStorage {
	readonly openConnection: () => Promise<SqlConnection>;
	isDiskFull(): boolean;
	/** While true, every write fails with SQLite's full-disk error. */
	setDiskFull(isDiskFull: boolean): void;
}

/** Wraps real SQLite connections with a disk that can be made full. */
export function createFaultyStorage(openConnection: () => Promise<SqlConnection>): FaultyStorage {
	let isDiskFull = false;
	return {
		async openConnection() {
			const connection = await openConnection();
			return {
				async execute(sql, parameters) {
					if (isDiskFull && WRITE_STATEMENT.test(sql))
						throw new Error('database or disk is full');
					return connection.execute(sql, parameters);
				},
				close: () => connection.close(),
			};
		},
		isDiskFull: () => isDiskFull,
		setDiskFull(nextIsDiskFull) {
			isDiskFull = nextIsDiskFull;
		},
	};
}
