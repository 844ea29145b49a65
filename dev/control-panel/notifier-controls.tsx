import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { ToggleChip } from '@/components/ui/toggle-chip';

import { ChoiceControl } from './choice-control';
import type { FakeNotifier } from '../fakes/fake-notifier';

export function NotifierControls({ notifier }: { readonly notifier: FakeNotifier }): ReactNode {
	const { isPermissionGranted, isSchedulingBroken, schedules } = useStore(notifier.store);
	const scheduleSummary = schedules.map(({ time, text }) => `${time} ${text}`).join(', ');
	return (
		<>
			<ChoiceControl
				label="Notification permission"
				options={['granted', 'denied']}
				initialOption={isPermissionGranted ? 'granted' : 'denied'}
				onChange={(option) =>
					notifier.store.setState({ isPermissionGranted: option === 'granted' })
				}
			/>
			<ChoiceControl
				label="Scheduling"
				options={['works', 'fails']}
				initialOption={isSchedulingBroken ? 'fails' : 'works'}
				onChange={(option) =>
					notifier.store.setState({ isSchedulingBroken: option === 'fails' })
				}
			/>
			<View className="items-start">
				<AppText variant="caption" tone="muted">
					Scheduled: {scheduleSummary || 'nothing'}
				</AppText>
				<ToggleChip text="Tap the reminder" onPress={notifier.tapNotification} />
			</View>
		</>
	);
}
