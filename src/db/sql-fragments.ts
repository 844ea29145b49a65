import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Rows per `insert`, well below SQLite's limit of 32,766 bound parameters. */
export const INSERT_BATCH_SIZE = 100;

/** Tests `column` for membership in `values`, with one bound parameter for any number of values. */
export function isOneOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
	return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
