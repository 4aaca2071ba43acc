import { isMember } from '@kettlebook/domain';
import { createRequiredFieldError } from '../errors.js';
import { findUser, insertHealthDeclaration, updateUser } from '../models/users.js';

export const getProfile = (input, { db, caller }) => findUser(db, caller.id);

export const editProfile = async (changes, { db, caller }) => {
    if (isMember(caller) && changes.dob === null) {
        throw createRequiredFieldError('dob');
    }
    await updateUser(db, caller.id, changes);
    return findUser(db, caller.id);
};

export const completeOnboarding = async ({ name, dob, phone }, context) => {
    const { db, caller, settings, now } = context;
    await insertHealthDeclaration(db, {
        memberId: caller.id,
        text: settings.healthDeclaration,
        now,
    });
    return editProfile({ name, dob, phone, onboarded: true }, context);
};
