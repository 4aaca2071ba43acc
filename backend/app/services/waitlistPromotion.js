import { getRemainingCapacity, isPastCancelDeadline } from '@kettlebook/domain';
import { findWaitlistEntries } from '../models/waitlist.js';
import { bookSession } from './bookingCreation.js';
import { evaluateBookingRules, loadMemberEligibility } from './bookingRules.js';
import { requireGroupWindow } from './groupWindows.js';
import { notifyBookingChange } from './notifications.js';
import { toWindowSession } from './sessions.js';
import { notifyWaitingMembers } from './waitlist.js';

const bookWaitingMembers = async (groupWindow, context) => {
    const entries = await findWaitlistEntries(context.db, {
        groupWindowId: groupWindow.id,
        now: context.now,
    });
    const session = toWindowSession(groupWindow);
    let remainingCapacity = getRemainingCapacity(groupWindow);

    for (const { memberId } of entries) {
        if (remainingCapacity === 0) {
            return;
        }
        const member = await loadMemberEligibility(memberId, context);
        const { refusal } = evaluateBookingRules({ member, session }, context);
        if (!refusal) {
            const booking = await bookSession({ member, session }, context);
            await notifyBookingChange({ kind: 'waitlistBooked', booking }, context);
            remainingCapacity -= 1;
        }
    }
};

/**
 * Call after a window gains capacity. Before the cancellation deadline it books waiting members in
 * order; after it, it only notifies them. The caller holds the window's and those members' locks.
 */
export const offerCapacityToWaitlist = async (groupWindowId, context) => {
    const groupWindow = await requireGroupWindow(groupWindowId, context);
    if (toWindowSession(groupWindow).conflict) {
        return;
    }
    if (isPastCancelDeadline(groupWindow, context.settings, context.now)) {
        await notifyWaitingMembers({ kind: 'waitlistOpened', groupWindow }, context);
    } else {
        // No caller, so that the member who cancelled is not recorded in another member's ledger.
        await bookWaitingMembers(groupWindow, { ...context, caller: null });
    }
};

/**
 * Call after windows stop being suspended, under the whole-gym lock.
 * @param {(entry: object) => boolean} isReopened Selects them by their waitlist entries.
 */
export const offerReopenedWindows = async (isReopened, context) => {
    const entries = await findWaitlistEntries(context.db, { now: context.now });
    for (const groupWindowId of new Set(
        entries.filter(isReopened).map(entry => entry.groupWindowId),
    )) {
        await offerCapacityToWaitlist(groupWindowId, context);
    }
};
