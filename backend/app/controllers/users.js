import {
    canBeInvited,
    isClinician,
    isGeneralStaff,
    isMember,
    isProvider,
} from '@kettlebook/domain';
import { ApiError, createFieldError, requireRecord } from '../errors.js';
import { publishUserChange, revokeSockets } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import { enqueueJob } from '../models/jobs.js';
import { findRoleGrants, insertRoleGrant } from '../models/roleGrants.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import {
    findEmployees,
    findUser,
    hasOtherActiveStaff,
    insertUser,
    updateUser,
} from '../models/users.js';
import { assignUserEmail } from '../services/accounts.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { endUserAuthSessions } from '../services/authSessions.js';
import { logMedicalAccess } from '../services/medicalAccess.js';

export const getUser = async ({ id }, { db }) => requireRecord(await findUser(db, id), 'User', id);

export const listEmployees = async (input, { db }) => ({ items: await findEmployees(db) });

export const resendInvitation = async ({ id }, context) => {
    if (!canBeInvited(await getUser({ id }, context))) {
        throw new ApiError(
            'INVALID_TRANSITION',
            `User ${id} is inactive, has no email or already has a password`,
        );
    }
    await enqueueJob(context.db, 'sendInvitation', { userId: id });
};

export const listRoleGrants = async ({ id }, { db }) => ({ items: await findRoleGrants(db, id) });

const recordRoleGrant = async (user, { db, caller, now }) => {
    if (isClinician(user)) {
        await insertRoleGrant(db, { userId: user.id, role: user.role, actorId: caller.id, now });
    }
};

export const createUser = async ({ email, ...profile }, context) => {
    const { id } = await insertUser(context.db, { ...profile, now: context.now });
    if (email) {
        await assignUserEmail({ userId: id, email }, context);
    }
    const user = await getUser({ id }, context);
    await recordRoleGrant(user, context);
    publishUserChange(user, context);
    return user;
};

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
            reason: isMember(before)
                ? 'The member account was closed.'
                : 'The provider is no longer available.',
        },
        context,
    );
    if (!change.after.active) {
        await endUserAuthSessions({ userId: id }, context);
    }
    publishUserChange(before, context);
    if (change.after.role !== before.role) {
        await recordRoleGrant(change.after, context);
        publishUserChange(change.after, context);
        revokeSockets({ userId: id }, context);
    }
    return getUser({ id }, context);
};
