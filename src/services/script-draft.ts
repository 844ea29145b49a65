import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { isDiskFullError } from '@/db/database-error';
import type { JournalDatabase } from '@/db/journal-database';
import type { Script, ScriptOrigin, ScriptText } from '@/types/script';
import { isOverLengthLimit } from '@/utils/text-length';
import { updateWordCount } from '@/utils/word-count';

import { deleteScript, saveScript } from './script-service';
import { setScriptTags } from './tag-service';

/** Why part of a draft exists only in memory. */
export type DraftProblem = 'disk-full' | 'write-failed' | 'title-too-long' | 'body-too-long';

interface CountedText extends ScriptText {
	readonly wordCount: number;
}

export interface DraftState {
	readonly text: CountedText;
	/** The text in the database, or null while the script has no row. */
	readonly storedText: CountedText | null;
	/** Tag ids that are yet to be written, or null if the stored tags are current. */
	readonly pendingTagIds: readonly string[] | null;
	readonly writeProblem: 'disk-full' | 'write-failed' | null;
	/** Increases when the text is replaced other than by typing, so that the inputs reload it. */
	readonly replacementCount: number;
}

const EMPTY_TEXT: CountedText = { title: '', body: '', wordCount: 0 };

export function isSameText(first: ScriptText, second: ScriptText): boolean {
	return first.title === second.title && first.body === second.body;
}

export function isBlankText({ title, body }: ScriptText): boolean {
	return !/\S/.test(title) && !/\S/.test(body);
}

export function hasUnsavedChanges({ text, storedText, pendingTagIds }: DraftState): boolean {
	if (storedText === null) return !isBlankText(text);
	return pendingTagIds !== null || !isSameText(text, storedText);
}

export function getDraftProblem({ text, writeProblem }: DraftState): DraftProblem | null {
	if (writeProblem !== null) return writeProblem;
	if (isOverLengthLimit(text.body, MAX_BODY_LENGTH)) return 'body-too-long';
	if (isOverLengthLimit(text.title, MAX_TITLE_LENGTH)) return 'title-too-long';
	return null;
}

/** Returns the text to write: a field over its limit keeps its stored value, the other is saved. */
function getWritableText({ text, storedText }: DraftState): CountedText {
	const fallback = storedText ?? EMPTY_TEXT;
	const { title } = isOverLengthLimit(text.title, MAX_TITLE_LENGTH) ? fallback : text;
	const { body, wordCount } = isOverLengthLimit(text.body, MAX_BODY_LENGTH) ? fallback : text;
	return { title, body, wordCount };
}

interface ScriptDraftOptions {
	readonly database: JournalDatabase;
	readonly id: string;
	readonly origin: ScriptOrigin;
	/** Null for a script that has no row yet. */
	readonly storedScript: Script | null;
	/** The body that a new script starts with. */
	readonly initialBody?: string;
	/** Called after a change to the script's row or tags has committed. */
	readonly onWrite: () => void;
}

/** The in-memory text of one script, and the writes that bring the database up to date with it. */
export class ScriptDraft {
	readonly id: string;
	/** The script as it was stored when the draft was opened, or null for a new script. */
	readonly openingScript: Script | null;
	readonly createdAt: Date;
	/** The text at the time the draft was opened. */
	readonly openingText: ScriptText;
	readonly store: StoreApi<DraftState>;
	private readonly options: ScriptDraftOptions;
	private readonly writeLock = new Mutex();

	constructor(options: ScriptDraftOptions) {
		const { storedScript } = options;
		this.options = options;
		this.id = options.id;
		this.openingScript = storedScript;
		this.createdAt = storedScript === null ? new Date() : new Date(storedScript.createdAt);
		this.store = createStore<DraftState>(() => ({
			text: storedScript ?? EMPTY_TEXT,
			storedText: storedScript,
			pendingTagIds: null,
			writeProblem: null,
			replacementCount: 0,
		}));
		if (options.initialBody !== undefined) this.setBody(options.initialBody);
		this.openingText = this.getText();
	}

	getText(): ScriptText {
		const { title, body } = this.store.getState().text;
		return { title, body };
	}

	setTitle(title: string): void {
		const { body, wordCount } = this.store.getState().text;
		this.store.setState({ text: { title, body, wordCount } });
	}

	setBody(body: string): void {
		const { title, body: previousBody, wordCount: previousCount } = this.store.getState().text;
		const wordCount = updateWordCount({ previousBody, previousCount, body });
		this.store.setState({ text: { title, body, wordCount } });
	}

	replaceText({ title, body }: ScriptText): void {
		this.setTitle(title);
		this.setBody(body);
		this.store.setState((state) => ({ replacementCount: state.replacementCount + 1 }));
	}

	setTagIds(tagIds: readonly string[]): void {
		this.store.setState({ pendingTagIds: tagIds });
	}

	/** Writes what has changed. Never rejects: a failure is kept in `writeProblem`. */
	save(): Promise<void> {
		return this.runWrite(async () => {
			await this.writeText();
			await this.writeTags();
		});
	}

	/** Like `save`, except that a new script whose text is blank is removed from the database. */
	async saveOrDiscard(): Promise<void> {
		if (this.openingScript !== null || !isBlankText(this.getText())) return this.save();
		await this.runWrite(async () => {
			if (this.store.getState().storedText === null) return;
			await deleteScript(this.options.database, this.id);
			this.store.setState({ storedText: null });
			this.options.onWrite();
		});
	}

	private runWrite(write: () => Promise<void>): Promise<void> {
		return this.writeLock.runExclusive(async () => {
			try {
				await write();
				this.store.setState({ writeProblem: null });
			} catch (error) {
				const writeProblem = isDiskFullError(error) ? 'disk-full' : 'write-failed';
				this.store.setState({ writeProblem });
			}
		});
	}

	private async writeText(): Promise<void> {
		const { database, origin, onWrite } = this.options;
		const state = this.store.getState();
		const text = getWritableText(state);
		if (state.storedText === null ? isBlankText(text) : isSameText(text, state.storedText))
			return;
		await saveScript(database, { id: this.id, ...text, ...origin, savedAt: new Date() });
		this.store.setState({ storedText: text });
		onWrite();
	}

	private async writeTags(): Promise<void> {
		const { pendingTagIds, storedText } = this.store.getState();
		if (pendingTagIds === null || storedText === null) return;
		await setScriptTags(this.options.database, this.id, pendingTagIds);
		if (this.store.getState().pendingTagIds === pendingTagIds) {
			this.store.setState({ pendingTagIds: null });
		}
		this.options.onWrite();
	}
}
