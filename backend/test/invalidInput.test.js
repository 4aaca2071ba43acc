import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dumpTables } from './support/databaseDump.js';
import { expectInvalidField } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

// Every test asserts that the database is unchanged, so the tests share one set of records.
const gym = await startTestGym();
await gym.reset();
const { anonymous, staff } = gym;
const trainer = await gym.createProvider();
const member = await gym.createMember();
const groupWindow = await gym.createWindow();
const booking = await gym.bookSlot(member, trainer);
const initialDump = await dumpTables(gym.db);
after(() => gym.stop());

const PROFILE = { name: 'Ana', phone: '07700 900123', dob: '1990-01-01' };
const INTERVAL = { start: '2027-03-04T10:00:00Z', end: '2027-03-04T11:00:00Z' };
const RULE = { weekday: 1, startTime: '09:00', endTime: '12:00', slotMinutes: 60 };

/** Each value in `invalid` replaces one field of `valid`; undefined omits the field. */
const CASES = [
    {
        route: 'POST /auth/sign-in',
        caller: anonymous,
        valid: { email: member.email, password: member.password },
        invalid: { email: [undefined, 'ana', {}], password: [undefined, 12345678] },
    },
    { route: 'POST /auth/refresh', caller: anonymous, invalid: { refreshToken: [undefined, 1] } },
    {
        route: 'POST /auth/forgot',
        caller: anonymous,
        invalid: { email: ['a@example.com, b@example.com'] },
    },
    {
        route: 'POST /auth/reset',
        caller: anonymous,
        valid: { email: member.email, password: member.password },
        invalid: { code: [undefined, '1234'] },
    },
    {
        route: 'PUT /users/me',
        caller: member,
        valid: PROFILE,
        invalid: {
            name: [' ', null, 'A\0'],
            phone: ['123'],
            dob: ['2027-03-02', '1990-02-30'],
            role: ['staff'],
            onboarded: [true],
        },
    },
    {
        route: 'POST /users/me/onboarding',
        caller: member,
        valid: { ...PROFILE, declarationAccepted: true },
        invalid: {
            name: [undefined],
            phone: [undefined],
            dob: [undefined],
            declarationAccepted: [undefined, false],
        },
    },
    {
        route: 'POST /users',
        valid: { ...PROFILE, role: 'member' },
        invalid: {
            role: [undefined, 'owner'],
            phone: [undefined],
            email: ['ana'],
            password: ['k3#vQz9w'],
        },
    },
    {
        route: 'PATCH /users/:id',
        id: member.id,
        valid: PROFILE,
        invalid: { role: [null], active: ['no'] },
    },
    {
        route: 'PATCH /settings',
        valid: { cancelLeadHours: 24 },
        invalid: {
            cancelLeadHours: [-1, 1.5, 1e10],
            autoConfirm: [null],
            timezone: ['Europe/Atlantis'],
        },
    },
    {
        route: 'PUT /providers/:id/availability',
        id: trainer.id,
        invalid: { rules: [undefined, {}] },
    },
    {
        route: 'POST /time-off',
        valid: INTERVAL,
        invalid: { start: [undefined], end: [INTERVAL.start], providerId: ['42'] },
    },
    {
        route: 'GET /slots',
        valid: { providerId: trainer.id, date: '2027-03-03' },
        invalid: { providerId: ['42'], date: ['', '2027-02-30'] },
    },
    { route: 'GET /group-windows', invalid: { date: ['03/03/2027'] } },
    {
        route: 'POST /group-windows',
        valid: { ...INTERVAL, title: 'Yoga', capacity: 5 },
        invalid: {
            title: [''],
            capacity: [0, 2.5, 1e10],
            start: ['2027-03-01T08:00:00Z'],
            end: [INTERVAL.start],
        },
    },
    {
        route: 'POST /group-windows/:id/cancel',
        id: groupWindow.id,
        invalid: { reason: [undefined] },
    },
    {
        route: 'POST /bookings',
        valid: { memberId: member.id, providerId: trainer.id, start: INTERVAL.start },
        invalid: {
            memberId: [undefined],
            providerId: [undefined, '42'],
            start: [undefined, '2027-03-04T10:00:00'],
        },
    },
    {
        route: 'POST /bookings',
        caller: member,
        valid: { groupWindowId: groupWindow.id },
        invalid: { groupWindowId: ['42'], start: [INTERVAL.start] },
    },
    {
        route: 'GET /bookings',
        invalid: { scope: ['future'], status: ['done'], date: ['today'], page: [0, 1.5, 1e20] },
    },
    {
        route: 'POST /bookings/:id/cancel',
        id: booking.id,
        valid: { reason: 'Unwell' },
        invalid: { reason: [undefined, ' '], restoreCredit: ['no'] },
    },
    {
        route: 'POST /bookings/:id/status',
        id: booking.id,
        invalid: { status: [undefined, 'cancelled', 'done'] },
    },
    {
        route: 'POST /credits',
        valid: { memberId: member.id, total: 5, validFrom: '2027-03-01', validUntil: '2027-03-31' },
        invalid: { memberId: [undefined], total: [0, 1.5, 1e10], validUntil: ['2027-02-28'] },
    },
    {
        route: 'POST /memberships',
        valid: {
            memberId: member.id,
            planName: 'Annual',
            startDate: '2028-01-01',
            endDate: '2028-12-31',
        },
        invalid: { planName: [''], startDate: [undefined], endDate: ['2027-12-31'] },
    },
];

const expectRejectedWithoutChange = async (response, fieldPath) => {
    await expectInvalidField(response, fieldPath);
    assert.deepEqual(await dumpTables(gym.db), initialDump);
};

const sendInput = ({ route, id, caller = staff }, input) => {
    const [method, path] = route.replace(':id', id).split(' ');
    return method === 'GET' ? caller.get(path, input) : caller.sendRequest(method, path, input);
};

for (const { valid, invalid, ...request } of CASES) {
    for (const [field, values] of Object.entries(invalid)) {
        for (const value of values) {
            test(`${request.route} rejects ${field}: ${JSON.stringify(value)}`, () =>
                expectRejectedWithoutChange(
                    sendInput(request, { ...valid, [field]: value }),
                    field,
                ));
        }
    }
}

for (const [fieldPath, rule] of Object.entries({
    'rules.0': null,
    'rules.0.weekday': { ...RULE, weekday: 7 },
    'rules.0.startTime': { ...RULE, startTime: '09:60' },
    'rules.0.endTime': { ...RULE, endTime: '09:00' },
    'rules.0.slotMinutes': { ...RULE, slotMinutes: 20 },
})) {
    test(`PUT /providers/:id/availability rejects an invalid ${fieldPath}`, () =>
        expectRejectedWithoutChange(
            staff.put(`/providers/${trainer.id}/availability`, { rules: [rule] }),
            fieldPath,
        ));
}

test('a path parameter that is not a UUID is rejected', () =>
    expectRejectedWithoutChange(member.post('/bookings/42/cancel'), 'id'));
