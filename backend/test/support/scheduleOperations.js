import { HOUR_MS, addMilliseconds } from '@kettlebook/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {
    cancelBooking,
    cancelWindow,
    changeStatus,
    requestSlot,
    requestWindow,
} from './bookingRequests.js';
import { freezeMembership, unfreezeMembership } from './membershipRequests.js';

// Few start times, so that concurrent operations compete for them.
const START_TIMES = [
    '2027-03-03T09:00:00Z',
    '2027-03-03T10:00:00Z',
    '2027-03-03T11:00:00Z',
    '2027-03-10T09:00:00Z',
    '2027-03-10T10:00:00Z',
    '2027-03-10T11:00:00Z',
];
const DATED_FREEZE = {
    startDate: '2027-03-09',
    endDate: '2027-03-11',
    extendMembership: true,
    extendCredits: true,
};
const affected = 'cancel';

export const toHourInterval = start => ({ start, end: addMilliseconds(new Date(start), HOUR_MS) });

/** Each resolves to an ApiResponse, or to several if it sends concurrent requests. */
const OPERATIONS = {
    bookSlot: ({ member, provider, start }) => requestSlot(member, provider, { start }),
    bookWindow: ({ member, groupWindow }) => requestWindow(member, groupWindow),
    bookWindowAsEveryMember: ({ members, groupWindow }) =>
        Promise.all(members.map(member => requestWindow(member, groupWindow))),
    bookSeries: ({ staff, member, provider, start }) =>
        staff.post('/booking-series', {
            memberId: member.id,
            providerId: provider.id,
            start,
            weekCount: 2,
        }),
    cancelAsMember: ({ booking }) => cancelBooking(booking.member, booking),
    cancelAsStaff: ({ staff, booking }) => cancelBooking(staff, booking, { reason: 'Unwell' }),
    cancelWithoutRefund: ({ staff, booking }) =>
        cancelBooking(staff, booking, { reason: 'Too late', restoreCredit: false }),
    rescheduleAsMember: ({ booking, start }) =>
        booking.member.post(`/bookings/${booking.id}/reschedule`, { start }),
    rescheduleAsStaff: ({ staff, booking, start }) =>
        staff.post(`/bookings/${booking.id}/reschedule`, { start }),
    joinWaitlist: ({ member, groupWindow }) =>
        member.post(`/group-windows/${groupWindow.id}/waitlist`),
    leaveWaitlist: ({ member, groupWindow }) =>
        member.delete(`/group-windows/${groupWindow.id}/waitlist`),
    markBooking: ({ staff, booking, status }) => changeStatus(staff, booking, status),
    markRoster: ({ staff, groupWindow }) =>
        staff.post(`/group-windows/${groupWindow.id}/roster-status`, { status: 'attended' }),
    adjustCredits: ({ staff, member, delta }) =>
        staff.post(`/credits/${member.batch.id}/adjustments`, { delta, reason: 'Correction' }),
    addTimeOff: ({ staff, provider, start }) =>
        staff.post('/time-off', { ...toHourInterval(start), providerId: provider.id, affected }),
    closeGym: ({ staff, start }) => staff.post('/time-off', { ...toHourInterval(start), affected }),
    removeTimeOff: ({ staff, timeOff }) => staff.delete(`/time-off/${timeOff.id}`),
    createWindow: ({ staff, provider, start, capacity }) =>
        staff.post('/group-windows', {
            ...toHourInterval(start),
            title: 'Yoga',
            providerId: provider.id,
            capacity,
            affected,
        }),
    moveWindow: ({ staff, groupWindow, start }) =>
        staff.patch(`/group-windows/${groupWindow.id}`, { ...toHourInterval(start), affected }),
    resizeWindow: ({ staff, groupWindow, capacity }) =>
        staff.patch(`/group-windows/${groupWindow.id}`, { capacity }),
    reassignWindow: ({ staff, groupWindow, provider }) =>
        staff.patch(`/group-windows/${groupWindow.id}`, { providerId: provider.id, affected }),
    cancelWindow: ({ staff, groupWindow }) => cancelWindow(staff, groupWindow),
    freezeIndefinitely: ({ staff, membership }) =>
        freezeMembership(staff, membership, { affected }),
    freezeDates: ({ staff, membership }) =>
        freezeMembership(staff, membership, { ...DATED_FREEZE, affected }),
    endFreeze: ({ staff, membership }) => unfreezeMembership(staff, membership, { affected }),
    deactivateUser: ({ staff, user }) =>
        staff.patch(`/users/${user.id}`, { active: false, affected }),
    reactivateUser: ({ staff, user }) => staff.patch(`/users/${user.id}`, { active: true }),
};

