import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/node/chromium-path';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
	timeout: 120_000,
	expect: { timeout: 15_000 },
	fullyParallel: true,
	workers: 2,
	forbidOnly: process.env.CI !== undefined,
	reporter: 'list',
	use: {
		baseURL: PREVIEW_URL,
		locale: 'en-GB',
		viewport: { width: 390, height: 844 },
		actionTimeout: 30_000,
		launchOptions: { executablePath: findChromiumPath() },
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
