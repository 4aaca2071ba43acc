import { EMPLOYEE_ROLES } from '@kettlebook/domain';
import { deleteWaitlistEntry, findWaitlistEntries } from '../models/waitlist.js';
import { notifyMember, toSessionDetails } from './notifications.js';

/** Tells the waiting members, whose positions may have changed, and the employees. */
export const publishWaitlistChange = async ({ groupWindowId, memberId }, context) => {
    const entries = await findWaitlistEntries(context.db, { groupWindowId, now: context.now });
    context.publish({
        event: { type: 'waitlist.changed', groupWindowId },
        audience: {
            userIds: [memberId, ...entries.map(entry => entry.memberId)],
            roles: EMPLOYEE_ROLES,
        },
    });
};

export const removeFromWaitlist = async (entry, context) => {
    if ((await deleteWaitlistEntry(context.db, entry)) > 0) {
        await publishWaitlistChange(entry, context);
    }
};

export const notifyWaitingMembers = async ({ kind, groupWindow }, context) => {
    const entries = await findWaitlistEntries(context.db, {
        groupWindowId: groupWindow.id,
        now: context.now,
    });
    for (const { memberId } of entries) {
        await notifyMember(
            { userId: memberId, kind, details: toSessionDetails(groupWindow) },
            context,
        );
    }
};
