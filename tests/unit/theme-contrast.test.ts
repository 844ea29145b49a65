import { readFileSync } from 'node:fs';

const MIN_CONTRAST_RATIO = 4.5;

/** Each text colour with the fills that it is drawn on. */
const TEXT_FILLS = {
	foreground: ['background', 'surface', 'default', 'segment', 'highlight'],
	muted: ['background', 'surface', 'default'],
	realized: ['background', 'surface', 'realized-soft'],
	danger: ['background', 'surface'],
	background: ['foreground', 'danger'],
};

const stylesheet = readFileSync('src/global.css', 'utf8');

/** Returns the WCAG relative luminance of a theme token. */
function getLuminance(theme, token) {
	const [, hex] = stylesheet.match(new RegExp(`@variant ${theme}[^}]*?--${token}: #(\\w{6});`));
	const [red, green, blue] = [...Buffer.from(hex, 'hex')].map((byte) => {
		const channel = byte / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s theme', (theme) => {
	const pairs = Object.entries(TEXT_FILLS).flatMap(([text, fills]) =>
		fills.map((fill) => [text, fill]),
	);

	test.each(pairs)('%s on %s meets WCAG AA', (text, fill) => {
		const luminances = [getLuminance(theme, text), getLuminance(theme, fill)];
		const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
		expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
	});
});
