import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';

const PROJECT_ROOT = join(__dirname, '../..');

function runCli(...commandArguments) {
	const output = execFileSync('npx', [...commandArguments, '--json'], {
		cwd: PROJECT_ROOT,
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		encoding: 'utf8',
	});
	return JSON.parse(output);
}

/** Returns the permissions that Gradle merges in from a package's own manifest. */
function listPackagePermissions(packageName) {
	const path = join(
		PROJECT_ROOT,
		'node_modules',
		packageName,
		'android/src/main/AndroidManifest.xml',
	);
	if (!existsSync(path)) return [];
	const matches = readFileSync(path, 'utf8').matchAll(
		/<uses-permission\s+android:name="([^"]+)"/g,
	);
	return [...matches].map(([, name]) => name);
}

const { ios, android } = runCli('expo', 'config', '--type', 'introspect')._internal.modResults;
const { manifest } = android.manifest;

test('Android cloud backup is off', () => {
	expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the module that excludes the database from iCloud backup is linked', () => {
	const { modules } = runCli('expo-modules-autolinking', 'resolve', '--platform', 'apple');

	expect(modules.map(({ packageName }) => packageName)).toContain('cloud-backup-exclusion');
});

test('iOS has no push entitlement, nor any other', () => {
	expect(ios.entitlements).toEqual({});
});

test('iOS declares no protected resource and no background mode', () => {
	expect(
		Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
	).toEqual([]);
});

test('Android has only the permissions for billing, the reminder and haptics', () => {
	const entries = manifest['uses-permission'].map((entry) => entry.$);
	const permissions = new Set([
		...entries.map((entry) => entry['android:name']),
		...Object.keys(dependencies).flatMap(listPackagePermissions),
	]);
	for (const entry of entries) {
		if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
	}

	expect([...permissions].sort()).toEqual([
		'android.permission.ACCESS_NETWORK_STATE',
		'android.permission.INTERNET',
		'android.permission.POST_NOTIFICATIONS',
		'android.permission.RECEIVE_BOOT_COMPLETED',
		'android.permission.SCHEDULE_EXACT_ALARM',
		'android.permission.VIBRATE',
		'com.android.vending.BILLING',
	]);
});

test('an iPad can use every orientation and split view', () => {
	expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
	expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
});
