import { fireEvent, screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError } from './support/fakeBackend';
import { tapButton, tapTab } from './support/inputSteps';
import { BOOKING, GROUP_WINDOW, MEMBER } from './support/records';
import { renderApp } from './support/renderApp';

test('a failed load shows an error, and Retry loads the list', async () => {
    const { backend } = await renderApp(MEMBER, { 'GET /bookings': createApiError('INTERNAL') });
    await tapTab('Sessions');
    await screen.findByText('Couldn’t load this');

    backend.setResponse('GET /bookings', toList(BOOKING));
    await tapButton('Retry');

    expect(await screen.findByText('10:00–11:00')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
    const pages = [
        { items: [BOOKING], hasMore: true },
        toList({ ...BOOKING, id: GROUP_WINDOW.id, title: 'Second page' }),
    ];
    await renderApp(MEMBER, { 'GET /bookings': ({ params }) => pages[params.page - 1] });
    await tapTab('Sessions');

    fireEvent(await screen.findByText('10:00–11:00'), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

test('a cancelled session says when an expired batch kept the credit', async () => {
    const cancelledBooking = { ...BOOKING, status: 'cancelled', creditValidUntil: '2027-02-28' };
    await renderApp(MEMBER, { 'GET /bookings/:id': cancelledBooking });

    await tapTab('Sessions');
    await tapButton(/Tentative/);

    expect(
        await screen.findByText(/wasn’t returned because its batch had expired/),
    ).toBeOnTheScreen();
});

test.each(['Past', 'All'])('the %s segment lists that scope', async segment => {
    const attendedBooking = { ...BOOKING, status: 'attended' };
    await renderApp(MEMBER, {
        'GET /bookings': ({ params }) =>
            params.scope === segment.toLowerCase() ? toList(attendedBooking) : toList(),
    });
    await tapTab('Sessions');

    await tapTab(segment);

    expect(await screen.findByText('Attended')).toBeOnTheScreen();
});

test('a no-show explains that its credit stays spent', async () => {
    await renderApp(MEMBER, { 'GET /bookings/:id': { ...BOOKING, status: 'no_show' } });

    await tapButton(/Tentative/);

    expect(await screen.findByText(/no-show, so the credit stays spent/)).toBeOnTheScreen();
});
