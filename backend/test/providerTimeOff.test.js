import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { requestSlot, requestWindow } from './support/bookingRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;

/** From 09:00 to 20:00 on `date`. A null `provider` closes the gym. */
const createTimeOff = (provider, { date = '2027-03-03', affected } = {}) =>
    expectSuccess(
        gym.staff.post('/time-off', {
            providerId: provider?.id,
            start: `${date}T09:00:00Z`,
            end: `${date}T20:00:00Z`,
            affected,
        }),
    );
const listValues = (caller, key) => readItemValues(caller.get('/time-off'), key);
const removeTimeOff = (caller, timeOff) => caller.delete(`/time-off/${timeOff.id}`);

beforeEach(async () => {
    trainer = await gym.createProvider({ name: 'Tom Hale' });
});

test("Staff list closures and every provider's time off in start order", async () => {
    await createTimeOff(trainer, { date: '2027-03-05' });
    await createTimeOff(null, { date: '2027-03-04' });
    await createTimeOff(await gym.createProvider({ name: 'Ida Berg' }));
    assert.deepEqual(await listValues(gym.staff, 'providerName'), ['Ida Berg', null, 'Tom Hale']);
});

test('a provider lists only closures and their own time off', async () => {
    const ownTimeOff = await createTimeOff(trainer);
    const closure = await createTimeOff(null, { date: '2027-03-04' });
    await createTimeOff(await gym.createProvider());
    assert.deepEqual(await listValues(trainer, 'id'), [ownTimeOff.id, closure.id]);
});

test('time off is listed until it ends', async () => {
    const timeOff = await createTimeOff(trainer);
    gym.clock.setTime('2027-03-03T19:59:59Z');
    assert.deepEqual(await listValues(gym.staff, 'id'), [timeOff.id]);
    gym.clock.setTime('2027-03-03T20:00:00Z');
    assert.deepEqual(await listValues(gym.staff, 'id'), []);
});

test('a provider removes their own time off', async () => {
    await expectSuccess(removeTimeOff(trainer, await createTimeOff(trainer)));
    assert.deepEqual(await listValues(trainer, 'id'), []);
});

test("a provider cannot remove another provider's time off", async () => {
    const timeOff = await createTimeOff(await gym.createProvider());
    await expectError(removeTimeOff(trainer, timeOff), 403, 'FORBIDDEN');
});

test('a provider cannot remove a closure', async () => {
    await expectError(removeTimeOff(trainer, await createTimeOff(null)), 403, 'FORBIDDEN');
});

test('a second removal is NOT_FOUND', async () => {
    const timeOff = await createTimeOff(trainer);
    await expectSuccess(removeTimeOff(gym.staff, timeOff));
    await expectError(removeTimeOff(gym.staff, timeOff), 404, 'NOT_FOUND');
});

test('removing time off makes its slots bookable', async () => {
    await expectSuccess(removeTimeOff(gym.staff, await createTimeOff(trainer)));
    await expectSuccess(requestSlot(await gym.createMember(), trainer));
});

test('removing a closure makes its windows bookable', async () => {
    const groupWindow = await gym.createWindow();
    await expectSuccess(removeTimeOff(gym.staff, await createTimeOff(null)));
    await expectSuccess(requestWindow(await gym.createMember(), groupWindow));
});

test('removing time off does not restore the bookings that it cancelled', async () => {
    const booking = await gym.bookSlot(await gym.createMember(), trainer);
    const timeOff = await createTimeOff(trainer, { affected: 'cancel' });
    await expectSuccess(removeTimeOff(gym.staff, timeOff));
    await expectFields(gym.staff.get(`/bookings/${booking.id}`), { status: 'cancelled' });
});

test('time off for the whole day leaves a session that has already ended', async () => {
    const provider = await gym.createProvider();
    await gym.bookSlot(await gym.createMember(), provider, '2027-03-01T09:00:00Z');
    gym.clock.setTime('2027-03-01T14:00:00Z');

    const { status } = await provider.post('/time-off', {
        providerId: provider.id,
        start: '2027-03-01T00:00:00Z',
        end: '2027-03-02T00:00:00Z',
    });

    assert.equal(status, 201);
});

test('general Staff are notified of time off that a provider enters', async () => {
    const interval = { start: '2027-03-03T09:00:00.000Z', end: '2027-03-03T20:00:00.000Z' };

    await expectSuccess(trainer.post('/time-off', { providerId: trainer.id, ...interval }));

    assert.deepEqual(await readItemValues(gym.staff.get('/notifications'), 'details'), [
        { providerName: 'Tom Hale', ...interval },
    ]);
});

test('general Staff are not notified of time off that they enter', async () => {
    await createTimeOff(trainer);

    assert.deepEqual(await readItemValues(gym.staff.get('/notifications'), 'kind'), []);
});
