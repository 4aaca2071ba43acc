import { act, screen, waitFor } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { advanceTime, tapButton, tapTab } from './support/inputSteps';
import { BOOKING, CLOSURE, MEMBER, NOTIFICATION, STAFF, TRAINER } from './support/records';
import { launchApp, renderApp } from './support/renderApp';

const listReminders = notificationsById =>
    [...notificationsById.values()].map(({ bookingId, showAt }) => ({ bookingId, showAt }));

const REMINDER = { bookingId: BOOKING.id, showAt: Date.parse('2027-03-03T08:00:00Z') };

const createFakePushService = () => {
    const notificationsById = new Map();
    return {
        notificationsById,
        register: async () => {},
        onMessage: jest.fn(),
        show: async notification => notificationsById.set(notification.id, notification),
        cancel: jest.fn(async id => notificationsById.delete(id)),
    };
};

const renderWithPush = async responses => {
    const pushService = createFakePushService();
    const app = await renderApp(MEMBER, responses, { pushService });
    await screen.findByText('Annual');
    await advanceTime(0);

    const emitMessage = async message => {
        await act(async () => pushService.onMessage.mock.lastCall[0](message));
        await advanceTime(0);
    };
    return { ...app, emitMessage, notificationsById: pushService.notificationsById };
};

test('a reminder is scheduled two hours before an upcoming session', async () => {
    const { notificationsById } = await renderWithPush();

    expect(listReminders(notificationsById)).toEqual([REMINDER]);
});

test('the reminder of a booking cancelled while the app was closed is withdrawn at the next sync', async () => {
    const { backend, services, notificationsById } = await renderWithPush();
    await screen.unmountAsync();
    expect(listReminders(notificationsById)).toEqual([REMINDER]);

    backend.setResponse('GET /bookings', toList());
    await launchApp(services);

    await waitFor(() => expect(listReminders(notificationsById)).toEqual([]));
});

test('when an earlier booking is cancelled, the later one keeps exactly one reminder', async () => {
    const earlierBooking = { ...BOOKING, id: 'earlier', start: '2027-03-02T10:00:00.000Z' };
    const { backend, emitMessage, notificationsById } = await renderWithPush({
        'GET /bookings': toList(earlierBooking, BOOKING),
    });

    backend.setResponse('GET /bookings', toList(BOOKING));
    await emitMessage({ isOpened: false });

    await waitFor(() => expect(listReminders(notificationsById)).toEqual([REMINDER]));
});

test('a reminder that may have been delivered is withdrawn before its id is reused', async () => {
    const { backend, emitMessage, notificationsById, services } = await renderWithPush();
    const [reminderId] = notificationsById.keys();
    services.pushService.cancel.mockClear();

    backend.setResponse('GET /bookings', toList({ ...BOOKING, id: 'another' }));
    await emitMessage({ isOpened: false });

    await waitFor(() => expect(services.pushService.cancel).toHaveBeenCalledWith(reminderId));
});

test('signing out withdraws every reminder', async () => {
    const { notificationsById } = await renderWithPush();

    await tapTab('Profile');
    await tapButton('Sign out');
    await tapButton('Sign out');

    expect(notificationsById.size).toBe(0);
});

test('a new confirmation is shown through the push service, and an earlier one is not', async () => {
    const { backend, emitMessage, notificationsById } = await renderWithPush({
        'GET /bookings': toList(),
    });

    backend.setResponse('GET /notifications', toList({ ...NOTIFICATION, id: '2' }, NOTIFICATION));
    await emitMessage({ isOpened: false });

    expect([...notificationsById.values()]).toEqual([
        {
            id: 'notification-2',
            title: 'Session confirmed',
            body: 'Theo Trainer · Wed 3 Mar, 10:00',
            bookingId: BOOKING.id,
        },
    ]);
});

test('a tapped push notification opens its booking', async () => {
    const { emitMessage } = await renderWithPush();

    await emitMessage({ isOpened: true, bookingId: BOOKING.id });

    expect(await screen.findByText('Wednesday 3 March 2027')).toBeOnTheScreen();
});

test('opening the list marks its notifications as read', async () => {
    const { backend } = await renderApp(MEMBER);

    await tapButton('Notifications, 1 unread');

    await screen.findByText('Session confirmed');
    expect(backend.getRequests('POST /notifications/read')).toMatchObject([
        { body: { lastId: '1' } },
    ]);
});

test('a row opens the booking that it is about', async () => {
    await renderApp(MEMBER);

    await tapButton(/^Notifications/);
    await tapButton(/Session confirmed/);

    expect(await screen.findByText('Wednesday 3 March 2027')).toBeOnTheScreen();
});

test("a provider's time off opens the bookings of its first day", async () => {
    const details = { providerName: TRAINER.name, start: CLOSURE.start, end: CLOSURE.end };
    await renderApp(STAFF, {
        'GET /notifications': toList({ ...NOTIFICATION, kind: 'timeOffAdded', details }),
    });

    await tapButton(/^Notifications/);
    await tapButton(/Theo Trainer · Fri 5 Mar – Sat 6 Mar/);

    expect(await screen.findByRole('tab', { name: 'Friday 5 March' })).toBeSelected();
});
