import { publishToEveryone } from '../live/events.js';
import { updateSettings } from '../models/settings.js';

export const getSettings = (input, { settings }) => settings;

export const editSettings = (changes, context) => {
    publishToEveryone({ type: 'settings.changed' }, context);
    return updateSettings(context.db, changes);
};
