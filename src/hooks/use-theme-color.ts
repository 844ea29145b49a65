import { useCSSVariable } from 'uniwind';

export type ThemeColorName =
	'background' | 'surface' | 'foreground' | 'muted' | 'realized' | 'danger';

/** Returns a colour of the current theme, for a prop that cannot take a class. */
export function useThemeColor(name: ThemeColorName): string {
	return String(useCSSVariable(`--color-${name}`));
}
