import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let client;
let otherMember;

const listNames = (caller, query) => readItemValues(caller.get('/clients', query), 'name');

const createBookedProvider = async role => {
    const provider = await gym.createProvider({ role });
    await gym.bookSlot(client, provider);
    return provider;
};

beforeEach(async () => {
    client = await gym.createMember({ name: 'Ana Reed' });
    otherMember = await gym.createMember({ name: 'Ben Reed' });
    await gym.bookSlot(otherMember, await gym.createProvider());
});

test('Staff list every member and no employee', async () => {
    assert.deepEqual(await listNames(gym.staff), ['Ana Reed', 'Ben Reed']);
});

for (const role of ['trainer', 'doctor', 'physio']) {
    test(`a ${role} lists only their own clients`, async () => {
        assert.deepEqual(await listNames(await createBookedProvider(role)), ['Ana Reed']);
    });
}

test("a trainer's search finds only their own clients", async () => {
    const trainer = await createBookedProvider('trainer');
    assert.deepEqual(await listNames(trainer, { q: 'reed' }), ['Ana Reed']);
});

test('a trainer reads the detail of their own clients only', async () => {
    const trainer = await createBookedProvider('trainer');
    await expectFields(trainer.get(`/clients/${client.id}`), { name: 'Ana Reed' });
    await expectError(trainer.get(`/clients/${otherMember.id}`), 403, 'FORBIDDEN');
});

for (const role of ['doctor', 'physio']) {
    test(`a ${role}'s search finds any member`, async () => {
        const clinician = await gym.createUser(role);
        assert.deepEqual(await listNames(clinician, { q: 'reed' }), ['Ana Reed', 'Ben Reed']);
    });

    test(`a ${role} reads the detail of any member`, async () => {
        const clinician = await gym.createUser(role);
        await expectFields(clinician.get(`/clients/${otherMember.id}`), { name: 'Ben Reed' });
    });
}

test("a physio's search without a letter or digit lists only their own clients", async () => {
    const physio = await createBookedProvider('physio');
    assert.deepEqual(await listNames(physio, { q: ' % ' }), ['Ana Reed']);
});

test("a booking in a trainer's window makes the member a client", async () => {
    const trainer = await gym.createProvider();
    await gym.bookWindow(client, await gym.createWindow({ providerId: trainer.id }));
    assert.deepEqual(await listNames(trainer), ['Ana Reed']);
});

test('a client with two bookings is listed once', async () => {
    const trainer = await createBookedProvider('trainer');
    await gym.bookSlot(client, trainer, '2027-03-04T10:00:00Z');
    assert.deepEqual(await listNames(trainer), ['Ana Reed']);
});

test('a member whose only booking is cancelled is not a client', async () => {
    const trainer = await gym.createProvider();
    await expectSuccess(cancelBooking(client, await gym.bookSlot(client, trainer)));
    assert.deepEqual(await listNames(trainer), []);
});

test("an employee's id is NOT_FOUND as a client", async () => {
    const physio = await gym.createUser('physio');
    await expectError(physio.get(`/clients/${gym.staff.id}`), 404, 'NOT_FOUND');
});

test('a trainer without bookings lists nobody', async () => {
    assert.deepEqual(await listNames(await gym.createProvider()), []);
});

test('a trainer with over 500 clients lists only their own', async () => {
    const trainer = await createBookedProvider('trainer');
    await gym.db.execute(sql`
        WITH members AS (
            INSERT INTO users (role, name, member_no, created_at)
            SELECT 'member', 'Cy Reed', number, timestamptz '2026-01-01' + number * interval '1 hour'
            FROM generate_series(1, 500) AS number
            RETURNING id, created_at
        )
        INSERT INTO bookings
            (member_id, provider_id, starts_at, ends_at, status, credit_batch_id, updated_at)
        SELECT id, ${trainer.id}, created_at, created_at + interval '1 hour', 'attended',
            ${client.batch.id}, created_at
        FROM members`);

    assert.deepEqual((await listNames(trainer)).slice(0, 2), ['Ana Reed', 'Cy Reed']);
});
