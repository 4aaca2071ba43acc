import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError } from './support/fakeBackend';
import { tap, tapButton, tapTab } from './support/inputSteps';
import { openAdminScreen } from './support/navigationSteps';
import { BOOKING, CLIENT, MEMBER, PHYSIO, STAFF, TRAINER } from './support/records';
import { renderApp } from './support/renderApp';

const PHONE_CALLOUT_PATTERN = /Please call:\sMia Member · \+44 7700 900100/;

test('Bookings lists a group window that nobody has booked', async () => {
    await renderApp(TRAINER, { 'GET /bookings': toList() });

    await tapTab('Bookings');

    await screen.findByRole('radio', { name: 'No-show' });
    expect(await screen.findByText('Circuits')).toBeOnTheScreen();
});

test('Bookings lists the bookings when the windows fail to load', async () => {
    await renderApp(TRAINER, { 'GET /group-windows': createApiError('INTERNAL') });

    await tapTab('Bookings');

    expect(await screen.findByText('Mia Member')).toBeOnTheScreen();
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

test('a suspended booking that has started is not marked', async () => {
    const booking = { ...BOOKING, suspended: true, start: '2027-03-01T07:00:00.000Z' };
    await renderApp(STAFF, { 'GET /bookings': toList(booking) });

    await screen.findByText('Mia Member');

    expect(screen.queryByText('Provider away or gym closed')).toBeNull();
});

test('the affected bookings dialog lists the members without an e-mail', async () => {
    const details = { bookings: [BOOKING], membersWithoutEmail: [MEMBER], canKeep: true };
    await openAdminScreen('Time off and closures', {
        'POST /time-off': createApiError('AFFECTS_BOOKINGS', details),
    });

    await tapButton('Add time off');
    await tap('radio', 'Theo Trainer');
    await tapButton('Save');

    expect(await screen.findByText(PHONE_CALLOUT_PATTERN)).toBeOnTheScreen();
});

test('cancelling for a member without an e-mail gives their phone number', async () => {
    await renderApp(STAFF, { 'GET /clients/:id': { ...CLIENT, email: null } });

    await tapButton('Cancel');

    expect(await screen.findByText(PHONE_CALLOUT_PATTERN)).toBeOnTheScreen();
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
