import { canBookWithProvider, canManageSchedule, isMember, isProvider } from '@kettlebook/domain';
import { ApiError, createRequiredFieldError, requireRecord } from '../errors.js';
import { isClientOfProvider } from '../models/clients.js';
import { findUserIdentity } from '../models/users.js';

const createMemberAccessError = memberId =>
    new ApiError('FORBIDDEN', `The caller cannot access member ${memberId}`);

/**
 * @param {string} [memberId] Optional for a member, required for an employee.
 * @returns {Promise<string>} The id of the member whom the request is about.
 */
export const authorizeMemberAccess = async (memberId, { db, caller }) => {
    if (isMember(caller)) {
        if (memberId && memberId !== caller.id) {
            throw createMemberAccessError(memberId);
        }
        return caller.id;
    }
    if (!memberId) {
        throw createRequiredFieldError('memberId');
    }
    if (
        caller.role === 'trainer' &&
        !(await isClientOfProvider(db, { memberId, providerId: caller.id }))
    ) {
        throw createMemberAccessError(memberId);
    }
    const user = await findUserIdentity(db, memberId);
    requireRecord(user && isMember(user), 'Member', memberId);
    return memberId;
};

export const authorizeScheduleAccess = (providerId, { caller }) => {
    if (!canManageSchedule(caller, providerId)) {
        throw new ApiError(
            'FORBIDDEN',
            `The caller cannot manage the schedule of providerId ${providerId}`,
        );
    }
};

/** Like authorizeMemberAccess, but a member must also have onboarded. */
export const authorizeBookingForMember = async (requestedMemberId, context) => {
    const memberId = await authorizeMemberAccess(requestedMemberId, context);
    if (isMember(context.caller) && !context.caller.onboarded) {
        throw new ApiError('NOT_ONBOARDED', `Member ${memberId} has not completed onboarding`);
    }
    return memberId;
};

export const authorizeBookingWithProvider = (providerId, { caller }) => {
    if (!canBookWithProvider(caller, providerId)) {
        throw new ApiError('FORBIDDEN', `The caller cannot book with providerId ${providerId}`);
    }
};

export const authorizeBookingAccess = (booking, context) => {
    if (!isMember(context.caller)) {
        authorizeScheduleAccess(booking.providerId, context);
    } else if (booking.memberId !== context.caller.id) {
        throw new ApiError('FORBIDDEN', `Booking ${booking.id} belongs to another member`);
    }
};

/** The `providerId` filter that limits a provider to their own schedule; undefined for other roles. */
export const getProviderScope = caller => (isProvider(caller) ? caller.id : undefined);
