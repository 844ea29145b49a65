import { DrizzleQueryError } from 'drizzle-orm/errors';

export type DatabaseErrorReason = 'disk-full' | 'newer-version' | 'unknown';

/** The numeric code differs by platform; the message does not. */
const DISK_FULL_MESSAGE = /database or disk is full/;

/** A failure of SQLite or of a migration. Its message never contains bound parameters. */
export class DatabaseError extends Error {
	readonly reason: DatabaseErrorReason;

	constructor(reason: DatabaseErrorReason, message = `Database failure: ${reason}`) {
		super(message);
		this.name = 'DatabaseError';
		this.reason = reason;
	}
}

export function isDiskFullError(error: unknown): boolean {
	return error instanceof DatabaseError && error.reason === 'disk-full';
}

/** Converts an error thrown by a `SqlConnection`. */
export function convertDriverError(error: unknown): DatabaseError {
	const message = (error as { message?: string } | null)?.message ?? String(error);
	return new DatabaseError(DISK_FULL_MESSAGE.test(message) ? 'disk-full' : 'unknown', message);
}

/** Drops Drizzle's wrapper, whose message lists the bound parameters, which are journal text. */
export function unwrapQueryError(error: unknown): unknown {
	return error instanceof DrizzleQueryError ? error.cause : error;
}
