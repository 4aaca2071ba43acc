import { ALL_ROLES, CLINICAL_ROLES, isMember, toGymDate } from '@kettlebook/domain';

/**
 * An event says what changed and carries no record. Clients refetch, so reads have one permission check.
 *
 * @typedef {object} Audience A socket receives the event if it matches any property.
 * @property {string[]} [userIds]
 * @property {string[]} [roles]
 * @property {string} [providersOfMemberId] The providers whose client this member is.
 *
 * @typedef {{userId: string, sessionId?: string, exceptSessionId?: string}} Revocation
 * @typedef {{event: {type: string}, audience: Audience} | {revocation: Revocation}} Envelope
 */

export const publishToEveryone = (event, context) =>
    context.publish({ event, audience: { roles: ALL_ROLES } });

export const publishToUser = (event, userId, context) =>
    context.publish({ event, audience: { userIds: [userId] } });

/** Reaches the member and the employees who can read that member. */
export const publishMemberChange = (type, memberId, context) =>
    context.publish({
        event: { type, memberId },
        audience: {
            userIds: [memberId],
            roles: ['staff', ...CLINICAL_ROLES],
            providersOfMemberId: memberId,
        },
    });

export const publishMedicalChange = (memberId, context) =>
    context.publish({
        event: { type: 'medical.changed', memberId },
        audience: { userIds: [memberId], roles: CLINICAL_ROLES },
    });

export const publishUserChange = (user, context) =>
    isMember(user)
        ? publishMemberChange('member.changed', user.id, context)
        : publishToEveryone({ type: 'employees.changed' }, context);

export const publishBookingChange = (booking, context) =>
    context.publish({
        event: { type: 'booking.changed', bookingId: booking.id },
        audience: { userIds: [booking.memberId, booking.providerId], roles: ['staff'] },
    });

/** A booking took or freed its slot, or a unit of its window's capacity. */
export const publishAvailabilityChange = ({ providerId, groupWindowId, start }, context) => {
    const date = toGymDate(start, context.settings.timezone);
    publishToEveryone(
        groupWindowId
            ? { type: 'windows.changed', date }
            : { type: 'slots.changed', providerId, date },
        context,
    );
};

/** Any date of a provider's schedule may have changed, or of every provider's if the id is null. */
export const publishScheduleChange = (providerId, context) => {
    publishToEveryone({ type: 'slots.changed', providerId: providerId ?? undefined }, context);
    publishToEveryone({ type: 'schedule.changed' }, context);
};

/**
 * Closes the matching sockets. A client that is still signed in reconnects with its current role.
 * @param {Revocation} revocation
 */
export const revokeSockets = (revocation, context) => context.publish({ revocation });
