import { updateSettings } from '../models/settings.js';

export const getSettings = (input, { settings }) => settings;

export const editSettings = (changes, { db }) => updateSettings(db, changes);
