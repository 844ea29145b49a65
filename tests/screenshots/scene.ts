import { expect, type Page } from '@playwright/test';

import { LARGE_TEXT_STYLESHEET } from './large-text';
import { type PreviewApp, test } from '../support/preview-app';
import { findSmallTargets } from '../support/touch-targets';

const DEVICES = {
	small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
	phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
	large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
	portrait: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
	landscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};
const LOCALES = { en: 'en-GB', zh: 'zh-CN' };
const ANIMATION_TIMEOUT_MS = 700;

type Capture = (stateName: string, page?: Page) => Promise<void>;

/**
 * Runs `play` from a first launch on each device, in each theme and language. `capture` writes
 * screenshots/<variant>/<stateName>.png. Select with `npm run screenshots -- -g phone-light-en`.
 */
export function defineScene(
	name: string,
	play: (app: PreviewApp, capture: Capture) => Promise<void>,
) {
	for (const [device, { viewport, insets }] of Object.entries(DEVICES)) {
		for (const colorScheme of ['light', 'dark'] as const) {
			for (const [language, locale] of Object.entries(LOCALES)) {
				const variant = `${device}-${colorScheme}-${language}`;
				test.describe(variant, () => {
					test.use({ viewport, colorScheme, locale, deviceScaleFactor: 2 });
					test(name, async ({ app, page }) => {
						const session = await page.context().newCDPSession(page);
						await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
						await app.launch();
						if (device === 'large')
							await page.addStyleTag({ content: LARGE_TEXT_STYLESHEET });
						await play(app, async (stateName, capturedPage = page) => {
							await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
							expect
								.soft(await findSmallTargets(capturedPage), stateName)
								.toEqual([]);
							await capturedPage.screenshot({
								path: `screenshots/${variant}/${stateName}.png`,
								style: '[aria-label="Control panel"], .__expo_fast_refresh { visibility: hidden }',
							});
						});
					});
				});
			}
		}
	}
}
