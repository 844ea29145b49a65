-- What Drizzle's schema cannot declare. Rebuilding a table drops its triggers; recreate them.
INSERT INTO library_stats (id) VALUES (1);
--> statement-breakpoint
INSERT INTO settings (id) VALUES (1);
--> statement-breakpoint
INSERT INTO entitlement (id) VALUES (1);
--> statement-breakpoint
CREATE TRIGGER count_inserted_script AFTER INSERT ON scripts BEGIN
	UPDATE library_stats SET
		script_count = script_count + 1,
		realized_count = realized_count + (new.realized_at IS NOT NULL);
END;
--> statement-breakpoint
CREATE TRIGGER count_deleted_script AFTER DELETE ON scripts BEGIN
	UPDATE library_stats SET
		script_count = script_count - 1,
		realized_count = realized_count - (old.realized_at IS NOT NULL);
END;
--> statement-breakpoint
CREATE TRIGGER count_realized_script AFTER UPDATE OF realized_at ON scripts BEGIN
	UPDATE library_stats SET
		realized_count = realized_count + (new.realized_at IS NOT NULL) - (old.realized_at IS NOT NULL);
END;
--> statement-breakpoint
CREATE TRIGGER count_inserted_tag_link AFTER INSERT ON script_tags BEGIN
	UPDATE tags SET script_count = script_count + 1 WHERE key = new.tag_key;
END;
--> statement-breakpoint
CREATE TRIGGER count_deleted_tag_link AFTER DELETE ON script_tags BEGIN
	UPDATE tags SET script_count = script_count - 1 WHERE key = old.tag_key;
END;
--> statement-breakpoint
CREATE VIRTUAL TABLE search_index USING fts5(
	terms,
	tokenize = 'ascii',
	detail = none,
	content = '',
	contentless_delete = 1
);
--> statement-breakpoint
CREATE TRIGGER queue_inserted_passage AFTER INSERT ON passages BEGIN
	INSERT INTO pending_passages (passage_key, sort_key) VALUES (new.key, new.sort_key);
END;
--> statement-breakpoint
CREATE TRIGGER dequeue_indexed_passage AFTER INSERT ON indexed_passages BEGIN
	DELETE FROM pending_passages WHERE passage_key = new.passage_key;
END;
--> statement-breakpoint
CREATE TRIGGER queue_unindexed_passage AFTER DELETE ON indexed_passages BEGIN
	INSERT INTO stale_positions (position) VALUES (old.position);
	INSERT INTO pending_passages (passage_key, sort_key)
		SELECT key, sort_key FROM passages WHERE key = old.passage_key;
END;
--> statement-breakpoint
-- Removing a tag needs no trigger: the index may list too many candidates, never too few.
CREATE TRIGGER unindex_tagged_script AFTER INSERT ON script_tags BEGIN
	DELETE FROM indexed_passages WHERE sort_key = new.sort_key;
END;
--> statement-breakpoint
CREATE TRIGGER unindex_realized_script AFTER UPDATE OF realized_at ON scripts BEGIN
	DELETE FROM indexed_passages WHERE sort_key = new.sort_key;
END;
