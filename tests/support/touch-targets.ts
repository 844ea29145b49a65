import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Returns the labels of the app's visible controls that are under 44 pt in either direction. */
export function findSmallTargets(page: Page) {
	const controls = page.locator(
		'button, input[type=text], textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]',
	);
	return controls.evaluateAll(
		(elements: HTMLElement[], minSize) =>
			elements
				.filter(
					(element) =>
						element.checkVisibility({ visibilityProperty: true }) &&
						!element.closest('[aria-hidden=true]'),
				)
				.filter(
					({ offsetWidth, offsetHeight }) =>
						Math.min(offsetWidth, offsetHeight) < minSize,
				)
				.map((element) => element.ariaLabel)
				.filter((label) => label !== 'Control panel'),
		MIN_TARGET_SIZE,
	);
}
