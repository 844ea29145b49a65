import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import Library from 'lucide-react-native/icons/library';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';

import { LANDSCAPES } from '@/constants/landscapes';
import { goBack } from '@/hooks/go-back';

import { PurchaseActions } from './purchase-actions';
import { BannerPage } from '../layout/banner-page';
import { PageHeader } from '../layout/page-header';
import { GroupedList } from '../ui/grouped-list';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { PillButton } from '../ui/pill-button';

const BENEFITS = [
	{ id: 'categories', icon: Sparkles },
	{ id: 'pdf', icon: FileDown },
	{ id: 'library', icon: Library },
] as const;

/** Returns to the previous screen when Pro unlocks, whether by a purchase, restore or approval. */
export function ProScreen({ isPro }: { readonly isPro: boolean }): ReactNode {
	const { t } = useTranslation();
	const isFocused = useIsFocused();
	const scrollRef = useRef<Animated.ScrollView>(null);
	const [wasProOnOpen] = useState(isPro);

	useEffect(() => {
		if (isPro && !wasProOnOpen && isFocused) goBack();
	}, [isPro, wasProOnOpen, isFocused]);

	return (
		<BannerPage
			palette={LANDSCAPES.morning}
			bannerRatio={0.24}
			exit="close"
			scrollRef={scrollRef}
		>
			<PageHeader
				title={t('pro.title')}
				subtitle={t(isPro ? 'pro.ownedSubtitle' : 'pro.subtitle')}
			/>
			<GroupedList>
				{BENEFITS.map(({ id, icon }) => (
					<ListRow
						key={id}
						icon={icon}
						label={t(`pro.benefits.${id}.title`)}
						description={t(`pro.benefits.${id}.description`)}
						accessory={isPro && <Icon glyph={Check} />}
					/>
				))}
			</GroupedList>
			{/* Pushes the button to the bottom of a phone; the limit keeps it near on a tablet. */}
			<View className="-my-2 max-h-48 grow" />
			{isPro ? (
				<PillButton label={t('common.done')} onPress={goBack} />
			) : (
				<PurchaseActions onResultLayout={() => scrollRef.current?.scrollToEnd()} />
			)}
		</BannerPage>
	);
}
