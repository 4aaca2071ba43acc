import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeePushService } from '../../dev/phone/notifeePushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = { id: 'reminder-1', title: 'Session soon', body: '10:00', bookingId: 'booking-1' };
const EVENT_DETAIL = { notification: { id: 'reminder-1', data: { bookingId: 'booking-1' } } };
const TAP_MESSAGE = { isOpened: true, bookingId: 'booking-1' };

const emitEvent = (type, method = 'onForegroundEvent') =>
    notifee[method].mock.lastCall[0]({ type, detail: EVENT_DETAIL });

const collectMessages = pushService => {
    const messages = [];
    pushService.onMessage(message => messages.push(message));
    return messages;
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'ios');
});

test('a refused permission is not an error', async () => {
    notifee.requestPermission.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus.DENIED,
    });

    await createNotifeePushService().register();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

describe('show', () => {
    const rejectNextDisplay = authorizationStatus => {
        notifee.displayNotification.mockRejectedValueOnce(new Error('Display failed'));
        notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
    };

    test('displays a notification at once, in a channel that exists', async () => {
        await createNotifeePushService().show(REMINDER);

        const [channel] = notifee.createChannel.mock.lastCall;
        expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
            id: 'reminder-1',
            title: 'Session soon',
            body: '10:00',
            data: { bookingId: 'booking-1' },
            android: { channelId: channel.id, pressAction: { id: 'default' } },
        });
    });

    test('omits a missing bookingId from the data', async () => {
        await createNotifeePushService().show({ ...REMINDER, bookingId: undefined });

        expect(notifee.displayNotification.mock.lastCall[0].data).toStrictEqual({});
    });

    test('schedules a notification whose showAt is in the future', async () => {
        const showAt = Date.now() + 60_000;

        await createNotifeePushService().show({ ...REMINDER, showAt });

        expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
            expect.objectContaining({ id: 'reminder-1' }),
            { type: TriggerType.TIMESTAMP, timestamp: showAt },
        );
        expect(notifee.displayNotification).not.toHaveBeenCalled();
    });

    test('displays a notification whose showAt has been reached', async () => {
        await createNotifeePushService().show({ ...REMINDER, showAt: Date.now() });

        expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    });

    test('replaces a scheduled notification that has the same id', async () => {
        await createNotifeePushService().show(REMINDER);

        expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
    });

    test('ignores a failure while notifications are not allowed', async () => {
        rejectNextDisplay(AuthorizationStatus.DENIED);

        await expect(createNotifeePushService().show(REMINDER)).resolves.toBeUndefined();
    });

    test('rejects on any other failure', async () => {
        rejectNextDisplay(AuthorizationStatus.AUTHORIZED);

        await expect(createNotifeePushService().show(REMINDER)).rejects.toThrow('Display failed');
    });
});

test('cancel withdraws the notification', async () => {
    await createNotifeePushService().cancel('reminder-1');

    expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

describe('onMessage', () => {
    test.each([
        ['PRESS', 'onForegroundEvent', [TAP_MESSAGE]],
        ['PRESS', 'onBackgroundEvent', [TAP_MESSAGE]],
        ['DELIVERED', 'onForegroundEvent', [{ isOpened: false, bookingId: 'booking-1' }]],
        ['DISMISSED', 'onForegroundEvent', []],
    ])('maps %s from %s to %j', async (eventName, method, expected) => {
        const messages = collectMessages(createNotifeePushService());

        await emitEvent(EventType[eventName], method);

        expect(messages).toEqual(expected);
    });

    test('delivers an earlier tap to the first listener only', async () => {
        const pushService = createNotifeePushService();

        await emitEvent(EventType.PRESS);

        expect(collectMessages(pushService)).toEqual([TAP_MESSAGE]);
        expect(collectMessages(pushService)).toEqual([]);
    });

    test('delivers the tap that launched the app on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        notifee.getInitialNotification.mockResolvedValueOnce(EVENT_DETAIL);
        const pushService = createNotifeePushService();

        await jest.advanceTimersByTimeAsync(0);

        expect(collectMessages(pushService)).toEqual([TAP_MESSAGE]);
    });

    test('stops after unsubscribing', async () => {
        const listener = jest.fn();
        const unsubscribe = createNotifeePushService().onMessage(listener);

        unsubscribe();
        await emitEvent(EventType.PRESS);

        expect(listener).not.toHaveBeenCalled();
    });
});
