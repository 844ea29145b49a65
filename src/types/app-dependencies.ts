import type { ComponentType } from 'react';

import type { BackupFiles } from './backup-files';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileSharer } from './file-sharer';
import type { Notifier } from './notifier';
import type { SqlConnection } from './sql-connection';

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
	readonly openConnection: () => Promise<SqlConnection>;
	readonly generateUuid: () => string;
	readonly notifier: Notifier;
	readonly billing: Billing;
	readonly fileSharer: FileSharer;
	readonly backupFiles: BackupFiles;
	readonly DateTimePicker: ComponentType<DateTimePickerProps>;
	/** Rendered over every screen, inside the app's providers. */
	readonly RootAccessory?: ComponentType;
}
