import { createStore } from 'zustand/vanilla';

import type { JournalDatabase } from '@/db/journal-database';
import type { ScriptOrigin } from '@/types/script';

import { hasUnsavedChanges, ScriptDraft } from './script-draft';
import { getScript } from './script-service';
import { startSearchIndexing } from './search-index-service';

/** The prompt line that a new script starts from. */
export interface ScriptSeed extends ScriptOrigin {
	readonly body: string;
}

export interface DraftManagerState {
	/** The draft that the editor shows. */
	readonly activeDraft: ScriptDraft | null;
	/** Whether the editor route is in the navigation stack. If not, the second pane shows it. */
	readonly isFullScreen: boolean;
	/** Closed drafts whose changes could not be saved. */
	readonly unsavedDrafts: readonly ScriptDraft[];
}

type WriteListener = (scriptId: string) => void;

/** Owns every draft, so that text outlives the screen on which it was typed until it is saved. */
export class DraftManager {
	readonly store = createStore<DraftManagerState>(() => ({
		activeDraft: null,
		isFullScreen: false,
		unsavedDrafts: [],
	}));
	private readonly database: JournalDatabase;
	/** The active draft, drafts that are closing, and unsaved drafts. */
	private readonly draftsById = new Map<string, ScriptDraft>();
	private readonly writeListeners = new Set<WriteListener>();

	constructor(database: JournalDatabase) {
		this.database = database;
	}

	openNewDraft(seed?: ScriptSeed): void {
		const id = this.database.generateUuid();
		const draft = new ScriptDraft({
			database: this.database,
			id,
			origin: { categoryId: seed?.categoryId ?? null, promptId: seed?.promptId ?? null },
			storedScript: null,
			initialBody: seed?.body,
			onWrite: () => this.notifyWrite(id),
		});
		this.setActiveDraft(draft);
		void draft.save();
	}

	/** Makes script `id` the active draft. Resolves with false if there is no such script. */
	async openDraft(id: string): Promise<boolean> {
		const draft = this.draftsById.get(id) ?? (await this.loadDraft(id));
		if (draft !== null) this.setActiveDraft(draft);
		return draft !== null;
	}

	closeActiveDraft(): void {
		this.setActiveDraft(null);
	}

	setFullScreen(isFullScreen: boolean): void {
		this.store.setState({ isFullScreen });
	}

	getDraft(id: string): ScriptDraft | undefined {
		return this.draftsById.get(id);
	}

	/** Returns whether any draft has changes that exist only in memory. */
	hasUnsavedDrafts(): boolean {
		return [...this.draftsById.values()].some((draft) =>
			hasUnsavedChanges(draft.store.getState()),
		);
	}

	/** Saves every draft. Never rejects: a draft that cannot be saved stays in memory. */
	async saveAllDrafts(): Promise<void> {
		const { activeDraft, unsavedDrafts } = this.store.getState();
		await activeDraft?.save();
		for (const draft of unsavedDrafts) await this.finishDraft(draft);
	}

	/** Drops the draft of a deleted script, so that no later save recreates the script. */
	removeDraft(id: string): ScriptDraft | undefined {
		const removedDraft = this.draftsById.get(id);
		this.draftsById.delete(id);
		this.store.setState(({ activeDraft, unsavedDrafts }) => ({
			activeDraft: activeDraft?.id === id ? null : activeDraft,
			unsavedDrafts: unsavedDrafts.filter((draft) => draft.id !== id),
		}));
		return removedDraft;
	}

	/** Takes back a closed or removed draft and saves it, so that an undo restores its changes. */
	restoreDraft(draft: ScriptDraft): Promise<void> {
		this.draftsById.set(draft.id, draft);
		return this.finishDraft(draft);
	}

	/** Calls `listener` after each committed write of a draft. Returns the unsubscribe function. */
	subscribeToWrites(listener: WriteListener): () => void {
		this.writeListeners.add(listener);
		return () => void this.writeListeners.delete(listener);
	}

	private notifyWrite(scriptId: string): void {
		for (const listener of this.writeListeners) listener(scriptId);
	}

	private async loadDraft(id: string): Promise<ScriptDraft | null> {
		const script = await getScript(this.database, id);
		if (script === null) return null;
		// A concurrent call may have loaded the same script during the read.
		return (
			this.draftsById.get(id) ??
			new ScriptDraft({
				database: this.database,
				id,
				origin: { categoryId: script.categoryId, promptId: script.promptId },
				storedScript: script,
				onWrite: () => this.notifyWrite(id),
			})
		);
	}

	private setActiveDraft(draft: ScriptDraft | null): void {
		const { activeDraft: previousDraft, unsavedDrafts } = this.store.getState();
		if (draft === previousDraft) return;
		if (draft !== null) this.draftsById.set(draft.id, draft);
		this.store.setState({
			activeDraft: draft,
			unsavedDrafts: unsavedDrafts.filter((unsavedDraft) => unsavedDraft !== draft),
		});
		if (previousDraft !== null) void this.finishDraft(previousDraft);
	}

	/** Saves a closed draft, then releases it or, if changes remain, lists it as unsaved. */
	private async finishDraft(draft: ScriptDraft): Promise<void> {
		await draft.saveOrDiscard();
		const { activeDraft, unsavedDrafts } = this.store.getState();
		if (draft === activeDraft || this.draftsById.get(draft.id) !== draft) return;

		if (!hasUnsavedChanges(draft.store.getState())) {
			this.removeDraft(draft.id);
			startSearchIndexing(this.database);
		} else if (!unsavedDrafts.includes(draft)) {
			this.store.setState({ unsavedDrafts: [...unsavedDrafts, draft] });
		}
	}
}
