import { canBeInvited } from '@kettlebook/domain';
import { ApiError, requireRecord } from '../errors.js';
import { publishUserChange } from '../live/events.js';
import { deleteUnscheduledInvitation } from '../models/invitations.js';
import { enqueueJob } from '../models/jobs.js';
import { findRoleGrants } from '../models/roleGrants.js';
import { findEmployees, findUser, insertUser } from '../models/users.js';
import { assignUserEmail } from '../services/accounts.js';
import { recordRoleGrant } from '../services/medicalAccess.js';

export const getUser = async ({ id }, { db }) => requireRecord(await findUser(db, id), 'User', id);

export const listEmployees = async (input, { db }) => ({ items: await findEmployees(db) });

export const resendInvitation = async ({ id }, context) => {
    if (!canBeInvited(await getUser({ id }, context))) {
        throw new ApiError(
            'INVALID_TRANSITION',
            `User ${id} is inactive, has no email or already has a password`,
        );
    }
    await deleteUnscheduledInvitation(context.db, id);
    await enqueueJob(context.db, 'sendInvitation', { userId: id });
};

export const listRoleGrants = async ({ id }, { db }) => ({ items: await findRoleGrants(db, id) });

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
