import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { tap, tapButton, tapTab } from './support/inputSteps';
import { BOOKING, CLIENT, MEMBER, PHYSIO, STAFF, TRAINER } from './support/records';
import { renderApp } from './support/renderApp';

describe('a booking that is confirmed in Needs action', () => {
    const NEXT_BOOKING = {
        ...BOOKING,
        id: 'next',
        start: '2027-03-04T10:00:00.000Z',
        member: { ...MEMBER, name: 'Nina Next' },
    };

    const confirmBooking = async () => {
        const { backend } = await renderApp(TRAINER, {
            'POST /bookings/:id/status': { ...BOOKING, status: 'confirmed' },
        });
        await tapButton(/Needs action/);
        await screen.findByText('Wed 3 Mar, 10:00');
        backend.setResponse('GET /bookings', toList(NEXT_BOOKING));
        await tapButton('Confirm');
        await screen.findByText('Nina Next');
    };

    test('keeps its position after the refetch', async () => {
        await confirmBooking();

        const [firstRow] = screen.getAllByRole('button', { name: /One-to-one/ });
        expect(firstRow).toHaveTextContent(/ConfirmedMia Member/);
    });

    test('is gone when the user returns to the list', async () => {
        await confirmBooking();

        await tapButton(/Nina Next/);
        await tapButton('Back');

        await screen.findByText('Thu 4 Mar, 10:00');
        expect(screen.queryByText('Mia Member')).toBeNull();
    });
});

test('Bookings lists a group window that nobody has booked', async () => {
    await renderApp(TRAINER, { 'GET /bookings': toList() });

    await tapTab('Bookings');

    await screen.findByRole('radio', { name: 'No-show' });
    expect(await screen.findByText('Circuits')).toBeOnTheScreen();
});

test('a status filter hides the group windows', async () => {
    await renderApp(TRAINER);
    await tapTab('Bookings');

    await tap('radio', 'Tentative');

    await screen.findByText('Mia Member');
    expect(screen.queryByText('Circuits')).toBeNull();
});

test("a booking during its provider's time off is marked", async () => {
    await renderApp(STAFF, { 'GET /bookings': toList({ ...BOOKING, suspended: true }) });

    expect(await screen.findByText('Provider away or gym closed')).toBeOnTheScreen();
});

test('cancelling for a member without an e-mail gives their phone number', async () => {
    await renderApp(STAFF, { 'GET /clients/:id': { ...CLIENT, email: null } });

    await tapButton('Cancel');

    expect(
        await screen.findByText(
            'Mia Member has no e-mail and won’t be told. Call +44 7700 900100.',
        ),
    ).toBeOnTheScreen();
});

test("a physio's booking opens a new medical record for its member", async () => {
    await renderApp(PHYSIO);
    await tapButton(/Mia Member/);

    await tapButton('New record');

    expect(await screen.findByText(/Mia Member can read/)).toBeOnTheScreen();
});

test("a trainer's booking offers no medical record", async () => {
    await renderApp(TRAINER);

    await tapButton(/Mia Member/);

    await screen.findByRole('button', { name: 'Book another session' });
    expect(screen.queryByRole('button', { name: 'New record' })).toBeNull();
});
