import {
    getMembershipStatus,
    hasActiveMembership,
    isMember,
    selectCurrentMembership,
    toGymDate,
} from '@kettlebook/domain';
import { ApiError, requireRecord } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import { findMembership, findMemberships } from '../models/memberships.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { resolveAffectedBookings } from './affectedBookings.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

export const serializeMembership = (membership, { caller, today }) => {
    const record = { ...membership, status: getMembershipStatus(membership, today) };
    return isMember(caller) ? { ...record, notes: undefined } : record;
};

export const serializeCurrentMembership = (memberships, context) => {
    const membership = selectCurrentMembership(memberships, context.today);
    return membership && serializeMembership(membership, context);
};

export const requireMembership = async (id, { db }) =>
    requireRecord(await findMembership(db, id), 'Membership', id);

const findUncoveredBookings = async ({ memberId, previousMemberships }, { db, now, settings }) => {
    const memberships = await findMemberships(db, memberId);
    const upcomingBookings = await findOpenBookings(db, {
        memberId,
        overlaps: { start: now, end: null },
    });
    return upcomingBookings.filter(booking => {
        const date = toGymDate(booking.start, settings.timezone);
        return (
            hasActiveMembership(previousMemberships, date) &&
            !hasActiveMembership(memberships, date)
        );
    });
};

/**
 * The steps around every change to a membership: the stale-edit check before `applyChange`, and the
 * handling of bookings that are no longer covered after it.
 * @param {(membership: object) => Promise<unknown>} applyChange
 */
export const changeMembership = async ({ id, version, affected }, applyChange, context) => {
    const { db } = context;
    await lockSchedule(db, { wholeGym: true });
    const membership = await requireMembership(id, context);
    if (membership.version !== version) {
        throw new ApiError(
            'STALE_EDIT',
            `Membership ${id} is at version ${membership.version}, not ${version}`,
            { current: serializeMembership(membership, context) },
        );
    }

    const { memberId } = membership;
    const previousMemberships = await findMemberships(db, memberId);
    await applyChange(membership);
    await resolveAffectedBookings(
        {
            bookings: await findUncoveredBookings({ memberId, previousMemberships }, context),
            affected,
            reason: CANCELLATION_REASONS.membershipInactive,
        },
        context,
    );
    publishMemberChange('membership.changed', memberId, context);
    return serializeMembership(await requireMembership(id, context), context);
};
