import { isClinician } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { insertAccessLogEntry } from '../models/medicalAccessLog.js';
import { findMedicalRecord } from '../models/medicalRecords.js';
import { insertRoleGrant } from '../models/roleGrants.js';
import { findUserIdentity } from '../models/users.js';
import { authorizeMemberAccess } from './permissions.js';

/** A member's reads of their own data are not logged. */
export const logMedicalAccess = async ({ memberId, action, recordId }, context) => {
    const { db, caller, now } = context;
    if (caller.id !== memberId) {
        await insertAccessLogEntry(db, { memberId, actor: caller, action, recordId, now });
    }
};

// A member who became an employee keeps their number, and clinicians keep access to their records.
const requireMemberNumber = async (userId, { db }) => {
    requireRecord((await findUserIdentity(db, userId))?.memberNo, 'Member', userId);
    return userId;
};

/** @returns {Promise<string>} The id of the member whose data the caller is about to read. */
export const authorizeMedicalRead = async (requestedMemberId, context) => {
    const memberId =
        isClinician(context.caller) && requestedMemberId
            ? await requireMemberNumber(requestedMemberId, context)
            : await authorizeMemberAccess(requestedMemberId, context);
    await logMedicalAccess({ memberId, action: 'read' }, context);
    return memberId;
};

export const requireMedicalRecord = async (id, { db }) =>
    requireRecord(await findMedicalRecord(db, id), 'Medical record', id);

/** Replaces a record's or version's `photoIds` with `photoUrls`. */
export const serializePhotoUrls = (recordId, { photoIds, ...fields }) => ({
    ...fields,
    photoUrls: photoIds.map(photoId => `/medical/${recordId}/photos/${photoId}`),
});

export const recordRoleGrant = async (user, { db, caller, now }) => {
    if (isClinician(user)) {
        await insertRoleGrant(db, { userId: user.id, role: user.role, actorId: caller.id, now });
    }
};
