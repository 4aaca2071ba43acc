import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import { CANCELLATION_SUBJECT, readMailBySubject } from './support/mailMessages.js';
import { editMembership, freezeMembership } from './support/membershipRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const BOOKED_HOUR = { start: '2027-03-03T10:00:00Z', end: '2027-03-03T11:00:00Z' };
const BOOKED_DAY = { start: '2027-03-03T00:00:00Z', end: '2027-03-04T00:00:00Z' };
let trainer;
let member;
let booking;
let eveningWindow;
let unassignedWindow;

const postTimeOff = fields => gym.staff.post('/time-off', { providerId: trainer.id, ...fields });
const patchUser = (user, fields) => gym.staff.patch(`/users/${user.id}`, fields);
const patchWindow = (groupWindow, fields) =>
    gym.staff.patch(`/group-windows/${groupWindow.id}`, fields);
const patchMembership = fields => editMembership(gym.staff, member.membership, fields);
const postFreeze = fields => freezeMembership(gym.staff, member.membership, fields);
const setWednesdayHours = ({ startTime, endTime, affected }) =>
    gym.staff.put(`/providers/${trainer.id}/availability`, {
        rules: [{ weekday: 3, startTime, endTime, slotMinutes: 60 }],
        affected,
    });

const getBooking = () => gym.staff.get(`/bookings/${booking.id}`);
const countCancellationMail = async () =>
    (await readMailBySubject(gym, member, CANCELLATION_SUBJECT)).length;
const readAffectedIds = async responsePromise =>
    (await expectError(responsePromise, 409, 'AFFECTS_BOOKINGS')).bookings.map(({ id }) => id);

const KEEPABLE_CHANGES = {
    'time off': affected => postTimeOff({ ...BOOKED_HOUR, affected }),
    'a gym closure': affected => postTimeOff({ ...BOOKED_HOUR, providerId: null, affected }),
    'shortening the hours': affected =>
        setWednesdayHours({ startTime: '09:00', endTime: '10:30', affected }),
    'deactivating the provider': affected => patchUser(trainer, { active: false, affected }),
    'changing the provider to Staff': affected => patchUser(trainer, { role: 'staff', affected }),
    'deactivating the member': affected => patchUser(member, { active: false, affected }),
    'an open-ended freeze': affected => postFreeze({ affected }),
    'a dated freeze': affected =>
        postFreeze({
            startDate: '2027-03-03',
            endDate: '2027-03-03',
            extendCredits: true,
            affected,
        }),
    'cancelling the membership': affected => patchMembership({ status: 'cancelled', affected }),
    'an earlier membership end': affected => patchMembership({ endDate: '2027-03-02', affected }),
    'a later membership start': affected => patchMembership({ startDate: '2027-03-04', affected }),
};

// Keeping the booking would give the provider two sessions at once.
const CANCEL_ONLY_CHANGES = {
    'a new window': affected =>
        gym.staff.post('/group-windows', {
            ...BOOKED_HOUR,
            title: 'Yoga',
            capacity: 5,
            providerId: trainer.id,
            affected,
        }),
    'moving a window': affected => patchWindow(eveningWindow, { ...BOOKED_HOUR, affected }),
    'assigning a window': affected =>
        patchWindow(unassignedWindow, { providerId: trainer.id, affected }),
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
    booking = await gym.bookSlot(member, trainer, BOOKED_HOUR.start);
    eveningWindow = await gym.createWindow({ providerId: trainer.id });
    unassignedWindow = await gym.createWindow(BOOKED_HOUR);
});

for (const [name, sendChange] of Object.entries({ ...KEEPABLE_CHANGES, ...CANCEL_ONLY_CHANGES })) {
    test(`${name} first lists the affected booking and stores nothing`, async () => {
        await gym.waitForJobs();
        const dump = await dumpTables(gym.db);
        assert.deepEqual(await readAffectedIds(sendChange()), [booking.id]);
        assert.deepEqual(await dumpTables(gym.db), dump);
    });

    test(`${name} with "cancel" cancels the booking with a refund and an e-mail`, async () => {
        await expectSuccess(sendChange('cancel'));
        await expectFields(getBooking(), { status: 'cancelled', cancelledBy: gym.staff.id });
        assert.deepEqual(await gym.getRemainingCredits(member), [10]);
        assert.equal(await countCancellationMail(), 1);
    });
}

for (const [name, sendChange] of Object.entries(KEEPABLE_CHANGES)) {
    test(`${name} with "keep" leaves the booking unchanged`, async () => {
        await expectSuccess(sendChange('keep'));
        await expectFields(getBooking(), { status: 'tentative' });
        assert.deepEqual(await gym.getRemainingCredits(member), [9]);
        assert.equal(await countCancellationMail(), 0);
    });
}

for (const [name, sendChange] of Object.entries(CANCEL_ONLY_CHANGES)) {
    test(`${name} with "keep" is refused`, async () => {
        const { canKeep } = await expectError(sendChange('keep'), 409, 'AFFECTS_BOOKINGS');
        assert.equal(canKeep, false);
    });
}

