import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/constants/categories';
import { LANDSCAPES } from '@/constants/landscapes';
import { useIsPro } from '@/hooks/use-entitlement';
import { isCategoryLocked } from '@/services/prompt-service';

import { PromptList } from './prompt-list';
import { BannerPage } from '../layout/banner-page';
import { PageHeader } from '../layout/page-header';
import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

/** Only a link reaches this state: a locked card opens the Pro screen directly. */
function LockedMessage(): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage
			picture={<IconDisc icon={Lock} />}
			title={t('prompts.lockedTitle')}
			message={t('prompts.lockedMessage')}
		>
			<PillButton label={t('prompts.seePro')} onPress={() => router.navigate('/pro')} />
		</StatusMessage>
	);
}

export function CategoryScreen({ category }: { readonly category: Category }): ReactNode {
	const { t } = useTranslation();
	const isLocked = isCategoryLocked(category, useIsPro());
	return (
		<BannerPage palette={LANDSCAPES[category.id]} bannerRatio={0.225} exit="back">
			<PageHeader
				title={t(category.nameKey)}
				subtitle={isLocked ? undefined : t('prompts.categorySubtitle')}
			/>
			{isLocked ? <LockedMessage /> : <PromptList category={category} />}
		</BannerPage>
	);
}
