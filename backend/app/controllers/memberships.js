import { getMembershipStatus, membershipDatesSchema } from '@kettlebook/domain';
import { validateInput } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { findMemberships, insertMembership, updateMembership } from '../models/memberships.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import {
    changeMembership,
    requireMembership,
    serializeCurrentMembership,
    serializeMembership,
} from '../services/memberships.js';
import { authorizeMemberAccess } from '../services/permissions.js';

export const getCurrentMembership = async (input, context) => {
    const memberId = await authorizeMemberAccess(input.memberId, context);
    return {
        membership: serializeCurrentMembership(
            await findMemberships(context.db, memberId),
            context,
        ),
    };
};

export const getMembership = async ({ id }, context) =>
    serializeMembership(await requireMembership(id, context), context);

export const createMembership = async (input, context) => {
    await lockSchedule(context.db, { memberIds: [input.memberId] });
    await authorizeMemberAccess(input.memberId, context);
    publishMemberChange('membership.changed', input.memberId, context);
    return serializeMembership(await insertMembership(context.db, input), context);
};

export const editMembership = (input, context) =>
    changeMembership(
        input,
        membership => {
            // The request can carry one date of the pair, so the order is checked after merging.
            const { startDate, endDate } = { ...membership, ...input };
            validateInput(membershipDatesSchema, { startDate, endDate });
            // Sending back the "frozen" of a dated freeze must not store an open-ended one.
            const isStatusChanged = input.status !== getMembershipStatus(membership, context.today);
            return updateMembership(context.db, membership.id, {
                ...input,
                status: isStatusChanged ? input.status : undefined,
            });
        },
        context,
    );
