import { eq, type SQL, sql } from 'drizzle-orm';

import type { Tag, TagLabel } from '@/types/tag';
import { getTagNameKey, requireTagName } from '@/utils/tag-name';

import { scripts, scriptTags, tags } from './schema';
import type { DatabaseSession } from './session';

export const TAG_COLUMNS = {
	id: tags.id,
	name: tags.name,
	createdAt: tags.createdAt,
	scriptCount: tags.scriptCount,
};

/** A result column with the tags, ordered by name, of the `scripts` row in the outer query. */
export const SCRIPT_TAG_LABELS: SQL<TagLabel[]> = sql`(
	select json_group_array(json_object('id', tags.id, 'name', tags.name) order by tags.name_key)
	from script_tags as links join tags on tags.key = links.tag_key
	where links.sort_key = ${scripts}.sort_key
)`.mapWith((json: string): TagLabel[] => JSON.parse(json));

export interface TagLink {
	readonly sortKey: number;
	readonly tagId: string;
}

export function selectTagByName(session: DatabaseSession, name: string): Promise<Tag | undefined> {
	return session
		.select(TAG_COLUMNS)
		.from(tags)
		.where(eq(tags.nameKey, getTagNameKey(name)))
		.get();
}

/** Returns the tag called `name`, inserting it if there is none. Throws for an invalid `name`. */
export async function ensureTag(
	session: DatabaseSession,
	name: string,
	generateUuid: () => string,
): Promise<Tag> {
	const existingTag = await selectTagByName(session, name);
	if (existingTag) return existingTag;
	return session
		.insert(tags)
		.values({
			id: generateUuid(),
			name: requireTagName(name),
			nameKey: getTagNameKey(name),
			createdAt: new Date().toISOString(),
		})
		.returning(TAG_COLUMNS)
		.get();
}

/** Inserts `links`, skipping those that exist and those whose tag does not. */
export async function insertTagLinks(
	session: DatabaseSession,
	links: readonly TagLink[],
): Promise<void> {
	if (links.length === 0) return;
	await session.run(sql`
		insert or ignore into ${scriptTags} (tag_key, sort_key)
		select ${tags.key}, value ->> 'sortKey'
		from json_each(${JSON.stringify(links)}) cross join ${tags}
		where ${tags.id} = value ->> 'tagId'`);
}
