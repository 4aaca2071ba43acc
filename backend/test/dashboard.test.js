import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow } from './support/bookingRequests.js';
import { assertFields, expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const TODAY_START = '2027-03-01T10:00:00Z';
const TODAY_WINDOW = { start: '2027-03-01T18:00:00Z', end: '2027-03-01T19:00:00Z' };
let trainer;
let member;

const getDashboard = (caller = gym.staff) => caller.get('/dashboard');
const readWeek = async caller => (await expectSuccess(getDashboard(caller))).week;

const markBooking = async (booking, status) => {
    await gym.setBookingStatus(booking, 'confirmed');
    await gym.setBookingStatus(booking, status);
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
});

test('every count is 0 when nothing is scheduled', async () => {
    await expectFields(getDashboard(), { date: '2027-03-01', sessionCount: 0, clientCount: 0 });
    assertFields(await readWeek(), { sessions: 0, attended: 0, noShows: 0 });
});

test('a tentative booking counts as one session and one client', async () => {
    await gym.bookSlot(member, trainer, TODAY_START);
    await expectFields(getDashboard(), { sessionCount: 1, clientCount: 1 });
});

test('a cancelled booking is not counted', async () => {
    const booking = await gym.bookSlot(member, trainer, TODAY_START);
    await expectSuccess(cancelBooking(gym.staff, booking, { reason: 'Unwell' }));
    await expectFields(getDashboard(), { sessionCount: 0, clientCount: 0 });
    assertFields(await readWeek(), { sessions: 0 });
});

test('a window with two bookings counts as one session and two clients', async () => {
    const groupWindow = await gym.createWindow(TODAY_WINDOW);
    await gym.bookWindow(member, groupWindow);
    await gym.bookWindow(await gym.createMember(), groupWindow);
    await expectFields(getDashboard(), { sessionCount: 1, clientCount: 2 });
});

test('an empty window counts as one session', async () => {
    await gym.createWindow(TODAY_WINDOW);
    await expectFields(getDashboard(), { sessionCount: 1, clientCount: 0 });
});

test('a cancelled window is not counted', async () => {
    const groupWindow = await gym.createWindow(TODAY_WINDOW);
    await gym.bookWindow(member, groupWindow);
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    await expectFields(getDashboard(), { sessionCount: 0, clientCount: 0 });
});

test('a member with two sessions counts as one client', async () => {
    await gym.bookSlot(member, trainer, TODAY_START);
    await gym.bookWindow(member, await gym.createWindow(TODAY_WINDOW));
    await expectFields(getDashboard(), { sessionCount: 2, clientCount: 1 });
});

test('a booking later in the week counts for the week only', async () => {
    await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');
    await expectFields(getDashboard(), { sessionCount: 0, clientCount: 0 });
    assertFields(await readWeek(), { sessions: 1 });
});

test('days lists the sessions of each date from Monday to Sunday', async () => {
    await gym.createWindow();
    for (const date of ['2027-03-01', '2027-03-03', '2027-03-07', '2027-03-08']) {
        await gym.bookSlot(member, trainer, `${date}T10:00:00Z`);
    }
    gym.clock.setTime('2027-03-07T12:00:00Z');
    const { days } = await expectSuccess(getDashboard());
    assert.deepEqual(
        days.map(({ date, sessions }) => [date, sessions]),
        [
            ['2027-03-01', 1],
            ['2027-03-02', 0],
            ['2027-03-03', 2],
            ['2027-03-04', 0],
            ['2027-03-05', 0],
            ['2027-03-06', 0],
            ['2027-03-07', 1],
        ],
    );
});

test('attended and noShows count each booking of a window', async () => {
    const groupWindow = await gym.createWindow(TODAY_WINDOW);
    const bookings = [
        await gym.bookWindow(member, groupWindow),
        await gym.bookWindow(await gym.createMember(), groupWindow),
        await gym.bookWindow(await gym.createMember(), groupWindow),
    ];
    gym.clock.setTime(groupWindow.start);
    await markBooking(bookings[0], 'attended');
    await markBooking(bookings[1], 'attended');
    await markBooking(bookings[2], 'no_show');
    assertFields(await readWeek(), { sessions: 1, attended: 2, noShows: 1 });
});

test("last week's session does not count in the week in which it is marked", async () => {
    const booking = await gym.bookSlot(member, trainer, '2027-03-07T10:00:00Z');
    gym.clock.setTime('2027-03-08T09:00:00Z');
    await markBooking(booking, 'attended');
    assertFields(await readWeek(), { sessions: 0, attended: 0 });
});

for (const role of ['trainer', 'doctor', 'physio']) {
    test(`a ${role} sees their own counts, and Staff see the gym's`, async () => {
        const provider = await gym.createProvider({ role });
        await gym.bookSlot(member, provider, TODAY_START);
        await gym.bookSlot(await gym.createMember(), trainer, TODAY_START);
        await gym.createWindow({ ...TODAY_WINDOW, providerId: provider.id });
        await gym.createWindow(TODAY_WINDOW);
        await expectFields(getDashboard(provider), { sessionCount: 2, clientCount: 1 });
        await expectFields(getDashboard(gym.staff), { sessionCount: 4, clientCount: 2 });
    });
}

test("a provider's week excludes another provider's attendance", async () => {
    const booking = await gym.bookSlot(member, trainer, TODAY_START);
    gym.clock.setTime(TODAY_START);
    await markBooking(booking, 'attended');
    assertFields(await readWeek(trainer), { sessions: 1, attended: 1 });
    assertFields(await readWeek(await gym.createProvider()), { sessions: 0, attended: 0 });
});
