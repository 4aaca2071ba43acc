import { act, fireEvent, screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError, throwTimeout } from './support/fakeBackend';
import { advanceTime, tapButton, tapTab } from './support/inputSteps';
import { BOOKING, MEMBER, SLOT } from './support/records';
import { renderApp } from './support/renderApp';

const NEW_BOOKING = { ...BOOKING, ...SLOT };

const openConfirmSheet = async responses => {
    const app = await renderApp(MEMBER, responses);
    await tapTab('Book');
    await tapButton(/Trainer · Strength/);
    await tapButton('15:00');
    return app;
};

test('a 409 shows "Slot just taken" and refreshes the slots', async () => {
    const { backend } = await openConfirmSheet({ 'POST /bookings': createApiError('SLOT_TAKEN') });
    backend.setResponse('GET /slots', toList());

    await tapButton('Confirm booking');

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
    expect(await screen.findByText('No free slots on this day')).toBeOnTheScreen();
});

test.each([
    ['FORBIDDEN', 'You don’t have permission to do that.'],
    ['NO_VALID_CREDITS', 'No valid credits for this date'],
    ['MEMBER_OVERLAP', 'This overlaps a session that is already booked.'],
])('%s shows its own message in the sheet', async (code, expectedMessage) => {
    await openConfirmSheet({ 'POST /bookings': createApiError(code) });

    await tapButton('Confirm booking');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the sheet warns when the cancellation deadline has passed', async () => {
    await openConfirmSheet();

    expect(await screen.findByText(/cancellation deadline has passed/)).toBeOnTheScreen();
});

test('a double tap sends one request', async () => {
    const { backend } = await openConfirmSheet({ 'POST /bookings': NEW_BOOKING });
    const button = await screen.findByRole('button', { name: 'Confirm booking' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Session booked');
    expect(backend.getRequests('POST /bookings')).toHaveLength(1);
});

test('a retry after a timeout reuses the idempotency key', async () => {
    const { backend } = await openConfirmSheet({ 'POST /bookings': throwTimeout });
    await tapButton('Confirm booking');
    backend.setResponse('POST /bookings', NEW_BOOKING);
    await advanceTime(1000);

    await tapButton('Confirm booking');

    await screen.findByText('Session booked');
    const [firstKey, secondKey] = backend
        .getRequests('POST /bookings')
        .map(request => request.headers['Idempotency-Key']);
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
});

test('a refusal that arrives after the sheet was closed is shown as a toast', async () => {
    let sendResponse;
    await openConfirmSheet({
        'POST /bookings': () =>
            new Promise(resolve => {
                sendResponse = resolve;
            }),
    });
    await tapButton('Confirm booking');
    await tapButton('Close');

    await act(async () => sendResponse(createApiError('MEMBER_OVERLAP')));

    expect(await screen.findByText(/overlaps a session/)).toBeOnTheScreen();
});

test('without a membership, the sheet shows the reason and disables booking', async () => {
    await openConfirmSheet({ 'GET /membership': { membership: null } });

    expect(await screen.findByText(/need an active membership/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});
