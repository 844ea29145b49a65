import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { useLocales } from 'expo-localization';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { DependenciesContext } from '@/providers/dependencies-context';

import { PHONE_WIDTH, setWindowWidth } from './device-events';
import { openTestDatabase } from './test-database';
import { createFakeBilling } from '../../dev/fakes/fake-billing';
import { createFakeNotifier } from '../../dev/fakes/fake-notifier';
import { createFaultyFiles } from '../../dev/fakes/faulty-files';
import { createFaultyStorage } from '../../dev/fakes/faulty-storage';
import { openBetterSqliteConnection } from '../../dev/node/better-sqlite-connection';
import { createNodeFiles } from '../../dev/node/node-files';

const temporaryDirectories: string[] = [];

afterAll(() =>
	temporaryDirectories.forEach((directory) =>
		rmSync(directory, { recursive: true, force: true }),
	),
);

/** Creates the state that outlives a launch: a SQLite database and the fakes. */
export async function createTestDevice() {
	const directory = mkdtempSync(path.join(tmpdir(), 'foretold-test-'));
	temporaryDirectories.push(directory);
	const connection = openBetterSqliteConnection();
	return {
		/** A second handle on the app's database, to arrange and inspect it while the app is idle. */
		database: await openTestDatabase(connection),
		connection,
		storage: createFaultyStorage(async () => connection),
		notifier: createFakeNotifier(),
		billing: createFakeBilling(),
		files: createFaultyFiles(createNodeFiles(directory)),
	};
}

/** Find it by its label and call `fireEvent(picker, 'change', date)`. */
function TestDateTimePicker({ label, ...props }) {
	return <View role="spinbutton" accessible aria-label={label} {...props} />;
}

/** Advances the fake clock by `durationMs` and lets the resulting promises and renders finish. */
export async function advanceTime(durationMs = 0) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app through its real routes. Pass a `device` to launch on existing data. */
export async function renderApp({
	device = undefined,
	initialUrl = '/',
	width = PHONE_WIDTH,
	systemLanguage = 'en',
	overrides = {},
} = {}) {
	const testDevice = device ?? (await createTestDevice());
	jest.mocked(useLocales).mockReturnValue([{ languageCode: systemLanguage }]);
	setWindowWidth(width);
	const dependencies = {
		openConnection: testDevice.storage.openConnection,
		generateUuid: randomUUID,
		notifier: testDevice.notifier,
		billing: testDevice.billing,
		fileSharer: testDevice.files.fileSharer,
		backupFiles: testDevice.files.backupFiles,
		DateTimePicker: TestDateTimePicker,
		...overrides,
	};
	renderRouter('./src/app', {
		initialUrl,
		wrapper: ({ children }) => (
			<DependenciesContext value={dependencies}>{children}</DependenciesContext>
		),
	});
	// Startup is a chain of effects, and each step renders only when an `act` scope ends.
	for (let step = 0; step < 8; step += 1) await advanceTime(1);
	return testDevice;
}

/** Ends the running app and launches it again on the same `device`. */
export async function restartApp(device, options = {}) {
	screen.unmount();
	await advanceTime();
	return renderApp({ ...options, device });
}
