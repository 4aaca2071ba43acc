import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { flushEvents, subscribeAs } from './support/liveClient.js';
import { postRecord, postRecordVersion } from './support/medicalRequests.js';
import { SMALL_JPEG } from './support/photoFiles.js';
import { readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let physio;
let member;
let record;

const listReadPaths = () => [
    ...['/medical', '/medical/weights', '/medical/access-log'].map(
        path => `${path}?memberId=${member.id}`,
    ),
    `/medical/${record.id}`,
    `/medical/${record.id}/versions`,
    record.photoUrls[0],
];

const expectEveryReadForbidden = async caller => {
    for (const path of listReadPaths()) {
        await expectError(caller.get(path), 403, 'FORBIDDEN');
    }
};

beforeEach(async () => {
    physio = await gym.createUser('physio');
    member = await gym.createMember();
    record = await expectSuccess(postRecord(physio, member, { weightKg: 80, photos: SMALL_JPEG }));
});

test('general Staff cannot read records or photos', () => expectEveryReadForbidden(gym.staff));

test('another member cannot read records or photos', async () =>
    expectEveryReadForbidden(await gym.createMember()));

test("the member's own trainer cannot read records or photos", async () => {
    const trainer = await gym.createProvider();
    await gym.bookSlot(member, trainer);

    await expectEveryReadForbidden(trainer);
});

test('a demoted physio is refused on the next request', async () => {
    await expectSuccess(gym.staff.patch(`/users/${physio.id}`, { role: 'trainer' }));

    await expectEveryReadForbidden(physio);
});

test('a medical photo is not served by the profile photo route or through another record', async () => {
    const photoId = record.photoUrls[0].split('/').at(-1);
    const otherMember = await gym.createMember();
    const otherRecord = await expectSuccess(postRecord(physio, otherMember));

    await expectError(gym.staff.get(`/photos/${photoId}`), 404, 'NOT_FOUND');
    await expectError(
        otherMember.get(`/medical/${otherRecord.id}/photos/${photoId}`),
        404,
        'NOT_FOUND',
    );
});

test('a photo is served with Cache-Control: no-store', async () => {
    assert.equal((await member.get(record.photoUrls[0])).headers.get('Cache-Control'), 'no-store');
});

test('medical.changed holds no content and reaches only the member and clinicians', async () => {
    const users = [member, physio, gym.staff, await gym.createProvider()];
    const clients = await Promise.all(users.map(user => subscribeAs(user, gym.url)));

    await expectSuccess(postRecord(physio, member));
    await flushEvents(gym, clients);

    const event = { type: 'medical.changed', memberId: member.id };
    assert.deepEqual(
        clients.map(client => client.listEvents('medical.changed')),
        [[event], [event], [], []],
    );
});

test('the access log shows the member who read and changed their data', async () => {
    const doctor = await gym.createUser('doctor');
    await Promise.all(listReadPaths().map(path => expectSuccess(doctor.get(path))));
    await expectSuccess(postRecordVersion(physio, record, { note: 'Improving' }));
    await expectSuccess(member.get('/medical'));

    const { items } = await expectSuccess(member.get('/medical/access-log'));

    assert.deepEqual(
        items.map(({ action, actorName }) => [action, actorName]),
        [
            ['edit', physio.name],
            ['read', doctor.name],
            ['create', physio.name],
        ],
    );
});

test('fetching only a photo is logged as a read', async () => {
    await expectSuccess(physio.get(record.photoUrls[0]));

    assert.deepEqual(await readItemValues(member.get('/medical/access-log'), 'action'), [
        'read',
        'create',
    ]);
});

test('each grant of a clinical role is recorded with who granted it', async () => {
    const secondStaff = await gym.createUser('staff');
    await expectSuccess(secondStaff.patch(`/users/${physio.id}`, { role: 'doctor' }));

    const { items } = await expectSuccess(gym.staff.get(`/users/${physio.id}/role-grants`));

    assert.deepEqual(
        items.map(({ role, grantedByName }) => [role, grantedByName]),
        [
            ['doctor', secondStaff.name],
            ['physio', 'Front Desk'],
        ],
    );
});

test("the access log shows that general Staff set a member's sign-in e-mail", async () => {
    const { id } = await expectSuccess(
        gym.staff.post('/users', { role: 'member', name: 'Tom', phone: '07700 900000' }),
    );

    await expectSuccess(gym.staff.patch(`/users/${id}`, { email: 'tom@example.com' }));

    assert.deepEqual(
        await readItemValues(physio.get('/medical/access-log', { memberId: id }), 'action'),
        ['set_email'],
    );
});

test("a change of a clinician's e-mail is listed with their role grants", async () => {
    const { id } = await expectSuccess(
        gym.staff.post('/users', { role: 'physio', name: 'Pia', phone: '07700 900123' }),
    );
    gym.clock.setTime('2027-03-01T09:00:00Z');
    await expectSuccess(gym.staff.patch(`/users/${id}`, { email: 'pia@example.com' }));

    const { items } = await expectSuccess(gym.staff.get(`/users/${id}/role-grants`));

    assert.deepEqual(
        items.map(({ action, grantedByName }) => [action, grantedByName]),
        [
            ['set_email', 'Front Desk'],
            ['grant', 'Front Desk'],
        ],
    );
});
