/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */

jest.mock('react-native-worklets', () => ({
	...require('react-native-worklets/src/mock'),
	isRNRuntime: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
	...require('react-native-safe-area-context/jest/mock').default,
	SafeAreaListener: ({ children }) => children,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));

// Metro compiles the theme, so no CSS variable exists under Jest.
jest.mock('uniwind', () => ({
	...jest.requireActual('uniwind'),
	useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#000000') : '#000000'),
}));

jest.mock('expo-localization', () => ({
	useLocales: jest.fn(),
	useCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

// React Native's mock of TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();
