import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FEEDBACK_ADDRESS } from '@/constants/publisher';

import { BackBar } from '../layout/back-bar';
import { PageHeader } from '../layout/page-header';
import { ScrollPage } from '../layout/scroll-page';
import { AppText } from '../ui/app-text';
import { IconDisc } from '../ui/icon-disc';

const SECTION_IDS = [
	'privacy',
	'ownership',
	'backups',
	'pro',
	'reminders',
	'advice',
	'contact',
] as const;

export function TermsScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<ScrollPage topBar={<BackBar />}>
			<PageHeader title={t('terms.title')} />
			<View className="flex-row items-center gap-4 rounded-3xl bg-surface p-4 shadow-surface">
				<IconDisc icon={ShieldCheck} size="small" />
				<AppText variant="heading" className="flex-1">
					{t('terms.summary')}
				</AppText>
			</View>
			{SECTION_IDS.map((id) => (
				<View key={id} className="gap-1 px-1 pt-2">
					<AppText role="heading" variant="heading">
						{t(`terms.sections.${id}.title`)}
					</AppText>
					<AppText selectable tone="muted">
						{t(`terms.sections.${id}.body`, { address: FEEDBACK_ADDRESS })}
					</AppText>
				</View>
			))}
		</ScrollPage>
	);
}
