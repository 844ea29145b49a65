import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NEW_SCRIPT_BUTTON_SIZE } from '@/constants/layout';
import { useOpenScript } from '@/hooks/use-open-script';
import { useOverlayActions } from '@/providers/overlay-provider';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SheetHeader } from '../ui/sheet-header';
import { Touchable } from '../ui/touchable';

/** The floating "+" button and its choice of a blank page or a prompt. */
export function NewScriptButton(): ReactNode {
	const { t } = useTranslation();
	const { presentSheet } = useOverlayActions();
	const { openNewScript } = useOpenScript();

	async function presentChoice(): Promise<void> {
		const choice = await presentSheet<'blank' | 'prompt'>((close) => (
			<>
				<SheetHeader title={t('library.newScript')} />
				<View>
					<ListRow
						icon={PenLine}
						label={t('library.blankPage')}
						description={t('library.blankPageHint')}
						onPress={() => close('blank')}
					/>
					<View className="h-px bg-border" />
					<ListRow
						icon={Sparkles}
						label={t('library.fromPrompt')}
						description={t('library.fromPromptHint')}
						onPress={() => close('prompt')}
					/>
				</View>
			</>
		));
		if (choice === 'blank') openNewScript();
		if (choice === 'prompt') router.navigate('/prompts');
	}

	return (
		<Touchable
			label={t('library.newScript')}
			onPress={() => void presentChoice()}
			className="absolute right-4 bottom-4 items-center justify-center rounded-full bg-foreground shadow-overlay"
			style={{ width: NEW_SCRIPT_BUTTON_SIZE, height: NEW_SCRIPT_BUTTON_SIZE }}
		>
			<Icon glyph={Plus} size={26} tone="background" />
		</Touchable>
	);
}
