import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

const chromiumPath =
	process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
	timeout: 120_000,
	expect: { timeout: 15_000 },
	fullyParallel: true,
	forbidOnly: process.env.CI !== undefined,
	reporter: 'list',
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		actionTimeout: 30_000,
		launchOptions: { executablePath: chromiumPath },
	},
	projects: [
		{ name: 'e2e', testDir: 'tests/e2e' },
		{ name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.scenes.ts' },
	],
	webServer: {
		command: 'npm run dev',
		url: PREVIEW_URL,
		env: { BROWSER: 'none' },
		reuseExistingServer: true,
		timeout: 300_000,
	},
});
