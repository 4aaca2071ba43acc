import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { goOffline } from './support/deviceSteps';
import { createApiError } from './support/fakeBackend';
import { fillField, pickValue, tap, tapButton, tapTab } from './support/inputSteps';
import { openAdminScreen, openMember } from './support/navigationSteps';
import {
    BOOKING,
    DASHBOARD,
    GROUP_WINDOW,
    MEMBERSHIP,
    RULE,
    STAFF,
    TRAINER,
} from './support/records';
import { renderApp } from './support/renderApp';

const ACTION_LABELS = ['Confirm', 'Mark attended', 'No-show', 'Cancel'];
const STARTED = { start: '2027-03-01T07:00:00.000Z', end: '2027-03-01T08:00:00.000Z' };

const listVisibleButtons = labels => labels.filter(name => screen.queryByRole('button', { name }));

test.each([
    [{ status: 'tentative' }, ['Confirm', 'Cancel']],
    [{ status: 'confirmed' }, ['Cancel']],
    [{ status: 'confirmed', ...STARTED }, ['Mark attended', 'No-show', 'Cancel']],
    [{ status: 'attended', ...STARTED }, []],
])('a row with %j offers %j', async (fields, expectedLabels) => {
    await renderApp(TRAINER, { 'GET /bookings': toList({ ...BOOKING, ...fields }) });
    await screen.findByText('Mia Member');

    expect(listVisibleButtons(ACTION_LABELS)).toEqual(expectedLabels);
});

test("a trainer sees none of general Staff's actions on a member", async () => {
    await openMember(TRAINER);

    expect(
        listVisibleButtons(['Book a session', 'Add credits', 'Edit membership', 'Deactivate']),
    ).toEqual(['Book a session']);
});

describe('a stale membership edit', () => {
    const saveStaleEdit = async () => {
        const current = { ...MEMBERSHIP, planName: 'Off-peak', version: 2 };
        const app = await openMember(STAFF, {
            'PATCH /memberships/:id': createApiError('STALE_EDIT', { current }),
        });
        await tapButton('Edit membership');
        await fillField('Notes', 'Pays by cash');
        await tapButton('Save');
        return app;
    };

    test('shows the newer record and keeps what was typed', async () => {
        await saveStaleEdit();

        expect(await screen.findByText('Off-peak')).toBeOnTheScreen();
        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pays by cash');
    });

    test('is saved again with the newer version and only the changed field', async () => {
        const { backend } = await saveStaleEdit();

        await tapButton('Save');

        expect(backend.getRequests('PATCH /memberships/:id')[1].body).toEqual({
            version: 2,
            notes: 'Pays by cash',
        });
    });
});

test('hours are copied to the chosen days', async () => {
    const { backend } = await openAdminScreen('Weekly hours', {
        'PUT /providers/:id/availability': toList(),
    });
    for (const name of [/Theo/, /Monday/, 'Copy to other days']) {
        await tapButton(name);
    }

    await tap('checkbox', 'Sunday');
    await tapButton('Copy');
    await tapButton('Save');

    expect(backend.getRequests('PUT /providers/:id/availability')[0].body.rules).toEqual([
        RULE,
        { ...RULE, weekday: 0 },
    ]);
});

test('saving invalid hours shows a toast', async () => {
    await openAdminScreen('Weekly hours');
    await tapButton(/Theo/);
    await tapButton(/Monday/);
    await pickValue('To', '06:00');

    await tapButton('Save');

    expect(await screen.findByText('Not saved: some hours need correcting')).toBeOnTheScreen();
});

test('a timezone change is explained before it is saved', async () => {
    const { backend } = await openAdminScreen('Gym settings');

    await tapButton(/^Timezone/);
    await fillField('Type to search', 'berlin');
    await tapButton('Europe/Berlin');
    await tapButton('Save');

    expect(await screen.findByText(/keeps its moment in time/)).toBeOnTheScreen();
    expect(backend.getRequests('PATCH /settings')).toEqual([]);
});

test('an edit of a window sends only the changed field', async () => {
    const { backend } = await renderApp(STAFF, { 'PATCH /group-windows/:id': GROUP_WINDOW });
    await tapButton(/Circuits/);
    await tapButton('Edit window');

    await fillField('Title', 'Intervals');
    await tapButton('Save');

    expect(backend.getRequests('PATCH /group-windows/:id')[0].body).toEqual({ title: 'Intervals' });
});

test("Today shows the day's and the week's figures", async () => {
    const week = { sessions: 31, attended: 22, noShows: 13 };
    await renderApp(TRAINER, {
        'GET /dashboard': { ...DASHBOARD, sessionCount: 7, clientCount: 5, week },
    });

    await screen.findByText('This week');

    expect(screen.root).toHaveTextContent(
        /7Sessions today5Clients today.*31Sessions22Attended13No-shows/,
    );
});

test('Bookings filters by date and status', async () => {
    const { backend } = await renderApp(STAFF);
    await tapTab('Bookings');

    await pickValue('Choose another date', '2027-05-04');
    await tap('radio', 'No-show');

    expect(backend.getRequests('GET /bookings').at(-1).params).toEqual({
        date: '2027-05-04',
        status: 'no_show',
        page: 1,
    });
});

test('Bookings returns to today from a distant date', async () => {
    await renderApp(STAFF);
    await tapTab('Bookings');
    await pickValue('Choose another date', '2027-05-04');

    await tapButton('Go to today');

    expect(screen.getByRole('tab', { name: 'Monday 1 March' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Sunday 28 February' })).toBeOnTheScreen();
});

test('the actions on a booking are disabled offline', async () => {
    const { backend } = await renderApp(TRAINER);
    await screen.findByText('Mia Member');

    await goOffline(backend);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a 403 on a former client explains which members a trainer can open', async () => {
    await renderApp(TRAINER, { 'GET /clients/:id': createApiError('FORBIDDEN') });
    await tapButton(/Mia Member/);

    await tapButton(/No. 100001/);

    expect(await screen.findByText(/only members who have a booking with you/)).toBeOnTheScreen();
});
