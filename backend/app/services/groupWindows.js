import { requireRecord } from '../errors.js';
import { findGroupWindow } from '../models/groupWindows.js';

export const requireGroupWindow = async (id, { db }) =>
    requireRecord(await findGroupWindow(db, id), 'Group window', id);
