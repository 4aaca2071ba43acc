import { isProvider } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { findUser } from '../models/users.js';

export const requireProvider = async (providerId, { db }) => {
    const user = await findUser(db, providerId);
    requireRecord(user && isProvider(user), 'Provider', providerId);
    return user;
};
