import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The backup format is documented in docs/export-and-backup.md. This value is "FTLD" in ASCII. */
export const BACKUP_APPLICATION_ID = 0x46544c44;

/** Stored as `user_version`. Every earlier version must stay readable. */
export const BACKUP_FORMAT_VERSION = 1;

export const BACKUP_SCHEMA_STATEMENTS = [
	`pragma application_id = ${BACKUP_APPLICATION_ID}`,
	`pragma user_version = ${BACKUP_FORMAT_VERSION}`,
	`create table scripts (
		id text not null primary key,
		title text not null,
		category_id text,
		prompt_id text,
		realized_at text,
		realized_note text,
		created_at text not null,
		updated_at text not null,
		body text not null
	)`,
	`create table tags (
		id text not null primary key,
		name text not null,
		created_at text not null
	)`,
	`create table script_tags (
		script_id text not null references scripts (id),
		tag_id text not null references tags (id),
		primary key (script_id, tag_id)
	) without rowid`,
];

export const backupScripts = sqliteTable('scripts', {
	id: text('id').notNull(),
	title: text('title').notNull(),
	categoryId: text('category_id'),
	promptId: text('prompt_id'),
	realizedAt: text('realized_at'),
	realizedNote: text('realized_note'),
	createdAt: text('created_at').notNull(),
	updatedAt: text('updated_at').notNull(),
	body: text('body').notNull(),
});

export const backupTags = sqliteTable('tags', {
	id: text('id').notNull(),
	name: text('name').notNull(),
	createdAt: text('created_at').notNull(),
});

export const backupScriptTags = sqliteTable('script_tags', {
	scriptId: text('script_id').notNull(),
	tagId: text('tag_id').notNull(),
});

export type BackupTag = typeof backupTags.$inferSelect;
export type BackupScript = typeof backupScripts.$inferSelect & { readonly tagNames: string[] };
