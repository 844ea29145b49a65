import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/constants/app-version';
import { FEEDBACK_ADDRESS } from '@/constants/publisher';
import { useOverlayActions } from '@/providers/overlay-provider';
import { useShowToast } from '@/providers/toast-provider';

/** Returns a function that opens the mail app, or shows the address if there is no mail app. */
export function useSendFeedback(): () => Promise<void> {
	const { t } = useTranslation();
	const { requestConfirmation } = useOverlayActions();
	const showToast = useShowToast();

	async function offerAddress(): Promise<void> {
		const shouldCopy = await requestConfirmation({
			title: t('feedback.noMailAppTitle'),
			message: t('feedback.noMailAppMessage', { address: FEEDBACK_ADDRESS }),
			confirmLabel: t('feedback.copyAddress'),
		});
		if (!shouldCopy) return;
		const isCopied = await setStringAsync(FEEDBACK_ADDRESS).catch(() => false);
		showToast(t(isCopied ? 'feedback.copied' : 'feedback.copyFailed'));
	}

	return async () => {
		const subject = encodeURIComponent(t('feedback.subject', { version: APP_VERSION }));
		await openURL(`mailto:${FEEDBACK_ADDRESS}?subject=${subject}`).catch(offerAddress);
	};
}
