const FONT_SIZES = [11, 12, 14, 16, 17, 24, 26, 28, 30, 32, 40, 48];
const LINE_HEIGHTS = [16, 20, 22, 24, 26, 30, 34, 40, 42, 60];

function buildRules(classPrefix, property, sizes) {
	return sizes.map(
		(size) =>
			`.${classPrefix}-\\[${size}px\\] { ${property}: calc(${size}px * var(--font-scale)) !important }`,
	);
}

/**
 * Imitates the system's 200% text size, which a browser lacks. The lower scales repeat the
 * `maxFontSizeMultiplier` of titles, tab labels and segment labels.
 */
export const LARGE_TEXT_STYLESHEET = [
	':root { --font-scale: 2 }',
	'.font-display, h1.font-chinese, textarea[enterkeyhint=next], [role=tab] { --font-scale: 1.3 }',
	'.flex-row[role=radiogroup] { --font-scale: 1.4 }',
	...buildRules('text', 'font-size', FONT_SIZES),
	...buildRules('leading', 'line-height', LINE_HEIGHTS),
].join('\n');
