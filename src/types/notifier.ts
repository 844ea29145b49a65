/** Schedules the daily local notification. No method uses the network. */
export interface Notifier {
	/** Shows the system prompt if the user has not decided yet. Resolves to true if granted. */
	requestPermission(): Promise<boolean>;
	/** Reads the permission without prompting. */
	hasPermission(): Promise<boolean>;
	/** Schedules `text` every day at local `time` (`HH:mm`) and resolves to the schedule's id. */
	schedule(time: string, text: string): Promise<string>;
	/** Removes the schedule `id`. An unknown `id` is ignored. */
	cancel(id: string): Promise<void>;
	/**
	 * Calls `handler` once for each tap on the notification, including a tap that launched the app.
	 * Returns the unsubscribe function.
	 */
	onOpen(handler: () => void): () => void;
}
