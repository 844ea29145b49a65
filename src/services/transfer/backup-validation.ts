import { sql } from 'drizzle-orm';

import { MAX_BODY_LENGTH, MAX_REALIZED_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import {
	BACKUP_APPLICATION_ID,
	BACKUP_FORMAT_VERSION,
	type BackupScript,
	type BackupTag,
} from '@/db/backup-schema';
import { unwrapQueryError } from '@/db/database-error';
import type { DatabaseSession } from '@/db/session';
import { validateTagName } from '@/utils/tag-name';
import { isOverLengthLimit } from '@/utils/text-length';

import { TransferError } from './transfer-error';

/** Admits a UUID and a bundled category or prompt id, and nothing that a route would interpret. */
const IDENTIFIER = /^[\w.-]{1,64}$/;

/** SQLite's own messages, which are the same on every platform. */
const FOREIGN_FILE_MESSAGE = /file is not a database/;
const DAMAGED_FILE_MESSAGE = /malformed|no such (table|column)|unsupported file format/;

async function selectValue<Value>(
	backup: DatabaseSession,
	query: string,
): Promise<Value | undefined> {
	const [row] = await backup.values<[Value]>(sql.raw(query));
	return row?.[0];
}

/** Converts an error from opening or reading a picked file, if the file is its cause. */
export function convertReadError(error: unknown): unknown {
	const message = String(unwrapQueryError(error));
	if (FOREIGN_FILE_MESSAGE.test(message)) return new TransferError('backup-foreign');
	if (DAMAGED_FILE_MESSAGE.test(message)) return new TransferError('backup-damaged');
	return error;
}

/** Throws unless `backup`, a file of `byteCount` bytes, is an intact backup in a known format. */
export async function assertBackupFile(backup: DatabaseSession, byteCount: number): Promise<void> {
	if ((await selectValue(backup, 'pragma application_id')) !== BACKUP_APPLICATION_ID) {
		throw new TransferError('backup-foreign');
	}
	const formatVersion = (await selectValue<number>(backup, 'pragma user_version')) ?? 0;
	if (formatVersion > BACKUP_FORMAT_VERSION) throw new TransferError('backup-newer-version');

	// SQLite reads the missing end of a last page as zeros, which the integrity check can accept.
	const expectedByteCount = await selectValue<number>(
		backup,
		'select page_count * page_size from pragma_page_count, pragma_page_size',
	);
	const isTruncated = byteCount < (expectedByteCount ?? 0);
	if (isTruncated || (await selectValue(backup, 'pragma integrity_check(1)')) !== 'ok') {
		throw new TransferError('backup-damaged');
	}

	if (await selectValue(backup, 'select count(*) > count(distinct id) from scripts')) {
		throw new TransferError('backup-invalid-rows');
	}
}

function isText(value: unknown, maxLength: number): boolean {
	return typeof value === 'string' && !isOverLengthLimit(value, maxLength);
}

function isIdentifier(value: unknown): boolean {
	return typeof value === 'string' && IDENTIFIER.test(value);
}

/** `toJSON` returns null for an invalid date, and the canonical form for any other. */
function isInstant(value: unknown): boolean {
	return typeof value === 'string' && new Date(value).toJSON() === value;
}

/** A future date is valid, since the clock or time zone of this device may differ. */
function isValidRealization({ realizedAt, realizedNote }: BackupScript): boolean {
	if (realizedAt === null) return realizedNote === null;
	return (
		typeof realizedAt === 'string' &&
		isInstant(`${realizedAt}T00:00:00.000Z`) &&
		(realizedNote === null || isText(realizedNote, MAX_REALIZED_NOTE_LENGTH))
	);
}

/** Checks types too, since a SQLite column can hold a value of any type. */
export function isValidBackupScript(script: BackupScript): boolean {
	return (
		isIdentifier(script.id) &&
		isText(script.title, MAX_TITLE_LENGTH) &&
		isText(script.body, MAX_BODY_LENGTH) &&
		(script.categoryId === null || isIdentifier(script.categoryId)) &&
		(script.promptId === null || isIdentifier(script.promptId)) &&
		isValidRealization(script) &&
		isInstant(script.createdAt) &&
		isInstant(script.updatedAt)
	);
}

export function isValidBackupTag(tag: BackupTag): boolean {
	return (
		isIdentifier(tag.id) &&
		typeof tag.name === 'string' &&
		validateTagName(tag.name).isValid &&
		isInstant(tag.createdAt)
	);
}
