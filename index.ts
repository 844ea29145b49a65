import { randomUUID } from 'expo-crypto';

import { excludeDatabaseFromCloudBackup } from '@/adapters/cloud-backup-exclusion';
import { createExpoBackupFiles } from '@/adapters/expo-backup-files';
import { createExpoFileSharer } from '@/adapters/expo-file-sharer';
import { createExpoIapBilling } from '@/adapters/expo-iap-billing';
import { createExpoNotifier } from '@/adapters/expo-notifier';
import { openExpoSqliteConnection } from '@/adapters/expo-sqlite-connection';
import { NativeDateTimePicker } from '@/adapters/native-date-time-picker';
import { registerApp } from '@/register-app';

registerApp({
	async openConnection() {
		const connection = await openExpoSqliteConnection();
		await excludeDatabaseFromCloudBackup();
		return connection;
	},
	generateUuid: randomUUID,
	notifier: createExpoNotifier(),
	billing: createExpoIapBilling(),
	fileSharer: createExpoFileSharer(),
	backupFiles: createExpoBackupFiles(),
	DateTimePicker: NativeDateTimePicker,
});
