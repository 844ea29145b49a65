import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANDSCAPES } from '@/constants/landscapes';
import { useOpenScript } from '@/hooks/use-open-script';

import { Landscape } from '../ui/landscape';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

interface StartMessageProps {
	readonly title: string;
	readonly message: string;
}

/** The morning picture with both ways to start a script. */
export function StartMessage({ title, message }: StartMessageProps): ReactNode {
	const { t } = useTranslation();
	const { openNewScript } = useOpenScript();
	return (
		<StatusMessage
			picture={<Landscape palette={LANDSCAPES.morning} className="size-40 rounded-full" />}
			title={title}
			message={message}
		>
			<PillButton icon={PenLine} label={t('library.blankPage')} onPress={openNewScript} />
			<PillButton
				icon={Sparkles}
				variant="secondary"
				label={t('library.fromPrompt')}
				onPress={() => router.navigate('/prompts')}
			/>
		</StatusMessage>
	);
}
