import { isMember } from '@kettlebook/domain';
import { ApiError, createRequiredFieldError } from '../errors.js';
import { publishUserChange } from '../live/events.js';
import { findSettings } from '../models/settings.js';
import { findUser, insertHealthDeclaration, updateUser } from '../models/users.js';

export const getProfile = (input, { db, caller }) => findUser(db, caller.id);

export const editProfile = async (changes, context) => {
    const { db, caller } = context;
    if (isMember(caller) && changes.dob === null) {
        throw createRequiredFieldError('dob');
    }
    await updateUser(db, caller.id, changes);
    publishUserChange(caller, context);
    return findUser(db, caller.id);
};

export const completeOnboarding = async ({ name, dob, phone, declarationText }, context) => {
    const { db, caller, now } = context;
    const settings = await findSettings(db);
    if (declarationText && declarationText !== settings.healthDeclaration) {
        throw new ApiError('STALE_EDIT', '"declarationText" is not the current health declaration');
    }
    await insertHealthDeclaration(db, {
        memberId: caller.id,
        text: settings.healthDeclaration,
        now,
    });
    return editProfile({ name, dob, phone, onboarded: true }, context);
};
