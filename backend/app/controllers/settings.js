import { publishToEveryone } from '../live/events.js';
import { findSettings, updateSettings } from '../models/settings.js';

export const getSettings = (input, { db }) => findSettings(db);

export const editSettings = (changes, context) => {
    publishToEveryone({ type: 'settings.changed' }, context);
    return updateSettings(context.db, changes);
};
