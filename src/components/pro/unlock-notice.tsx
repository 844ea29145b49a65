import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlockResult } from '@/services/purchase-service';

import { InlineNotice, type NoticeContent } from '../ui/inline-notice';

const RETRYABLE_STATUSES: readonly UnlockResult['status'][] = [
	'failed',
	'unavailable',
	'not-started',
	'not-saved',
];

/** Returns whether the button that sent the request should now read "Retry". */
export function isRetryable(result: UnlockResult | undefined): boolean {
	return result !== undefined && RETRYABLE_STATUSES.includes(result.status);
}

function getNoticeContent(t: TFunction, result: UnlockResult, email: string): NoticeContent | null {
	switch (result.status) {
		case 'unlocked':
		case 'cancelled':
			return null;
		case 'offline':
			return { icon: WifiOff, message: t('pro.offline') };
		case 'pending':
			return { icon: Hourglass, title: t('pro.pendingTitle'), message: t('pro.pending') };
		case 'unavailable':
			return { icon: Store, title: t('pro.unavailableTitle'), message: t('pro.unavailable') };
		case 'failed':
			return {
				icon: CircleAlert,
				title: t('pro.failedTitle'),
				message: result.message ?? t('pro.failed'),
				isError: true,
			};
		case 'not-started':
			return {
				icon: CircleAlert,
				title: t('pro.notStartedTitle'),
				message: t('pro.notStarted'),
				isError: true,
			};
		case 'not-saved':
			return { icon: ShieldCheck, title: t('pro.notSavedTitle'), message: t('pro.notSaved') };
		case 'not-found':
			return {
				icon: SearchX,
				title: t('restorePurchase.notFoundTitle'),
				message:
					email === ''
						? t('restorePurchase.notFound')
						: t('restorePurchase.notFoundForEmail', { email }),
			};
		case 'redeeming':
			return {
				icon: Store,
				title: t('restorePurchase.redeemingTitle'),
				message: t('restorePurchase.redeeming'),
			};
	}
}

interface UnlockNoticeProps {
	readonly result: UnlockResult | undefined;
	/** The account to name if a restore found no purchase. */
	readonly email?: string;
}

/** Explains why a purchase or a restore has not unlocked Pro. */
export function UnlockNotice({ result, email = '' }: UnlockNoticeProps): ReactNode {
	const { t } = useTranslation();
	const content = result && getNoticeContent(t, result, email);
	return content ? <InlineNotice {...content} /> : null;
}
