import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { createApiError } from './support/fakeBackend';
import { BOOKING, GROUP_WINDOW, MEMBERSHIP, RULE, STAFF, TRAINER } from './support/records';
import { fillField, renderApp, tap, tapButton, tapTab } from './support/renderApp';

const ACTION_LABELS = ['Confirm', 'Mark attended', 'No-show', 'Cancel'];
const STARTED = { start: '2027-03-01T07:00:00.000Z', end: '2027-03-01T08:00:00.000Z' };

const listVisibleButtons = labels => labels.filter(name => screen.queryByRole('button', { name }));

const openAdminScreen = async (name, responses) => {
    const app = await renderApp(STAFF, responses);
    await tapTab('Profile');
    await tapButton('Admin');
    await tapButton(name);
    return app;
};

const openMember = async (user, responses) => {
    const app = await renderApp(user, responses);
    await tapTab('Clients');
    await tapButton(/4 credits/);
    await screen.findByText('Annual');
    return app;
};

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
