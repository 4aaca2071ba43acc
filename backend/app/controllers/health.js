import { pingDatabase } from '../models/health.js';

export const checkHealth = async (input, { db }) => {
    await pingDatabase(db);
    return { status: 'ok' };
};
