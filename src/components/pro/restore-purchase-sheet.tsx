import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsPro } from '@/hooks/use-entitlement';
import { useProPurchase } from '@/hooks/use-pro-purchase';
import { useOverlayActions } from '@/providers/overlay-provider';
import { restorePro } from '@/services/purchase-service';
import { isEmailAddress } from '@/utils/email-address';

import { isRetryable, UnlockNotice } from './unlock-notice';
import { PillButton } from '../ui/pill-button';
import { SheetHeader } from '../ui/sheet-header';
import { TextField } from '../ui/text-field';

function RestorePurchaseSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const isPro = useIsPro();
	const { sendRequest, isBusy, result } = useProPurchase();
	const [email, setEmail] = useState('');
	const [code, setCode] = useState('');
	const [submittedEmail, setSubmittedEmail] = useState('');
	const [hasEmailError, setHasEmailError] = useState(false);

	// Pro also unlocks without a result here, after a code is redeemed in the store.
	useEffect(() => {
		if (isPro) onClose();
	}, [isPro, onClose]);

	function submitForm(): void {
		if (email.trim() !== '' && !isEmailAddress(email)) return setHasEmailError(true);
		Keyboard.dismiss();
		setSubmittedEmail(email.trim());
		sendRequest((database, billing) => restorePro(database, billing, { email, code }));
	}

	const idleLabel = t(isRetryable(result) ? 'common.retry' : 'restorePurchase.submit');
	return (
		<>
			<SheetHeader
				title={t('restorePurchase.title')}
				description={t('restorePurchase.explanation')}
			/>
			<TextField
				isInSheet
				icon={Mail}
				label={t('restorePurchase.email')}
				error={hasEmailError ? t('restorePurchase.invalidEmail') : null}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				onChangeText={(text) => {
					setEmail(text);
					setHasEmailError(false);
				}}
			/>
			<TextField
				isInSheet
				icon={Ticket}
				label={t('restorePurchase.code')}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="go"
				onChangeText={setCode}
				onSubmitEditing={submitForm}
			/>
			<UnlockNotice result={result} email={submittedEmail} />
			<PillButton
				label={isBusy ? t('restorePurchase.restoring') : idleLabel}
				isBusy={isBusy}
				onPress={submitForm}
			/>
		</>
	);
}

export function useOpenRestorePurchaseSheet(): () => void {
	const { presentSheet } = useOverlayActions();
	return () => void presentSheet((close) => <RestorePurchaseSheet onClose={close} />);
}
