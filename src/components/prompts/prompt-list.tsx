import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { Category } from '@/constants/categories';
import type { Prompt } from '@/constants/prompts';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timing';
import { useLanguage } from '@/hooks/use-language';
import { useOpenScript } from '@/hooks/use-open-script';
import { buildPromptSeed, listPrompts } from '@/services/prompt-service';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export function PromptList({ category }: { readonly category: Category }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const { openNewScript } = useOpenScript();
	// A script that starts from a prompt is saved at once, so a double tap would leave two.
	const startScript = useDebouncedCallback(
		(prompt: Prompt) => openNewScript(buildPromptSeed(prompt, language)),
		DOUBLE_TAP_INTERVAL_MS,
		{ leading: true, trailing: false },
	);

	return (
		<View className="gap-3">
			{listPrompts(category).map((prompt) => (
				<Touchable
					key={prompt.id}
					label={t(prompt.textKey)}
					accessibilityHint={t('prompts.lineHint')}
					onPress={() => startScript(prompt)}
					className="flex-row items-center gap-4 rounded-3xl bg-surface p-4 shadow-surface"
				>
					<AppText variant="prompt" className="flex-1">
						{t(prompt.textKey)}
					</AppText>
					<Icon glyph={ArrowRight} size={18} tone="muted" />
				</Touchable>
			))}
		</View>
	);
}
