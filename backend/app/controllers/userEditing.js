import { isGeneralStaff, isMember, isProvider } from '@kettlebook/domain';
import { ApiError, createFieldError } from '../errors.js';
import { publishUserChange, revokeSockets } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import { deleteUserNotifications } from '../models/notifications.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { hasOtherActiveStaff, updateUser } from '../models/users.js';
import { findWaitlistEntries } from '../models/waitlist.js';
import { assignUserEmail } from '../services/accounts.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { endUserAuthSessions } from '../services/authSessions.js';
import { logMedicalAccess, recordRoleGrant } from '../services/medicalAccess.js';
import { removeFromWaitlist } from '../services/waitlist.js';
import { offerReopenedWindows } from '../services/waitlistPromotion.js';
import { getUser } from './users.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

/** True if the user is active and satisfies `hasRole` before the change, but not after it. */
const isRoleRevoked = ({ before, after }, hasRole) =>
    before.active && hasRole(before) && !(after.active && hasRole(after));

const checkRoleRules = async (change, { db, caller }) => {
    const { before, after } = change;
    if (before.id === caller.id && after.role !== before.role) {
        throw createFieldError({
            code: 'FORBIDDEN',
            field: 'role',
            type: 'role.own',
            message: 'cannot be changed by its own user',
        });
    }
    if (isRoleRevoked(change, isGeneralStaff) && !(await hasOtherActiveStaff(db, before.id))) {
        throw createFieldError({
            code: 'FORBIDDEN',
            field: after.active ? 'role' : 'active',
            type: 'role.lastStaff',
            message: 'cannot be changed on the last active user with role "staff"',
        });
    }
};

const findAffectedBookings = async (change, { db, now }) => {
    const overlaps = { start: now, end: null };
    if (isRoleRevoked(change, isMember)) {
        return findOpenBookings(db, { memberId: change.before.id, overlaps });
    }
    if (isRoleRevoked(change, isProvider)) {
        return findOpenBookings(db, { providerId: change.before.id, overlaps });
    }
    return [];
};

const applyActivationChange = async ({ before, after }, context) => {
    const { db, now } = context;
    if (!after.active) {
        await endUserAuthSessions({ userId: after.id }, context);
        for (const entry of await findWaitlistEntries(db, { memberId: after.id, now })) {
            await removeFromWaitlist(entry, context);
        }
    } else if (!before.active && isProvider(after)) {
        await offerReopenedWindows(entry => entry.provider?.id === after.id, context);
    }
};

const applyRoleChange = async ({ before, after }, context) => {
    if (after.role === before.role) {
        return;
    }
    // An employee's notifications name members whom the new role may not see.
    await deleteUserNotifications(context.db, after.id);
    await recordRoleGrant(after, context);
    publishUserChange(after, context);
    revokeSockets({ userId: after.id }, context);
};

export const editUser = async ({ id, email, affected, ...changes }, context) => {
    const { db } = context;
    await lockSchedule(db, { wholeGym: true });
    const before = await getUser({ id }, context);
    if (before.deletedAt) {
        throw new ApiError('INVALID_TRANSITION', `User ${id} has been deleted`);
    }
    const change = { before, after: { ...before, ...changes } };

    await checkRoleRules(change, context);
    if (email !== undefined && email !== before.email) {
        await assignUserEmail({ userId: id, email }, context);
        // Whoever holds the new address can sign in and read the user's medical records.
        await logMedicalAccess({ memberId: id, action: 'set_email' }, context);
    }
    await updateUser(db, id, changes);
    await resolveAffectedBookings(
        {
            bookings: await findAffectedBookings(change, context),
            affected,
            // A member must not be the provider of other members' bookings.
            canKeep: isMember(before) || !isMember(change.after),
            reason: isMember(before)
                ? CANCELLATION_REASONS.accountClosed
                : CANCELLATION_REASONS.providerRemoved,
        },
        context,
    );
    await applyActivationChange(change, context);
    await applyRoleChange(change, context);
    publishUserChange(before, context);
    return getUser({ id }, context);
};
