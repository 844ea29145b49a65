import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { ToggleChip } from '@/components/ui/toggle-chip';
import { entitlement } from '@/db/schema';
import { queryKeys } from '@/hooks/query-keys';
import { useDatabase } from '@/providers/journal-provider';

import { ChoiceControl } from './choice-control';
import {
	FAKE_BILLING_OUTCOMES,
	type FakeBilling,
	TEST_CODE,
	TEST_EMAIL,
} from '../fakes/fake-billing';

const SLOW_STORE_DELAY_MS = 4000;

export function BillingControls({ billing }: { readonly billing: FakeBilling }): ReactNode {
	const database = useDatabase();
	const queryClient = useQueryClient();
	const { outcome, delayMs, transaction, isRedemptionEnabled } = useStore(billing.store);

	async function removeEntitlement(): Promise<void> {
		await database.write(async (session) => {
			await session
				.update(entitlement)
				.set({ isPro: false, purchaseId: null, receiptSignature: null, purchasedAt: null });
		});
		await queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
	}

	return (
		<>
			<ChoiceControl
				label="Store outcome"
				options={FAKE_BILLING_OUTCOMES}
				initialOption={outcome}
				onChange={(option) => billing.store.setState({ outcome: option })}
			/>
			<ChoiceControl
				label="Store speed"
				options={['normal', 'slow']}
				initialOption={delayMs > 0 ? 'slow' : 'normal'}
				onChange={(speed) =>
					billing.store.setState({ delayMs: speed === 'slow' ? SLOW_STORE_DELAY_MS : 0 })
				}
			/>
			<ChoiceControl
				// A purchase changes the transaction while the panel is open.
				key={transaction}
				label="Store transaction"
				options={['none', 'pending', 'paid', 'finished']}
				initialOption={transaction}
				onChange={(option) => billing.store.setState({ transaction: option })}
			/>
			<ChoiceControl
				label="Other codes"
				options={['not found', 'redeemable']}
				initialOption={isRedemptionEnabled ? 'redeemable' : 'not found'}
				onChange={(option) =>
					billing.store.setState({ isRedemptionEnabled: option === 'redeemable' })
				}
			/>
			<View>
				<AppText selectable variant="caption" tone="muted">
					Restore with {TEST_EMAIL} and {TEST_CODE}
				</AppText>
				<View className="flex-row flex-wrap gap-x-2">
					<ToggleChip text="Complete the payment" onPress={billing.completePayment} />
					<ToggleChip
						text="Remove Pro from this device"
						onPress={() => void removeEntitlement()}
					/>
				</View>
			</View>
		</>
	);
}
