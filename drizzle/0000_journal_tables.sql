CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_pro` integer DEFAULT false NOT NULL,
	`purchase_id` text,
	`receipt_signature` text,
	`purchased_at` text,
	CONSTRAINT "entitlement_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `indexed_passages` (
	`position` integer PRIMARY KEY NOT NULL,
	`passage_key` integer NOT NULL,
	`sort_key` integer NOT NULL,
	FOREIGN KEY (`passage_key`) REFERENCES `passages`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `indexed_passages_passage_key_unique` ON `indexed_passages` (`passage_key`);--> statement-breakpoint
CREATE INDEX `indexed_passages_by_script` ON `indexed_passages` (`sort_key`);--> statement-breakpoint
CREATE TABLE `library_stats` (
	`id` integer PRIMARY KEY NOT NULL,
	`script_count` integer DEFAULT 0 NOT NULL,
	`realized_count` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "library_stats_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `passages` (
	`key` integer PRIMARY KEY NOT NULL,
	`sort_key` integer NOT NULL,
	`start` integer NOT NULL,
	`title` text NOT NULL,
	`overlap` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`sort_key`) REFERENCES `scripts`(`sort_key`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `passages_by_script` ON `passages` (`sort_key`,`start`);--> statement-breakpoint
CREATE TABLE `pending_passages` (
	`passage_key` integer PRIMARY KEY NOT NULL,
	`sort_key` integer NOT NULL,
	FOREIGN KEY (`passage_key`) REFERENCES `passages`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pending_passages_by_script` ON `pending_passages` (`sort_key`);--> statement-breakpoint
CREATE TABLE `script_bodies` (
	`sort_key` integer PRIMARY KEY NOT NULL,
	`offset_anchors` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`sort_key`) REFERENCES `scripts`(`sort_key`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `script_tags` (
	`tag_key` integer NOT NULL,
	`sort_key` integer NOT NULL,
	PRIMARY KEY(`sort_key`, `tag_key`),
	FOREIGN KEY (`tag_key`) REFERENCES `tags`(`key`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sort_key`) REFERENCES `scripts`(`sort_key`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `script_tags_by_tag` ON `script_tags` (`tag_key`);--> statement-breakpoint
CREATE TABLE `scripts` (
	`sort_key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`title` text NOT NULL,
	`excerpt` text NOT NULL,
	`body_length` integer NOT NULL,
	`word_count` integer NOT NULL,
	`category_id` text,
	`prompt_id` text,
	`realized_at` text,
	`realized_note` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `scripts_id_unique` ON `scripts` (`id`);--> statement-breakpoint
CREATE INDEX `scripts_by_creation` ON `scripts` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`reminder_enabled` integer DEFAULT false NOT NULL,
	`reminder_time` text DEFAULT '20:00' NOT NULL,
	`reminder_notification_id` text,
	`language` text DEFAULT 'system' NOT NULL,
	`appearance` text DEFAULT 'system' NOT NULL,
	`last_backup_at` text,
	`has_unsettled_purchase` integer DEFAULT false NOT NULL,
	CONSTRAINT "settings_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `stale_positions` (
	`position` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`script_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_id_unique` ON `tags` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_key_unique` ON `tags` (`name_key`);