import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** Implemented in modules/cloud-backup-exclusion. */
interface CloudBackupExclusionModule {
	excludeDirectory(path: string): Promise<void>;
}

/**
 * Excludes the database directory, which must exist, from iCloud backup. The native module exists
 * only on iOS; Android is covered by `allowBackup: false` in app.json. Never rejects.
 */
export async function excludeDatabaseFromCloudBackup(): Promise<void> {
	const nativeModule =
		requireOptionalNativeModule<CloudBackupExclusionModule>('CloudBackupExclusion');
	try {
		await nativeModule?.excludeDirectory(defaultDatabaseDirectory);
	} catch {
		// A failure must not stop the app from opening. The next launch sets the attribute again.
	}
}
