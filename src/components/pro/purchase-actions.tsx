import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/go-back';
import { useProPriceQuery, useProPurchase } from '@/hooks/use-pro-purchase';
import { buyPro } from '@/services/purchase-service';

import { useOpenRestorePurchaseSheet } from './restore-purchase-sheet';
import { isRetryable, UnlockNotice } from './unlock-notice';
import { AppText } from '../ui/app-text';
import { PillButton } from '../ui/pill-button';

interface PurchaseActionsProps {
	/** Called when a result has been laid out. On a short screen its notice pushes the button down. */
	readonly onResultLayout: () => void;
}

export function PurchaseActions({ onResultLayout }: PurchaseActionsProps): ReactNode {
	const { t } = useTranslation();
	const { data: price, isPending: isPriceLoading } = useProPriceQuery();
	const { sendRequest, isBusy, result } = useProPurchase();
	const openRestoreSheet = useOpenRestorePurchaseSheet();

	function getBuyLabel(): string {
		if (isBusy) return t('pro.buying');
		if (isPriceLoading) return t('pro.loadingPrice');
		if (isRetryable(result)) return t('common.retry');
		return price ? t('pro.buyForPrice', { price }) : t('pro.buy');
	}

	return (
		<View className="gap-3" onLayout={() => result && onResultLayout()}>
			<UnlockNotice result={result} />
			{price === null && result === undefined && (
				<AppText variant="caption" tone="muted" className="px-4 text-center">
					{t('pro.priceUnavailable')}
				</AppText>
			)}
			{result?.status === 'pending' ? (
				<PillButton label={t('common.done')} onPress={goBack} />
			) : (
				<PillButton
					label={getBuyLabel()}
					isBusy={isBusy || isPriceLoading}
					onPress={() => sendRequest(buyPro)}
				/>
			)}
			<View className="-my-2 flex-row flex-wrap justify-center">
				<PillButton
					variant="plain"
					size="small"
					label={t('restorePurchase.title')}
					isDisabled={isBusy}
					onPress={openRestoreSheet}
				/>
				<PillButton
					variant="quiet"
					size="small"
					label={t('terms.title')}
					onPress={() => router.navigate('/terms')}
				/>
			</View>
		</View>
	);
}
