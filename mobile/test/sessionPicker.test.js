import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError, neverRespond } from './support/fakeBackend';
import { tapButton, tapTab } from './support/inputSteps';
import { openMember } from './support/navigationSteps';
import { BATCH, BOOKING, GROUP_WINDOW, MEMBER, MEMBERSHIP, SLOT, STAFF } from './support/records';
import { renderApp } from './support/renderApp';

const TUESDAY_SLOT = { start: '2027-03-02T09:00:00.000Z', end: '2027-03-02T10:00:00.000Z' };

const openSlots = async responses => {
    await renderApp(MEMBER, responses);
    await tapTab('Book');
    await tapButton(/Trainer · Strength/);
};

test("the first available day's slots show without a further response", async () => {
    await openSlots({
        'GET /slots': neverRespond,
        'GET /booking-days': toList(
            { date: '2027-03-01', freeCount: 0 },
            { date: '2027-03-02', freeCount: 1, sessions: [TUESDAY_SLOT] },
        ),
    });

    expect(await screen.findByRole('button', { name: '09:00' })).toBeOnTheScreen();
});

test('today is not called empty while the available days are loading', async () => {
    await openSlots({ 'GET /slots': toList(), 'GET /booking-days': neverRespond });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No free slots on this day')).toBeNull();
});

test("Reschedule opens on the booking's own day", async () => {
    await renderApp(MEMBER);
    await tapButton(/Tentative/);

    await tapButton('Reschedule');

    expect(await screen.findByRole('tab', { name: /^Wednesday 3 March/ })).toBeSelected();
});

test.each([
    ['2027-03-01', /It is returned, and one that lasts longer is used/],
    ['2027-02-28', /uses another credit/],
])(
    'a move past a batch that ends on %s explains the credits',
    async (creditValidUntil, expectedText) => {
        await renderApp(MEMBER, {
            'GET /bookings/:id': { ...BOOKING, creditValidUntil },
            'GET /slots': toList(SLOT, TUESDAY_SLOT),
        });

        for (const name of [/Tentative/, 'Reschedule', '09:00']) {
            await tapButton(name);
        }

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);

test.each([
    ['no membership', { 'GET /membership': { membership: null } }, /need an active membership/],
    [
        'a frozen membership',
        { 'GET /membership': { membership: { ...MEMBERSHIP, status: 'frozen' } } },
        /need an active membership/,
    ],
    [
        'no credits',
        { 'GET /credits': toList({ ...BATCH, remaining: 0 }) },
        /no credits to book with/,
    ],
])(
    'Book warns a member with %s before they pick a time',
    async (description, responses, expectedText) => {
        await renderApp(MEMBER, responses);

        await tapTab('Book');

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);

test('Book warns an employee of a member without a membership', async () => {
    await openMember(STAFF, { 'GET /membership': { membership: null } });

    await tapButton('Book a session');

    expect(await screen.findByText(/This member needs an active membership/)).toBeOnTheScreen();
});

test('Reschedule is not offered when the provider has left', async () => {
    await renderApp(MEMBER, { 'GET /providers': toList() });

    await tapButton(/Tentative/);

    await screen.findByRole('button', { name: 'Cancel session' });
    expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

test('moving a booking that was cancelled meanwhile returns to the booking', async () => {
    const { backend } = await renderApp(MEMBER, {
        'POST /bookings/:id/reschedule': createApiError('INVALID_TRANSITION'),
    });
    for (const name of [/Tentative/, 'Reschedule', '15:00']) {
        await tapButton(name);
    }
    backend.setResponse('GET /bookings/:id', { ...BOOKING, status: 'cancelled' });

    await tapButton('Move session');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a window that the member has booked opens that booking', async () => {
    await renderApp(MEMBER, {
        'GET /bookings': toList({ ...BOOKING, groupWindowId: GROUP_WINDOW.id }),
    });
    await tapTab('Book');
    await tapButton(/Group windows/);

    await tapButton(/Circuits/);

    expect(await screen.findByRole('button', { name: 'Cancel session' })).toBeOnTheScreen();
});

test("an employee requests the member's waitlist without waiting for the windows", async () => {
    const { backend } = await openMember(STAFF, { 'GET /group-windows': neverRespond });
    await tapButton('Book a session');

    await tapButton(/Group windows/);

    expect(backend.getRequests('GET /waitlist')).toMatchObject([
        { params: { memberId: MEMBER.id } },
    ]);
});
