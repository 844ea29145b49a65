import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

const appStateListeners = new Set<(status: string) => void>();
const backListeners = new Set<() => boolean>();

function recordListeners(emitter, eventName, listeners) {
	jest.spyOn(emitter, 'addEventListener').mockImplementation((name, listener) => {
		if (name === eventName) listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});
}

beforeEach(() => {
	recordListeners(AppState, 'change', appStateListeners);
	recordListeners(BackHandler, 'hardwareBackPress', backListeners);
});

export function setWindowWidth(width) {
	const metrics = { width, height: 844, scale: 2, fontScale: 1 };
	act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function setAppState(status) {
	await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Calls the Back listeners as Android does: the latest first, until one handles the press. */
export async function pressAndroidBack() {
	await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
