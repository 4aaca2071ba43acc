import { tapTab } from './steps.js';

// Today's window may have started, which removes some of its actions.
const tapTomorrow = app =>
    app
        .getTab(/day \d/)
        .nth(1)
        .click();

export const OPEN_SLOTS = [tapTab('Book'), /Marcus Bell/, tapTab(/Monday.*has room/)];
export const OPEN_SESSION = [
    tapTab('Sessions'),
    app =>
        app
            .getButton(/One-to-one/)
            .last()
            .click(),
];

export const OPEN_MEMBER = [tapTab('Clients'), /Amara Cole/];
export const OPEN_ADMIN = [tapTab('Profile'), 'Admin'];
export const OPEN_ROSTER = [...OPEN_ADMIN, 'Group windows', tapTomorrow, /places left/];
export const OPEN_HOURS = [...OPEN_ADMIN, 'Weekly hours', /Marcus Bell/];
export const OPEN_TIME_OFF = [...OPEN_ADMIN, 'Time off and closures'];
export const OPEN_FULL_ROSTER = [/Needs action/, /Olympic/, 'Roster'];
