import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useLanguage } from '@/hooks/use-language';
import type { Language } from '@/types/settings';

const TEXT_CLASSES = {
	pageTitle: 'font-display text-[48px] leading-[60px]',
	scriptTitle: 'font-display text-[32px] leading-[42px]',
	sheetTitle: 'font-display text-[30px] leading-[40px]',
	messageTitle: 'font-display text-[26px] leading-[34px]',
	scriptBody: 'font-prose text-[17px] leading-[30px]',
	prompt: 'font-prose text-[16px] leading-[26px]',
	snippet: 'font-prose text-[14px] leading-[22px]',
	heading: 'font-semibold text-[17px] leading-[24px]',
	body: 'font-normal text-[16px] leading-[24px]',
	bodyStrong: 'font-medium text-[16px] leading-[24px]',
	detail: 'font-normal text-[14px] leading-[20px]',
	detailStrong: 'font-medium text-[14px] leading-[20px]',
	caption: 'font-normal text-[12px] leading-[16px]',
	captionStrong: 'font-medium text-[12px] leading-[16px]',
	sectionLabel: 'font-medium text-[11px] leading-[16px] uppercase tracking-[3px]',
} as const;

export type TextVariant = keyof typeof TEXT_CLASSES;

const CHINESE_TEXT_CLASSES: Partial<Record<TextVariant, string>> = {
	pageTitle: 'font-chinese text-[40px] leading-[60px]',
	scriptTitle: 'font-chinese text-[28px] leading-[42px]',
	sheetTitle: 'font-chinese text-[26px] leading-[40px]',
	messageTitle: 'font-chinese text-[24px] leading-[34px]',
	scriptBody: 'font-chinese text-[17px] leading-[30px]',
	prompt: 'font-chinese text-[16px] leading-[26px]',
	snippet: 'font-chinese text-[14px] leading-[22px]',
	// The system font, because Chinese drawn as a fallback of a Latin font is not bold.
	heading: 'font-bold text-[17px] leading-[24px]',
	sectionLabel: 'font-medium text-[12px] leading-[16px] tracking-[2px]',
};

/** Titles are large already, so the system text size enlarges them less than other text. */
const TITLE_VARIANTS: readonly TextVariant[] = [
	'pageTitle',
	'scriptTitle',
	'sheetTitle',
	'messageTitle',
];
const TITLE_MAX_FONT_SCALE = 1.3;

const TONE_CLASSES = {
	foreground: 'text-foreground',
	muted: 'text-muted',
	realized: 'text-realized',
	danger: 'text-danger',
	background: 'text-background',
} as const;

/** A text or icon colour. `background` is for content on a foreground or danger fill. */
export type Tone = keyof typeof TONE_CLASSES;

/** Returns the font, size and scale limit of `variant`, as props for a Text or TextInput. */
export function getTypography(
	variant: TextVariant,
	language: Language,
): { className: string; maxFontSizeMultiplier: number | undefined } {
	const chineseClasses = language === 'zh' ? CHINESE_TEXT_CLASSES[variant] : undefined;
	return {
		className: chineseClasses ?? TEXT_CLASSES[variant],
		maxFontSizeMultiplier: TITLE_VARIANTS.includes(variant) ? TITLE_MAX_FONT_SCALE : undefined,
	};
}

interface AppTextProps extends TextProps {
	readonly variant?: TextVariant;
	readonly tone?: Tone;
}

/** Text in one of the app's type styles. `className` is for layout. */
export function AppText({
	variant = 'body',
	tone = 'foreground',
	className,
	...props
}: AppTextProps): ReactNode {
	const typography = getTypography(variant, useLanguage());
	return (
		<Text
			role={TITLE_VARIANTS.includes(variant) ? 'heading' : undefined}
			maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
			className={twJoin(typography.className, TONE_CLASSES[tone], className)}
			{...props}
		/>
	);
}
