export type Language = 'en' | 'zh';
export type LanguageSetting = 'system' | Language;
export type AppearanceSetting = 'system' | 'light' | 'dark';

export interface Settings {
	readonly reminderEnabled: boolean;
	/** Local time as `HH:mm`. */
	readonly reminderTime: string;
	readonly reminderNotificationId: string | null;
	readonly language: LanguageSetting;
	readonly appearance: AppearanceSetting;
	/** ISO 8601 instant in UTC at which the last backup file was made. */
	readonly lastBackupAt: string | null;
	/** True from the start of a checkout until the store transaction is finished or abandoned. */
	readonly hasUnsettledPurchase: boolean;
}
