import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelWindow } from './support/bookingRequests.js';
import { assertFields, expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const WEDNESDAYS = ['2027-03-03', '2027-03-10', '2027-03-17', '2027-03-24'];
const SERIES = {
    title: 'Circuits',
    start: '2027-03-03T18:00:00Z',
    end: '2027-03-03T19:00:00Z',
    capacity: 8,
    repeatUntil: '2027-03-17',
};

const postSeries = (fields, headers) =>
    gym.staff.post('/group-windows', { ...SERIES, ...fields }, headers);
const cancelFollowing = (caller, groupWindow) =>
    caller.post(`/group-windows/${groupWindow.id}/cancel`, {
        reason: 'Course ended',
        includeFollowing: true,
    });

const listWindows = async () => {
    const lists = await Promise.all(
        WEDNESDAYS.map(date => expectSuccess(gym.staff.get('/group-windows', { date }))),
    );
    return lists.flatMap(list => list.items);
};
const listDates = async () => (await listWindows()).map(({ start }) => start.split('T')[0]);
const listTitles = async () => (await listWindows()).map(({ title }) => title);

const createSeries = async fields => {
    await expectSuccess(postSeries(fields));
    return listWindows();
};

for (const [repeatUntil, expectedDates] of Object.entries({
    '2027-03-03': ['2027-03-03'],
    '2027-03-16': ['2027-03-03', '2027-03-10'],
    '2027-03-17': ['2027-03-03', '2027-03-10', '2027-03-17'],
})) {
    test(`a series until ${repeatUntil} has ${expectedDates.length} window(s)`, async () => {
        await expectSuccess(postSeries({ repeatUntil }));
        assert.deepEqual(await listDates(), expectedDates);
    });
}

test('creating a series returns its first window', async () => {
    await expectFields(postSeries(), { start: '2027-03-03T18:00:00.000Z' });
});

test('a later window has the same title, provider, capacity and times', async () => {
    const trainer = await gym.createProvider();
    const windows = await createSeries({ providerId: trainer.id });
    assertFields(windows[2], {
        title: 'Circuits',
        providerId: trainer.id,
        capacity: 8,
        start: '2027-03-17T18:00:00.000Z',
        end: '2027-03-17T19:00:00.000Z',
    });
});

for (const repeatUntil of ['2027-03-02', '2037-03-03']) {
    test(`a series from 2027-03-03 until ${repeatUntil} is refused`, async () => {
        await expectInvalidField(postSeries({ repeatUntil }), 'repeatUntil');
    });
}

test("a series that overlaps one of the provider's windows creates no window", async () => {
    const { id: providerId } = await gym.createProvider();
    await gym.createWindow({
        title: 'Yoga',
        providerId,
        start: '2027-03-17T18:30:00Z',
        end: '2027-03-17T19:30:00Z',
    });
    await expectError(postSeries({ providerId }), 409, 'SLOT_TAKEN');
    assert.deepEqual(await listTitles(), ['Yoga']);
});

test('a repeat with the same Idempotency-Key creates no second series', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await expectSuccess(postSeries({}, headers));
    await expectSuccess(postSeries({}, headers));
    assert.deepEqual(await listDates(), ['2027-03-03', '2027-03-10', '2027-03-17']);
});

test('editing one window leaves the rest of the series unchanged', async () => {
    const windows = await createSeries();
    await expectSuccess(gym.staff.patch(`/group-windows/${windows[1].id}`, { title: 'Yoga' }));
    assert.deepEqual(await listTitles(), ['Circuits', 'Yoga', 'Circuits']);
});

test('cancelling one window leaves the rest of the series', async () => {
    const windows = await createSeries();
    await expectSuccess(cancelWindow(gym.staff, windows[1]));
    assert.deepEqual(await listDates(), ['2027-03-03', '2027-03-17']);
});

test('includeFollowing cancels the window and the later ones only', async () => {
    const windows = await createSeries();
    await expectSuccess(cancelFollowing(gym.staff, windows[1]));
    assert.deepEqual(await listDates(), ['2027-03-03']);
});

test('includeFollowing leaves another series', async () => {
    const windows = await createSeries();
    await expectSuccess(postSeries({ title: 'Yoga' }));
    await expectSuccess(cancelFollowing(gym.staff, windows[0]));
    assert.deepEqual(await listTitles(), ['Yoga', 'Yoga', 'Yoga']);
});

test('includeFollowing on a window outside any series cancels only that window', async () => {
    const groupWindow = await gym.createWindow();
    await gym.createWindow({ start: '2027-03-10T18:00:00Z', end: '2027-03-10T19:00:00Z' });
    await expectSuccess(cancelFollowing(gym.staff, groupWindow));
    assert.deepEqual(await listDates(), ['2027-03-10']);
});

test('includeFollowing refunds the bookings of every cancelled window', async () => {
    const windows = await createSeries();
    const member = await gym.createMember();
    await gym.bookWindow(member, windows[0]);
    await gym.bookWindow(member, windows[1]);
    await expectSuccess(cancelFollowing(gym.staff, windows[0]));
    assert.deepEqual(await gym.getRemainingCredits(member), [10]);
});

test("a provider's includeFollowing does not cancel a window reassigned to another", async () => {
    const [trainer, otherTrainer] = [await gym.createProvider(), await gym.createProvider()];
    const windows = await createSeries({ providerId: trainer.id });
    const reassignedPath = `/group-windows/${windows[1].id}`;
    await expectSuccess(gym.staff.patch(reassignedPath, { providerId: otherTrainer.id }));
    await cancelFollowing(trainer, windows[0]);
    await expectFields(gym.staff.get(reassignedPath), { cancelled: false });
});
