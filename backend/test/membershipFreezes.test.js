import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { requestSlot } from './support/bookingRequests.js';
import {
    editMembership,
    freezeMembership,
    unfreezeMembership,
} from './support/membershipRequests.js';
import { expectFields, expectInvalidField, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const TEN_DAYS = { startDate: '2027-03-03', endDate: '2027-03-12' };
const TEN_DAYS_EXTENDED = { ...TEN_DAYS, extendMembership: true, extendCredits: true };
const RENEWAL_DATES = { startDate: '2028-01-01', endDate: '2028-01-31' };
let member;

const postFreeze = fields => freezeMembership(gym.staff, member.membership, fields);
const createFreeze = fields => expectSuccess(postFreeze(fields));
const readStatus = async () => (await expectSuccess(member.get('/membership'))).membership.status;
const listBatchExpiries = () => readItemValues(member.get('/credits'), 'validUntil');

const listMembershipDates = async () => {
    const { memberships } = await expectSuccess(gym.staff.get(`/clients/${member.id}`));
    return memberships.map(({ startDate, endDate }) => [startDate, endDate]);
};

beforeEach(async () => {
    member = await gym.createMember();
});

test('a freeze without dates starts now and does not end by itself', async () => {
    await expectFields(postFreeze(), { status: 'frozen' });
    gym.clock.setTime('2027-12-31T08:00:00Z');
    assert.equal(await readStatus(), 'frozen');
});

for (const [now, expectedStatus] of Object.entries({
    '2027-03-02T23:59:59Z': 'active',
    '2027-03-03T00:00:00Z': 'frozen',
    '2027-03-12T23:59:59Z': 'frozen',
    '2027-03-13T00:00:00Z': 'active',
})) {
    test(`a membership frozen from March 3 to 12 is ${expectedStatus} at ${now}`, async () => {
        await createFreeze(TEN_DAYS);
        gym.clock.setTime(now);
        assert.equal(await readStatus(), expectedStatus);
    });
}

test('a future freeze blocks booking on its own dates only', async () => {
    const trainer = await gym.createProvider();
    await createFreeze(TEN_DAYS);
    await expectError(
        requestSlot(member, trainer, { start: '2027-03-12T10:00:00Z' }),
        422,
        'NO_ACTIVE_MEMBERSHIP',
    );
    await expectSuccess(requestSlot(member, trainer, { start: '2027-03-13T10:00:00Z' }));
});

for (const [description, options, expectedEndDate, expectedExpiry] of [
    ['nothing by default', {}, '2027-12-31', '2027-12-31'],
    ['only the membership', { extendMembership: true }, '2028-01-10', '2027-12-31'],
    ['only the credits', { extendCredits: true }, '2027-12-31', '2028-01-10'],
]) {
    test(`a 10-day freeze extends ${description}`, async () => {
        await expectFields(postFreeze({ ...TEN_DAYS, ...options }), { endDate: expectedEndDate });
        assert.deepEqual(await listBatchExpiries(), [expectedExpiry]);
    });
}

test('a batch that is not valid during the freeze is not extended', async () => {
    await gym.createBatch(member, { validUntil: '2027-03-02' });
    await gym.createBatch(member, { validFrom: '2027-03-13', validUntil: '2027-04-30' });
    await createFreeze(TEN_DAYS_EXTENDED);
    assert.deepEqual(await listBatchExpiries(), ['2027-03-02', '2027-04-30', '2028-01-10']);
});

test('extending the credits writes a ledger entry', async () => {
    await createFreeze(TEN_DAYS_EXTENDED);
    const response = member.get(`/credits/${member.batch.id}/ledger`);
    assert.deepEqual(await readItemValues(response, 'kind'), ['extension', 'grant']);
});

test('extending the membership postpones each consecutive renewal', async () => {
    await gym.createMembership(member, RENEWAL_DATES);
    await gym.createMembership(member, { startDate: '2028-02-01', endDate: '2028-02-29' });
    await createFreeze(TEN_DAYS_EXTENDED);
    assert.deepEqual(await listMembershipDates(), [
        ['2027-01-01', '2028-01-10'],
        ['2028-01-11', '2028-02-10'],
        ['2028-02-11', '2028-03-10'],
    ]);
});

test('a renewal that starts after the extended endDate keeps its dates', async () => {
    await gym.createMembership(member, { startDate: '2028-01-11', endDate: '2028-01-31' });
    await createFreeze(TEN_DAYS_EXTENDED);
    assert.deepEqual((await listMembershipDates())[1], ['2028-01-11', '2028-01-31']);
});

for (const [description, dates, expectedField] of [
    ['has no endDate', { startDate: '2027-03-03' }, 'endDate'],
    ['ends before it starts', { startDate: '2027-03-03', endDate: '2027-03-02' }, 'endDate'],
    [
        'starts after the membership',
        { startDate: '2028-01-01', endDate: '2028-01-05' },
        'startDate',
    ],
]) {
    test(`a dated freeze that ${description} is refused`, async () => {
        await expectInvalidField(postFreeze(dates), expectedField);
    });
}

test('a membership with an unfinished freeze cannot be frozen again', async () => {
    const frozen = await createFreeze(TEN_DAYS);
    await expectError(freezeMembership(gym.staff, frozen, TEN_DAYS), 422, 'INVALID_TRANSITION');
});

test('a freeze after a finished one adds its own extension', async () => {
    const frozen = await createFreeze(TEN_DAYS_EXTENDED);
    gym.clock.setTime('2027-04-01T08:00:00Z');
    const fiveDays = { startDate: '2027-04-01', endDate: '2027-04-05', extendMembership: true };
    await expectFields(freezeMembership(gym.staff, frozen, fiveDays), { endDate: '2028-01-15' });
});

test('a cancelled membership cannot be frozen', async () => {
    const cancelled = await expectSuccess(
        editMembership(gym.staff, member.membership, { status: 'cancelled' }),
    );
    await expectError(freezeMembership(gym.staff, cancelled), 422, 'INVALID_TRANSITION');
});

test('ending a freeze without dates makes the membership active', async () => {
    await expectFields(unfreezeMembership(gym.staff, await createFreeze()), {
        status: 'active',
        endDate: '2027-12-31',
    });
});

for (const [today, frozenDayCount, expectedDate] of [
    ['2027-03-01', 0, '2027-12-31'],
    ['2027-03-07', 4, '2028-01-04'],
    ['2027-03-12', 9, '2028-01-09'],
]) {
    test(`ending a freeze on ${today} keeps ${frozenDayCount} days of extension`, async () => {
        const frozen = await createFreeze(TEN_DAYS_EXTENDED);
        gym.clock.setTime(`${today}T08:00:00Z`);
        await expectFields(unfreezeMembership(gym.staff, frozen), {
            status: 'active',
            endDate: expectedDate,
        });
        assert.deepEqual(await listBatchExpiries(), [expectedDate]);
    });
}

test('ending a freeze that extended nothing shortens nothing', async () => {
    const frozen = await createFreeze(TEN_DAYS);
    await expectFields(unfreezeMembership(gym.staff, frozen), { endDate: '2027-12-31' });
    assert.deepEqual(await listBatchExpiries(), ['2027-12-31']);
});

test('ending a freeze does not shorten a batch that was added later', async () => {
    const frozen = await createFreeze(TEN_DAYS_EXTENDED);
    await gym.createBatch(member, { validUntil: '2027-06-30' });
    await expectSuccess(unfreezeMembership(gym.staff, frozen));
    assert.deepEqual(await listBatchExpiries(), ['2027-06-30', '2027-12-31']);
});

test('ending a freeze before it starts restores the dates of a consecutive renewal', async () => {
    await gym.createMembership(member, RENEWAL_DATES);
    await expectSuccess(unfreezeMembership(gym.staff, await createFreeze(TEN_DAYS_EXTENDED)));
    assert.deepEqual((await listMembershipDates())[1], ['2028-01-01', '2028-01-31']);
});

test('ending a freeze lists a booking that only the extension covered', async () => {
    const frozen = await createFreeze(TEN_DAYS_EXTENDED);
    const booking = await expectSuccess(
        requestSlot(gym.staff, await gym.createProvider(), {
            memberId: member.id,
            start: '2028-01-05T10:00:00Z',
        }),
    );
    const { bookings } = await expectError(
        unfreezeMembership(gym.staff, frozen),
        409,
        'AFFECTS_BOOKINGS',
    );
    assert.deepEqual(
        bookings.map(({ id }) => id),
        [booking.id],
    );
});

test('a freeze that has finished cannot be ended', async () => {
    const frozen = await createFreeze(TEN_DAYS_EXTENDED);
    gym.clock.setTime('2027-03-13T08:00:00Z');
    await expectError(unfreezeMembership(gym.staff, frozen), 422, 'INVALID_TRANSITION');
});
