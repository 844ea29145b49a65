import { expect, type Page, test as base } from '@playwright/test';

import { getTranslator } from '@/i18n/translation';
import type { Language } from '@/types/settings';

/** Drives the browser preview by role and label. Each test starts with an empty database. */
export class PreviewApp {
	readonly t;

	constructor(
		readonly page: Page,
		readonly language: Language,
	) {
		this.t = getTranslator(language);
	}

	async launch(path = '/') {
		await this.page.goto(path);
		await this.page.getByRole('heading').first().waitFor({ timeout: 100_000 });
	}

	find(name, role = 'button') {
		return this.page.getByRole(role, { name, exact: true });
	}

	async press(name, role = 'button') {
		await this.find(name, role).click();
	}

	async longPress(name) {
		await this.find(name).click({ delay: 700 });
	}

	async selectTab(tab: 'library' | 'prompts' | 'settings') {
		await this.press(this.t(`tabs.${tab}`), 'tab');
	}

	/** Taps the backdrop of the top sheet or dialog. */
	async dismissOverlay() {
		const overlay = this.page.getByRole('dialog');
		await overlay
			.getByRole('button', { name: this.t('common.close') })
			.first()
			.click({ position: { x: 8, y: 8 } });
		await expect(overlay).toBeHidden();
	}

	/** Goes back, or with two panes starts another script. */
	async leaveEditor() {
		if (await this.find(this.t('common.back')).isVisible())
			return this.press(this.t('common.back'));
		await this.press(this.t('library.newScript'));
		await this.press(this.t('library.blankPage'));
	}

	/** Opens the control panel, runs `operate` in it, and closes it. */
	async operateControlPanel(operate) {
		await this.press('Control panel');
		await operate();
		await this.press('Hide');
		await expect(this.find('Hide')).toBeHidden();
	}

	/** Selects a ChoiceControl option, such as "Database disk: full". */
	async setOutcome(name) {
		await this.operateControlPanel(() => this.press(name, 'checkbox'));
	}

	/** `sampleName` is a chip under "Add sample scripts". */
	async addSampleScripts(sampleName = '30 scripts') {
		await this.operateControlPanel(async () => {
			await this.press(sampleName);
			await this.page.getByText(/^Added \d+ scripts$/).waitFor({ timeout: 300_000 });
		});
	}
}

/** Provides `app`, and fails a test on a console error or a request beyond the dev server. */
export const test = base.extend<{ app: PreviewApp }>({
	app: async ({ page, locale, baseURL }, runTest) => {
		const faults: string[] = [];
		page.on('pageerror', (error) => faults.push(error.message));
		page.on('console', (message) => {
			if (message.type() === 'error') faults.push(message.text());
		});
		page.context().on('request', (request) => {
			const url = request.url();
			if (url.startsWith('http') && !url.startsWith(baseURL))
				faults.push(`Request to ${url}`);
		});
		// Holds back hot reloading, so that an edit during a run does not reset the page.
		await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
		await runTest(new PreviewApp(page, locale?.startsWith('zh') ? 'zh' : 'en'));
		expect(faults).toEqual([]);
	},
});
