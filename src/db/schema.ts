import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AppearanceSetting, LanguageSetting } from '@/types/settings';
import type { OffsetAnchor } from '@/utils/search-text';

/** Primary key of the row in each single-row table. A migration inserts that row. */
export const SINGLE_ROW_ID = 1;

/**
 * What a list row needs, without the body. The primary key is the list position (see
 * `sort-key.ts`), so this table and every table keyed by it is stored in list order.
 */
export const scripts = sqliteTable(
	'scripts',
	{
		sortKey: integer('sort_key').primaryKey(),
		id: text('id').notNull().unique(),
		title: text('title').notNull(),
		/** The start of the body. */
		excerpt: text('excerpt').notNull(),
		wordCount: integer('word_count').notNull(),
		categoryId: text('category_id'),
		promptId: text('prompt_id'),
		/** Null while the script is open. */
		realizedAt: text('realized_at'),
		realizedNote: text('realized_note'),
		createdAt: text('created_at').notNull(),
		updatedAt: text('updated_at').notNull(),
	},
	(table) => [index('scripts_by_creation').on(table.createdAt, table.id)],
);

function defineScriptReference() {
	return integer('sort_key').references(() => scripts.sortKey, {
		onDelete: 'cascade',
		onUpdate: 'cascade',
	});
}

export const scriptBodies = sqliteTable('script_bodies', {
	sortKey: defineScriptReference().primaryKey(),
	body: text('body').notNull(),
});

/** The title and body after `normalizeSearchText`. This copy decides every search match. */
export const searchTexts = sqliteTable('search_texts', {
	sortKey: defineScriptReference().primaryKey(),
	offsetAnchors: text('offset_anchors', { mode: 'json' }).$type<OffsetAnchor[]>().notNull(),
	title: text('title').notNull(),
	body: text('body').notNull(),
});

/**
 * Scripts whose current text, tags and status are in the FTS5 table `search_index`, under the rowid
 * `position`. Positions are in the same order as sort keys. Triggers keep every script in either
 * this table or `pending_scripts`.
 */
export const indexedScripts = sqliteTable('indexed_scripts', {
	position: integer('position').primaryKey(),
	sortKey: integer('sort_key')
		.notNull()
		.unique()
		.references(() => searchTexts.sortKey, { onDelete: 'cascade' }),
});

/** Scripts that wait to be indexed. Every search tests them directly. */
export const pendingScripts = sqliteTable('pending_scripts', {
	sortKey: integer('sort_key')
		.primaryKey()
		.references(() => searchTexts.sortKey, { onDelete: 'cascade' }),
});

export const tags = sqliteTable('tags', {
	key: integer('key').primaryKey(),
	id: text('id').notNull().unique(),
	name: text('name').notNull(),
	/** The name after `getTagNameKey`. */
	nameKey: text('name_key').notNull().unique(),
	/** Maintained by triggers. */
	scriptCount: integer('script_count').notNull().default(0),
	createdAt: text('created_at').notNull(),
});

export const scriptTags = sqliteTable(
	'script_tags',
	{
		tagKey: integer('tag_key')
			.notNull()
			.references(() => tags.key, { onDelete: 'cascade' }),
		sortKey: defineScriptReference().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.sortKey, table.tagKey] }),
		index('script_tags_by_tag').on(table.tagKey),
	],
);

/** Maintained by triggers. */
export const libraryStats = sqliteTable(
	'library_stats',
	{
		id: integer('id').primaryKey(),
		scriptCount: integer('script_count').notNull().default(0),
		realizedCount: integer('realized_count').notNull().default(0),
	},
	() => [check('library_stats_single_row', sql`id = 1`)],
);

export const settings = sqliteTable(
	'settings',
	{
		id: integer('id').primaryKey(),
		reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull().default(false),
		reminderTime: text('reminder_time').notNull().default('20:00'),
		reminderNotificationId: text('reminder_notification_id'),
		language: text('language').$type<LanguageSetting>().notNull().default('system'),
		appearance: text('appearance').$type<AppearanceSetting>().notNull().default('system'),
		lastBackupAt: text('last_backup_at'),
		hasUnsettledPurchase: integer('has_unsettled_purchase', { mode: 'boolean' })
			.notNull()
			.default(false),
	},
	() => [check('settings_single_row', sql`id = 1`)],
);

export const entitlement = sqliteTable(
	'entitlement',
	{
		id: integer('id').primaryKey(),
		isPro: integer('is_pro', { mode: 'boolean' }).notNull().default(false),
		purchaseId: text('purchase_id'),
		receiptSignature: text('receipt_signature'),
		purchasedAt: text('purchased_at'),
	},
	() => [check('entitlement_single_row', sql`id = 1`)],
);
