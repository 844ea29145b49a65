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
		/** In UTF-16 code units. */
		bodyLength: integer('body_length').notNull(),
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
	/** Maps an offset in the normalized body back to `body`. */
	offsetAnchors: text('offset_anchors', { mode: 'json' }).$type<OffsetAnchor[]>().notNull(),
	body: text('body').notNull(),
});

/** The normalized text, which decides every search match. See `SearchPassage` for the columns. */
export const passages = sqliteTable(
	'passages',
	{
		key: integer('key').primaryKey(),
		sortKey: defineScriptReference().notNull(),
		start: integer('start').notNull(),
		title: text('title').notNull(),
		overlap: text('overlap').notNull(),
		body: text('body').notNull(),
	},
	(table) => [index('passages_by_script').on(table.sortKey, table.start)],
);

function definePassageReference() {
	return integer('passage_key').references(() => passages.key, { onDelete: 'cascade' });
}

/**
 * Passages that are in the FTS5 table `search_index`, under the rowid `position`, with the current
 * tags and status of their script. A higher `sortKey` always has a higher `position`. Triggers keep
 * every passage in either this table or `pending_passages`.
 */
export const indexedPassages = sqliteTable(
	'indexed_passages',
	{
		position: integer('position').primaryKey(),
		passageKey: definePassageReference().notNull().unique(),
		sortKey: integer('sort_key').notNull(),
	},
	(table) => [index('indexed_passages_by_script').on(table.sortKey)],
);

/** Passages that wait to be indexed. Every search tests them directly. */
export const pendingPassages = sqliteTable(
	'pending_passages',
	{
		passageKey: definePassageReference().primaryKey(),
		sortKey: integer('sort_key').notNull(),
	},
	(table) => [index('pending_passages_by_script').on(table.sortKey)],
);

/**
 * Rowids in `search_index` whose passage changed or was deleted. Search ignores them, and the indexer
 * removes them: an FTS5 delete can start a long merge, which must not delay a save.
 */
export const stalePositions = sqliteTable('stale_positions', {
	position: integer('position').primaryKey(),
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
