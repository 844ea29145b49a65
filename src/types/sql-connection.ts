export type SqlValue = string | number | null;

/** One open SQLite connection. The caller serializes statements. */
export interface SqlConnection {
	/** Runs one statement and returns its rows as arrays of column values. */
	execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlValue[][]>;
	close(): Promise<void>;
}
