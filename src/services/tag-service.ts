import { desc, eq, sql } from 'drizzle-orm';

import type { JournalDatabase } from '@/db/journal-database';
import { scripts, scriptTags, tags } from '@/db/schema';
import { ensureTag, insertTagLinks, selectTagByName, TAG_COLUMNS } from '@/db/tag-queries';
import type { Tag } from '@/types/tag';
import { getTagNameKey, requireTagName } from '@/utils/tag-name';

/** Returns every tag, most used first, then by name. */
export function listTags(database: JournalDatabase): Promise<Tag[]> {
	return database.read((session) =>
		session.select(TAG_COLUMNS).from(tags).orderBy(desc(tags.scriptCount), tags.nameKey),
	);
}

/** Returns the tag whose name equals `name` apart from case and surrounding whitespace. */
export async function findTagByName(database: JournalDatabase, name: string): Promise<Tag | null> {
	return (await database.read((session) => selectTagByName(session, name))) ?? null;
}

/** Rejects with a `RangeError` if `name` fails `validateTagName`. */
export function findOrCreateTag(database: JournalDatabase, name: string): Promise<Tag> {
	return database.write((session) => ensureTag(session, name, database.generateUuid));
}

/** Replaces the tags of a script. Ignores a script or tag that no longer exists. */
export function setScriptTags(
	database: JournalDatabase,
	scriptId: string,
	tagIds: readonly string[],
): Promise<void> {
	return database.write(async (session) => {
		const script = await session
			.select({ sortKey: scripts.sortKey })
			.from(scripts)
			.where(eq(scripts.id, scriptId))
			.get();
		if (!script) return;
		const { sortKey } = script;
		await session.delete(scriptTags).where(eq(scriptTags.sortKey, sortKey));
		await insertTagLinks(
			session,
			tagIds.map((tagId) => ({ sortKey, tagId })),
		);
	});
}

/**
 * Renames a tag. If another tag already has `name`, that tag takes over the scripts and this one is
 * deleted. Rejects with a `RangeError` if `name` fails `validateTagName`.
 */
export function renameTag(database: JournalDatabase, id: string, name: string): Promise<void> {
	return database.write(async (session) => {
		const existingTag = await selectTagByName(session, name);
		if (!existingTag || existingTag.id === id) {
			await session
				.update(tags)
				.set({ name: requireTagName(name), nameKey: getTagNameKey(name) })
				.where(eq(tags.id, id));
			return;
		}
		await session.run(sql`
			insert or ignore into script_tags (tag_key, sort_key)
			select (select key from tags where id = ${existingTag.id}), sort_key from script_tags
			where tag_key = (select key from tags where id = ${id})`);
		await session.delete(tags).where(eq(tags.id, id));
	});
}

/** Deletes a tag and removes it from every script. */
export function deleteTag(database: JournalDatabase, id: string): Promise<void> {
	return database.write(async (session) => {
		await session.delete(tags).where(eq(tags.id, id));
	});
}
