import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notifier } from '@/types/notifier';

export interface FakeSchedule {
	readonly id: string;
	readonly time: string;
	readonly text: string;
}

export interface FakeNotifierState {
	readonly isPermissionGranted: boolean;
	readonly isSchedulingBroken: boolean;
	readonly schedules: readonly FakeSchedule[];
}

export interface FakeNotifier extends Notifier {
	/** Read and set by tests and by the control panel. */
	readonly store: StoreApi<FakeNotifierState>;
	/** Taps the notification. With no handler, the tap waits for one, as it does on a cold start. */
	tapNotification(): void;
}

/** Every schedule gets a new id, so one that the app fails to cancel stays visible. */
export function createFakeNotifier(): FakeNotifier {
	const store = createStore<FakeNotifierState>(() => ({
		isPermissionGranted: true,
		isSchedulingBroken: false,
		schedules: [],
	}));
	const handlers = new Set<() => void>();
	let scheduleCount = 0;
	let hasUndeliveredTap = false;

	return {
		store,

		requestPermission: async () => store.getState().isPermissionGranted,

		hasPermission: async () => store.getState().isPermissionGranted,

		async schedule(time, text) {
			if (store.getState().isSchedulingBroken) throw new Error('isSchedulingBroken is set');
			scheduleCount += 1;
			const id = `reminder-${scheduleCount}`;
			store.setState(({ schedules }) => ({ schedules: [...schedules, { id, time, text }] }));
			return id;
		},

		async cancel(id) {
			store.setState(({ schedules }) => ({
				schedules: schedules.filter((schedule) => schedule.id !== id),
			}));
		},

		onOpen(handler) {
			handlers.add(handler);
			if (hasUndeliveredTap) {
				hasUndeliveredTap = false;
				handler();
			}
			return () => {
				handlers.delete(handler);
			};
		},

		tapNotification() {
			hasUndeliveredTap = handlers.size === 0;
			handlers.forEach((handler) => handler());
		},
	};
}
