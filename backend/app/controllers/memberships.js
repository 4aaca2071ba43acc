import { getMembershipStatus, isMember, selectCurrentMembership } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { findMembership, findMemberships, insertMembership } from '../models/memberships.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { authorizeMemberAccess } from '../services/permissions.js';

const serializeMembership = (membership, { caller, today }) => ({
    ...membership,
    status: getMembershipStatus(membership, today),
    notes: isMember(caller) ? undefined : membership.notes,
});

export const getCurrentMembership = async (input, context) => {
    const memberId = await authorizeMemberAccess(input.memberId, context);
    const membership = selectCurrentMembership(
        await findMemberships(context.db, memberId),
        context.today,
    );
    return { membership: membership && serializeMembership(membership, context) };
};

export const getMembership = async ({ id }, context) =>
    serializeMembership(
        requireRecord(await findMembership(context.db, id), 'Membership', id),
        context,
    );

export const createMembership = async (input, context) => {
    await lockSchedule(context.db, { memberIds: [input.memberId] });
    await authorizeMemberAccess(input.memberId, context);
    publishMemberChange('membership.changed', input.memberId, context);
    return serializeMembership(await insertMembership(context.db, input), context);
};
