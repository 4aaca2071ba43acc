import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { tapButton } from './support/inputSteps';
import { BOOKING, GROUP_WINDOW, MEMBER, STAFF } from './support/records';
import { renderApp } from './support/renderApp';

const openRoster = async (windowFields, responses) => {
    const app = await renderApp(STAFF, {
        'GET /group-windows/:id': { ...GROUP_WINDOW, ...windowFields },
        'GET /bookings': toList(),
        ...responses,
    });
    await tapButton(/Circuits/);
    return app;
};

describe('adding a member', () => {
    const addMember = async () => {
        const app = await openRoster(
            {},
            {
                'POST /bookings': BOOKING,
                'POST /bookings/:id/status': { ...BOOKING, status: 'confirmed' },
            },
        );
        for (const name of ['Add member', /4 credits/, 'Book session']) {
            await tapButton(name);
        }
        return app;
    };

    test('books the window for that member', async () => {
        const { backend } = await addMember();

        expect(backend.getRequests('POST /bookings')[0].body).toEqual({
            memberId: MEMBER.id,
            groupWindowId: GROUP_WINDOW.id,
        });
    });

    test('offers to confirm the tentative booking', async () => {
        const { backend } = await addMember();

        await tapButton('Confirm now');

        expect(backend.getRequests('POST /bookings/:id/status')[0].body).toEqual({
            status: 'confirmed',
        });
    });
});

test('selecting a member who is already booked shows a toast', async () => {
    await openRoster({}, { 'GET /bookings': toList(BOOKING) });
    await tapButton('Add member');

    await tapButton(/4 credits/);

    expect(await screen.findByText('Mia Member is already on the roster')).toBeOnTheScreen();
});

test("a full window's roster adds a member to the waitlist", async () => {
    const route = 'POST /group-windows/:id/waitlist';
    const { backend } = await openRoster({ bookedCount: GROUP_WINDOW.capacity }, { [route]: {} });

    for (const name of ['Add to waitlist', /4 credits/, 'Add to waitlist']) {
        await tapButton(name);
    }

    expect(backend.getRequests(route)).toMatchObject([{ body: { memberId: MEMBER.id } }]);
});

test.each([
    ['2027-03-05T18:00:00.000Z', /had no valid membership or credit/],
    ['2027-03-01T18:00:00.000Z', /nobody is booked automatically/],
])('a window at %s with room says why members still wait', async (start, expectedText) => {
    await openRoster(
        { start },
        { 'GET /group-windows/:id/waitlist': toList({ id: '1', member: MEMBER, position: 1 }) },
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('cancelling a window that has started says that marked bookings stay', async () => {
    await openRoster({ start: '2027-03-01T07:00:00.000Z' });

    await tapButton('Cancel window');

    expect(await screen.findByText(/their credits stay spent/)).toBeOnTheScreen();
});
