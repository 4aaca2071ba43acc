import { ApiError, createFieldError, requireRecord } from '../errors.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { findWaitlistEntries, insertWaitlistEntry } from '../models/waitlist.js';
import { evaluateBookingRules, loadMemberEligibility } from '../services/bookingRules.js';
import { requireGroupWindow } from '../services/groupWindows.js';
import {
    authorizeBookingForMember,
    authorizeBookingWithProvider,
    authorizeMemberAccess,
    authorizeScheduleAccess,
    getProviderScope,
} from '../services/permissions.js';
import { requireWindowSession } from '../services/sessions.js';
import { publishWaitlistChange, removeFromWaitlist } from '../services/waitlist.js';

const MAX_WAITLIST_LENGTH = 100;

/** A provider sees only the entries for their own windows. */
export const listMemberWaitlist = async (input, context) => {
    const { db, caller, now } = context;
    const memberId = await authorizeMemberAccess(input.memberId, context);
    return {
        items: await findWaitlistEntries(db, {
            memberId,
            providerId: getProviderScope(caller),
            now,
        }),
    };
};

export const listWindowWaitlist = async ({ id }, context) => {
    authorizeScheduleAccess((await requireGroupWindow(id, context)).providerId, context);
    return {
        items: await findWaitlistEntries(context.db, { groupWindowId: id, now: context.now }),
    };
};

export const getWaitlistEntry = async ({ id }, context) => {
    const [entry] = await findWaitlistEntries(context.db, { id, now: context.now });
    await authorizeMemberAccess(requireRecord(entry, 'Waitlist entry', id).memberId, context);
    return entry;
};

const lockWaitlist = async (groupWindowId, context) => {
    await lockSchedule(context.db, { windowIds: [groupWindowId] });
    const groupWindow = await requireGroupWindow(groupWindowId, context);
    authorizeBookingWithProvider(groupWindow.providerId, context);
    return groupWindow;
};

/** Joining again keeps the member's position. */
export const joinWaitlist = async (input, context) => {
    const { db, now } = context;
    const entry = {
        groupWindowId: input.id,
        memberId: await authorizeBookingForMember(input.memberId, context),
    };
    const session = requireWindowSession(await lockWaitlist(input.id, context), context);

    const member = await loadMemberEligibility(entry.memberId, context);
    const { refusal } = evaluateBookingRules({ member, session }, context);
    if (refusal?.code !== 'WINDOW_FULL') {
        throw (
            refusal ??
            new ApiError(
                'INVALID_TRANSITION',
                `Group window ${input.id} is not full; book it instead`,
            )
        );
    }

    await insertWaitlistEntry(db, entry);
    const [savedEntry] = await findWaitlistEntries(db, { ...entry, now });
    if (savedEntry.position > MAX_WAITLIST_LENGTH) {
        throw createFieldError({
            code: 'WINDOW_FULL',
            field: 'id',
            type: 'waitlist.full',
            message: `already has ${MAX_WAITLIST_LENGTH} waiting members`,
        });
    }
    await publishWaitlistChange(entry, context);
    return savedEntry;
};

export const leaveWaitlist = async (input, context) => {
    const memberId = await authorizeMemberAccess(input.memberId, context);
    await lockWaitlist(input.id, context);
    await removeFromWaitlist({ groupWindowId: input.id, memberId }, context);
};
