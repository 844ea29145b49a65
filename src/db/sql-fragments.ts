import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Tests `column` for membership in `values`, with one bound parameter for any number of values. */
export function isOneOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
	return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