// The default is 1. With equal weights, closures and freezes would soon leave nothing to book.
const WEIGHTS = {
    bookSlot: 10,
    bookWindow: 4,
    bookWindowAsEveryMember: 4,
    bookSeries: 2,
    cancelAsMember: 4,
    cancelAsStaff: 4,
    rescheduleAsMember: 4,
    rescheduleAsStaff: 4,
    joinWaitlist: 5,
    markBooking: 5,
    adjustCredits: 3,
    removeTimeOff: 2,
    createWindow: 2,
    moveWindow: 3,
    resizeWindow: 2,
    endFreeze: 4,
    reactivateUser: 3,
};

/** Names its records by index, because their ids do not exist yet when it is generated. */
export const operationArbitrary = fc.record({
    name: fc.oneof(
        ...Object.keys(OPERATIONS).map(name => ({
            arbitrary: fc.constant(name),
            weight: WEIGHTS[name] ?? 1,
        })),
    ),
    memberIndex: fc.nat(99),
    providerIndex: fc.nat(99),
    recordIndex: fc.nat(99),
    start: fc.constantFrom(...START_TIMES),
    status: fc.constantFrom('confirmed', 'attended', 'no_show'),
    delta: fc.constantFrom(-2, -1, 1, 2),
    capacity: fc.integer({ min: 1, max: 3 }),
});

const MISSING_RECORD = { id: '00000000-0000-4000-8000-000000000000' };

const selectByIndex = (records, index) => records[index % records.length] ?? MISSING_RECORD;

const loadRecords = async db => ({
    bookings: await db.queryRows(sql`
        SELECT id, member_id AS "memberId" FROM bookings
        ORDER BY status = 'cancelled', starts_at LIMIT 6`),
    groupWindows: await db.queryRows(
        sql`SELECT id FROM group_windows ORDER BY cancelled, starts_at LIMIT 3`,
    ),
    timeOff: await db.queryRows(sql`SELECT id FROM time_off ORDER BY starts_at`),
    memberships: await db.queryRows(sql`SELECT id, version FROM memberships`),
});

/** Sends all `operations` concurrently. Resolves to their ApiResponses, each with its `name`. */
export const runOperations = async (operations, { gym, members, providers }) => {
    const { bookings, groupWindows, timeOff, memberships } = await loadRecords(gym.db);

    const runOperation = async ({ name, memberIndex, providerIndex, recordIndex, ...values }) => {
        const member = selectByIndex(members, memberIndex);
        const booking = selectByIndex(bookings, recordIndex);
        const result = await OPERATIONS[name]({
            ...values,
            staff: gym.staff,
            members,
            member,
            membership: memberships.find(({ id }) => id === member.membership.id),
            provider: selectByIndex(providers, providerIndex),
            user: selectByIndex([...members, ...providers], recordIndex),
            booking: { ...booking, member: members.find(({ id }) => id === booking.memberId) },
            groupWindow: selectByIndex(groupWindows, recordIndex),
            timeOff: selectByIndex(timeOff, recordIndex),
        });
        return [result].flat().map(response => ({ ...response, name }));
    };
    return (await Promise.all(operations.map(runOperation))).flat();
};