for (const [name, sendChange] of Object.entries({
    'time off that starts when the booking ends': () =>
        postTimeOff({ start: BOOKED_HOUR.end, end: BOOKED_DAY.end }),
    'shortening the hours to exactly the booked hour': () =>
        setWednesdayHours({ startTime: '10:00', endTime: '11:00' }),
    'a freeze that ends on the previous day': () =>
        postFreeze({ startDate: '2027-03-01', endDate: '2027-03-02' }),
    'ending the membership on the session date': () => patchMembership({ endDate: '2027-03-03' }),
    'changing the trainer to a physio': () => patchUser(trainer, { role: 'physio' }),
})) {
    test(`${name} affects no booking`, async () => {
        await expectSuccess(sendChange());
    });
}

test('changing the member to an employee lists their booking', async () => {
    assert.deepEqual(await readAffectedIds(patchUser(member, { role: 'staff' })), [booking.id]);
});

test('a deactivation does not cancel a booking that has ended', async () => {
    gym.clock.setTime(BOOKED_HOUR.end);
    await expectSuccess(patchUser(trainer, { active: false, affected: 'cancel' }));
    await expectFields(getBooking(), { status: 'tentative' });
});

test("time off lists the provider's one-to-one and group bookings and no others", async () => {
    const groupBooking = await gym.bookWindow(member, eveningWindow);
    await gym.bookSlot(await gym.createMember(), await gym.createProvider());
    await gym.bookWindow(await gym.createMember(), unassignedWindow);
    assert.deepEqual(await readAffectedIds(postTimeOff(BOOKED_DAY)), [booking.id, groupBooking.id]);
});

test('a closure also lists the bookings of a window without a provider', async () => {
    const groupBooking = await gym.bookWindow(member, await gym.createWindow());
    const response = postTimeOff({ ...BOOKED_DAY, providerId: null });
    assert.deepEqual(await readAffectedIds(response), [booking.id, groupBooking.id]);
});

test('a weekly series lists the bookings of every week at once', async () => {
    const laterBooking = await gym.bookSlot(member, trainer, '2027-03-10T10:00:00Z');
    const response = gym.staff.post('/group-windows', {
        ...BOOKED_HOUR,
        title: 'Yoga',
        capacity: 5,
        providerId: trainer.id,
        repeatUntil: '2027-03-17',
    });
    assert.deepEqual(await readAffectedIds(response), [booking.id, laterBooking.id]);
});

test('time off over three bookings inside the lead time refunds all and frees no slot', async () => {
    await gym.bookSlot(member, trainer, '2027-03-03T11:00:00Z');
    await gym.bookSlot(member, trainer, '2027-03-03T15:00:00Z');
    gym.clock.setTime('2027-03-03T07:00:00Z');

    await expectSuccess(
        trainer.post('/time-off', { ...BOOKED_DAY, providerId: trainer.id, affected: 'cancel' }),
    );

    assert.deepEqual(await gym.getRemainingCredits(member), [10]);
    const slotsResponse = member.get('/slots', { providerId: trainer.id, date: '2027-03-03' });
    assert.deepEqual(await readItemValues(slotsResponse, 'start'), []);
});

for (const name of [
    'time off',
    'a gym closure',
    'deactivating the provider',
    'changing the provider to Staff',
]) {
    test(`a booking that is kept after ${name} is suspended`, async () => {
        await expectSuccess(KEEPABLE_CHANGES[name]('keep'));

        await expectFields(getBooking(), { suspended: true });
    });
}

test('a booking is no longer suspended once the time off is removed', async () => {
    const timeOff = await expectSuccess(postTimeOff({ ...BOOKED_HOUR, affected: 'keep' }));

    await expectSuccess(gym.staff.delete(`/time-off/${timeOff.id}`));

    await expectFields(getBooking(), { suspended: false });
});

test('a booking that time off cancelled is not suspended', async () => {
    await expectSuccess(postTimeOff({ ...BOOKED_HOUR, affected: 'cancel' }));

    await expectFields(getBooking(), { suspended: false });
});

test('the error gives the phone number of each affected member who has no e-mail', async () => {
    const walkIn = await expectSuccess(
        gym.staff.post('/users', { role: 'member', name: 'Walk In', phone: '07700 900555' }),
    );
    await gym.createMembership(walkIn);
    await gym.createBatch(walkIn);
    await expectSuccess(
        gym.staff.post('/bookings', {
            memberId: walkIn.id,
            providerId: trainer.id,
            start: '2027-03-03T14:00:00Z',
        }),
    );

    const error = await expectError(postTimeOff(BOOKED_DAY), 409, 'AFFECTS_BOOKINGS');

    assert.deepEqual(error.membersWithoutEmail, [
        { id: walkIn.id, name: 'Walk In', phone: '+447700900555' },
    ]);
});
