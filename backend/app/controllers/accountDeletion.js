import { publishMemberChange } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import { eraseMember, findDeletionRequestPage } from '../models/personalData.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { endUserAuthSessions } from '../services/authSessions.js';
import { notifyGeneralStaff } from '../services/notifications.js';
import { authorizeMemberAccess } from '../services/permissions.js';
import { editProfile, getProfile } from './profile.js';

export const requestDeletion = async (input, context) => {
    const user = await getProfile(input, context);
    if (user.deletionRequestedAt) {
        return user;
    }
    await notifyGeneralStaff(
        { kind: 'deletionRequested', details: { memberId: user.id } },
        context,
    );
    return editProfile({ deletionRequestedAt: context.now }, context);
};

export const withdrawDeletionRequest = (input, context) =>
    editProfile({ deletionRequestedAt: null }, context);

export const listDeletionRequests = ({ page }, { db }) => findDeletionRequestPage(db, page);

/** Needs no request in the app, because a member without a sign-in asks at the desk. */
export const deleteMember = async ({ id, affected }, context) => {
    const { db, now } = context;
    await lockSchedule(db, { wholeGym: true });
    await authorizeMemberAccess(id, context);

    const bookings = await findOpenBookings(db, {
        memberId: id,
        overlaps: { start: now, end: null },
    });
    await resolveAffectedBookings({ bookings, affected, reason: null, canKeep: false }, context);
    await endUserAuthSessions({ userId: id }, context);
    await eraseMember(db, { id, now });
    publishMemberChange('member.changed', id, context);
};
