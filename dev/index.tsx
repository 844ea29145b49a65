import '@expo/metro-runtime';

import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createExpoBackupFiles } from '@/adapters/expo-backup-files';
import { createExpoFileSharer } from '@/adapters/expo-file-sharer';
import { openExpoSqliteConnection } from '@/adapters/expo-sqlite-connection';
import { NativeDateTimePicker } from '@/adapters/native-date-time-picker';
import { registerApp } from '@/register-app';

import { ControlPanel } from './control-panel/control-panel';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakeNotifier } from './fakes/fake-notifier';
import { createFaultyFiles } from './fakes/faulty-files';
import { createFaultyStorage } from './fakes/faulty-storage';
import { BrowserDateTimePicker } from './preview/browser-date-time-picker';
import { installBrowserShims } from './preview/browser-shims';
import { createPreviewFiles } from './preview/preview-files';
import { openWasmConnection } from './preview/sqlite-worker-client';

const isBrowser = Platform.OS === 'web';
if (isBrowser) installBrowserShims();

const storage = createFaultyStorage(
	isBrowser ? () => openWasmConnection('foretold.db') : openExpoSqliteConnection,
);
const files = createFaultyFiles(
	isBrowser
		? createPreviewFiles()
		: { fileSharer: createExpoFileSharer(), backupFiles: createExpoBackupFiles() },
);
const notifier = createFakeNotifier();
const billing = createFakeBilling();

registerApp({
	openConnection: storage.openConnection,
	generateUuid: randomUUID,
	notifier,
	billing,
	fileSharer: files.fileSharer,
	backupFiles: files.backupFiles,
	DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
	RootAccessory: () => (
		<ControlPanel storage={storage} notifier={notifier} billing={billing} files={files} />
	),
});
