import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/adapters/expo-notifier';
import { i18n } from '@/i18n/translation';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
	AndroidImportance: { NONE: 2, DEFAULT: 5 },
	SchedulableTriggerInputTypes: { DAILY: 'daily' },
	addNotificationResponseReceivedListener: jest.fn(),
	cancelScheduledNotificationAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const responseListeners = new Set();

function buildResponse(date) {
	return { notification: { date, request: { identifier: 'daily-reminder' } } };
}

function emitResponse(response) {
	responseListeners.forEach((listener) => listener(response));
}

beforeEach(async () => {
	jest.resetAllMocks();
	responseListeners.clear();
	await i18n.changeLanguage('en');
	library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
	library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
	library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier);
	library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
		responseListeners.add(listener);
		return { remove: () => responseListeners.delete(listener) };
	});
});

describe.each(['ios', 'android'])('on %s', (platform) => {
	beforeEach(() => {
		Platform.OS = platform;
	});

	test.each([
		['granted', true],
		['denied', false],
		['undetermined', false],
	])('permission status %s gives %s', async (status, expected) => {
		library.requestPermissionsAsync.mockResolvedValue({ status });

		expect(await createExpoNotifier().requestPermission()).toBe(expected);
	});

	test('hasPermission does not prompt', async () => {
		expect(await createExpoNotifier().hasPermission()).toBe(true);
		expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
	});

	test('schedules a daily trigger at the given time', async () => {
		await createExpoNotifier().schedule('07:05', 'Time to script your day');

		expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
			identifier: 'daily-reminder',
			content: { title: 'Time to script your day', sound: true },
			trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'daily-reminder' },
		});
	});

	test('every schedule has the same id, so it replaces the previous one', async () => {
		const notifier = createExpoNotifier();

		expect(await notifier.schedule('07:00', 'a')).toBe(await notifier.schedule('08:00', 'b'));
	});

	test('cancels by id', async () => {
		await createExpoNotifier().cancel('daily-reminder');

		expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
	});

	test('shows the reminder while the app is in the foreground', async () => {
		createExpoNotifier();
		const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

		expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
	});

	test('a launch tap that is also emitted opens once', () => {
		const handler = jest.fn();
		library.getLastNotificationResponse.mockReturnValue(buildResponse(1000));

		createExpoNotifier().onOpen(handler);
		emitResponse(buildResponse(1000));

		expect(handler).toHaveBeenCalledTimes(1);
	});

	test('a launch tap is cleared, so that the next launch does not repeat it', () => {
		library.getLastNotificationResponse.mockReturnValue(buildResponse(1000));

		createExpoNotifier().onOpen(jest.fn());

		expect(library.clearLastNotificationResponse).toHaveBeenCalled();
	});

	test('taps on the reminders of two days both open', () => {
		const handler = jest.fn();
		createExpoNotifier().onOpen(handler);

		emitResponse(buildResponse(1000));
		emitResponse(buildResponse(86_401_000));

		expect(handler).toHaveBeenCalledTimes(2);
	});

	test('an unsubscribed handler is not called', () => {
		const handler = jest.fn();
		createExpoNotifier().onOpen(handler)();

		emitResponse(buildResponse(1000));

		expect(handler).not.toHaveBeenCalled();
	});
});

describe('Android channel', () => {
	beforeEach(() => {
		Platform.OS = 'android';
	});

	test('exists before the permission prompt', async () => {
		await createExpoNotifier().requestPermission();

		expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
			library.requestPermissionsAsync.mock.invocationCallOrder[0],
		);
	});

	test('is named in the current language', async () => {
		await i18n.changeLanguage('zh');

		await createExpoNotifier().schedule('20:00', 'text');

		expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
			'daily-reminder',
			expect.objectContaining({ name: '每日提醒' }),
		);
	});

	test('counts as no permission when the user blocks it', async () => {
		library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

		expect(await createExpoNotifier().hasPermission()).toBe(false);
	});

	test('is not created on iOS', async () => {
		Platform.OS = 'ios';

		await createExpoNotifier().requestPermission();

		expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
	});
});
