import { DraftManager } from '@/services/draft-manager';
import { hasUnsavedChanges } from '@/services/script-draft';
import { getScript } from '@/services/script-service';

import { openTestDatabase } from '../support/test-database';

async function openNewDraft(seed = undefined) {
	const database = await openTestDatabase();
	const manager = new DraftManager(database);
	manager.openNewDraft(seed);
	await manager.saveAllDrafts();
	return { database, manager, draft: manager.store.getState().activeDraft };
}

/** Runs `action` once, after the next write has been queued and before it commits. */
function runDuringNextWrite(database, action) {
	const { write } = database;
	jest.spyOn(database, 'write').mockImplementationOnce((callback) => {
		const result = write(callback);
		action();
		return result;
	});
}

test('text typed while a save is in flight leaves the draft unsaved', async () => {
	const { database, draft } = await openNewDraft();
	draft.setBody('I got');
	runDuringNextWrite(database, () => draft.setBody('I got the keys'));
	await draft.save();
	expect(hasUnsavedChanges(draft.store.getState())).toBe(true);
});

test('text typed while a save is in flight is saved by the next save', async () => {
	const { database, draft } = await openNewDraft();
	draft.setBody('I got');
	runDuringNextWrite(database, () => draft.setBody('I got the keys'));
	await Promise.all([draft.save(), draft.save()]);
	expect(await getScript(database, draft.id)).toMatchObject({
		body: 'I got the keys',
		wordCount: 4,
	});
});

test('a script that is reopened while it closes keeps its draft', async () => {
	const { manager, draft } = await openNewDraft();
	draft.setBody('I got the keys');
	manager.closeActiveDraft();
	await manager.openDraft(draft.id);
	await manager.saveAllDrafts();
	expect(manager.store.getState().activeDraft).toBe(draft);
	expect(manager.getDraft(draft.id)).toBe(draft);
});

test('a saved draft is released from memory when it closes', async () => {
	const { manager, draft } = await openNewDraft();
	draft.setBody('I got the keys');
	manager.closeActiveDraft();
	await new Promise(setImmediate);
	expect(manager.getDraft(draft.id)).toBeUndefined();
});

test('a draft from a prompt is stored without a keystroke', async () => {
	const seed = { body: 'I woke up and', categoryId: 'morning', promptId: 'morning-1' };
	const { database, draft } = await openNewDraft(seed);
	expect(await getScript(database, draft.id)).toMatchObject(seed);
});
