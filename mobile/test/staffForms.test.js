import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { neverRespond } from './support/fakeBackend';
import { fillField, pickValue, tap, tapButton, tapTab } from './support/inputSteps';
import { openAdminScreen, openMember } from './support/navigationSteps';
import {
    BATCH,
    BOOKING,
    CLOSURE,
    GROUP_WINDOW,
    MEMBERSHIP,
    STAFF,
    TRAINER,
} from './support/records';
import { renderApp } from './support/renderApp';

describe('cancelling a booking', () => {
    const ROUTE = 'POST /bookings/:id/cancel';

    const openForm = async () => {
        const app = await renderApp(STAFF, { [ROUTE]: { ...BOOKING, status: 'cancelled' } });
        await tapButton('Cancel');
        return app;
    };

    test('requires a reason', async () => {
        const { backend } = await openForm();

        await tapButton('Cancel booking');

        expect(await screen.findByText('This is required.')).toBeOnTheScreen();
        expect(backend.getRequests(ROUTE)).toEqual([]);
    });

    test('restores the credit by default', async () => {
        const { backend } = await openForm();
        await fillField('Reason', 'Unwell');

        await tapButton('Cancel booking');

        expect(backend.getRequests(ROUTE)[0].body).toEqual({
            reason: 'Unwell',
            restoreCredit: true,
        });
    });

    test('can keep the credit', async () => {
        const { backend } = await openForm();
        await fillField('Reason', 'Too late');
        await tap('checkbox', 'Restore the credit');

        await tapButton('Cancel booking');

        expect(backend.getRequests(ROUTE)[0].body.restoreCredit).toBe(false);
    });
});

test("a new group window is sent as instants of the gym's summer time", async () => {
    const { backend } = await openAdminScreen('Group windows', {
        'POST /group-windows': GROUP_WINDOW,
    });
    await tapButton('New group window');
    await fillField('Title', 'Yoga');
    await fillField('Places', '12');
    await pickValue('Date', '2027-06-01');
    await pickValue('From', '18:00');
    await pickValue('To', '19:30');

    await tapButton('Save');

    expect(backend.getRequests('POST /group-windows')[0].body).toMatchObject({
        title: 'Yoga',
        capacity: 12,
        start: '2027-06-01T17:00:00.000Z',
        end: '2027-06-01T18:30:00.000Z',
    });
});

describe('the form of a new group window', () => {
    const openForm = async responses => {
        await openAdminScreen('Group windows', responses);
        await tapButton('New group window');
    };

    test.each([
        ['07:00', '08:00'],
        ['23:30', '24:00'],
    ])('follows a start of %s with an end of %s', async (startTime, endTime) => {
        await openForm();

        await pickValue('From', startTime);

        expect(screen.getByRole('button', { name: `To: ${endTime}` })).toBeOnTheScreen();
    });

    test('keeps an end that was picked', async () => {
        await openForm();
        await pickValue('To', '21:00');

        await pickValue('From', '19:00');

        expect(screen.getByRole('button', { name: 'To: 21:00' })).toBeOnTheScreen();
    });

    test("returns to the list on the window's date", async () => {
        await openForm({
            'POST /group-windows': { ...GROUP_WINDOW, start: '2027-03-05T18:00:00.000Z' },
        });
        await fillField('Title', 'Yoga');
        await fillField('Places', '12');

        await tapButton('Save');

        expect(await screen.findByRole('tab', { name: 'Friday 5 March' })).toBeSelected();
    });
});

test('a window is cancelled with its reason', async () => {
    const { backend } = await renderApp(STAFF, { 'POST /group-windows/:id/cancel': GROUP_WINDOW });
    await tapButton(/Circuits/);
    await tapButton('Cancel window');
    await fillField('Reason', 'Studio closed');

    await tapButton('Cancel window');

    expect(backend.getRequests('POST /group-windows/:id/cancel')[0].body).toEqual({
        reason: 'Studio closed',
        includeFollowing: false,
    });
});

test('a freeze lasts a week from its first day by default', async () => {
    const { backend } = await openMember(STAFF, { 'POST /memberships/:id/freeze': MEMBERSHIP });
    await tapButton('Freeze');
    await pickValue('First day', '2027-04-05');

    await tapButton('Freeze');

    expect(backend.getRequests('POST /memberships/:id/freeze')[0].body).toEqual({
        version: 1,
        startDate: '2027-04-05',
        endDate: '2027-04-11',
        extendMembership: true,
        extendCredits: true,
    });
});

describe('adjusting a batch of 4 credits', () => {
    const ROUTE = 'POST /credits/:id/adjustments';

    const openForm = async () => {
        const app = await openMember(STAFF, { [ROUTE]: BATCH });
        await tapTab('Credits');
        await tapButton(/4 of 10 left/);
        await tapButton('Adjust or extend');
        await fillField('Reason', 'Goodwill');
        return app;
    };

    const saveAdjustment = async (direction, countText) => {
        const app = await openForm();
        await tap('radio', direction);
        await fillField('Number of credits', countText);
        await tapButton('Save');
        return app;
    };

    test('sends a new expiry date without a change of credits', async () => {
        const { backend } = await openForm();
        await pickValue('Valid until', '2027-09-30');

        await tapButton('Save');

        expect(backend.getRequests(ROUTE)[0].body).toEqual({
            delta: 0,
            validUntil: '2027-09-30',
            reason: 'Goodwill',
        });
    });

    test.each([
        ['Add', '90', 90],
        ['Remove', '4', -4],
    ])('%s %j sends delta %i and the reason', async (direction, countText, delta) => {
        const { backend } = await saveAdjustment(direction, countText);

        expect(backend.getRequests(ROUTE)[0].body).toEqual({ delta, reason: 'Goodwill' });
    });

    test('refuses to remove 5', async () => {
        await saveAdjustment('Remove', '5');

        expect(await screen.findByText('Enter 4 or less.')).toBeOnTheScreen();
    });
});

describe('adding credits', () => {
    const openForm = async responses => {
        await openMember(STAFF, responses);
        await tapButton('Add credits');
    };

    test('the end date follows the start date', async () => {
        await openForm();

        await pickValue('Valid from', '2027-06-01');

        expect(screen.getByText('31 Aug 2027')).toBeOnTheScreen();
    });

    test('an end date that was picked stays', async () => {
        await openForm();
        await pickValue('Valid until', '2027-12-24');

        await pickValue('Valid from', '2027-06-01');

        expect(screen.getByText('24 Dec 2027')).toBeOnTheScreen();
    });

    test('a save in flight cannot be discarded', async () => {
        await openForm({ 'POST /credits': neverRespond });
        await fillField('Number of credits', '5');
        await tapButton('Save');

        await tapButton('Back');

        expect(await screen.findByText(/Still saving/)).toBeOnTheScreen();
        expect(screen.queryByText('Discard your changes?')).toBeNull();
    });
});

test('a gym with many providers searches for the one who is away', async () => {
    const otherProviders = [...'ABCDEFGH'].map(id => ({ ...TRAINER, id, name: `Coach ${id}` }));
    const { backend } = await openAdminScreen('Time off and closures', {
        'GET /providers': toList(...otherProviders, TRAINER),
        'POST /time-off': CLOSURE,
    });
    await tapButton('Add time off');

    await tapButton(/^Who is away/);
    await fillField('Type to search', 'theo');
    await tapButton('Theo Trainer');
    await tapButton('Save');

    expect(backend.getRequests('POST /time-off')[0].body.providerId).toBe(TRAINER.id);
});
