import { isMember } from '@kettlebook/domain';
import { createRequiredFieldError, requireRecord } from '../errors.js';
import { publishUserChange } from '../live/events.js';
import {
    findPhotoJpeg,
    findProfilePhotoOwner,
    insertPhoto,
    replaceProfilePhoto,
} from '../models/photos.js';
import { findUser } from '../models/users.js';
import { authorizeMemberAccess } from '../services/permissions.js';

const saveProfilePhoto = async (photoId, context) => {
    const { db, caller } = context;
    await replaceProfilePhoto(db, caller.id, photoId);
    publishUserChange(caller, context);
    return findUser(db, caller.id);
};

export const setProfilePhoto = async ({ photos: [photo] }, context) => {
    if (!photo) {
        throw createRequiredFieldError('photo');
    }
    const { id } = await insertPhoto(context.db, photo);
    return saveProfilePhoto(id, context);
};

export const removeProfilePhoto = (input, context) => saveProfilePhoto(null, context);

/** Every user can see an employee's photo. A member's follows the access rules for that member. */
export const getProfilePhoto = async ({ id, size }, context) => {
    const owner = requireRecord(await findProfilePhotoOwner(context.db, id), 'Photo', id);
    if (isMember(owner)) {
        await authorizeMemberAccess(owner.id, context);
    }
    return requireRecord(await findPhotoJpeg(context.db, { id, size }), 'Photo', id);
};
