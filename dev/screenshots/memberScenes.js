import { failRequests, stallRequests, tapTab } from './steps.js';

const OPEN_SLOTS = [tapTab('Book'), /Marcus Bell/, tapTab(/Monday.*has room/)];
const OPEN_SESSION = [
    tapTab('Sessions'),
    app =>
        app
            .getButton(/Confirmed|Tentative/)
            .last()
            .click(),
];

/** @type {import('./capture.js').Scene[]} */
export const MEMBER_SCENES = [
    { name: 'sign-in', steps: [] },
    { name: 'sign-in-errors', steps: ['Sign in'] },
    { name: 'request-code', steps: ['First time here?'] },
    { name: 'book', login: 'member', steps: [tapTab('Book')] },
    { name: 'book-slots', login: 'member', steps: OPEN_SLOTS },
    { name: 'book-confirm', login: 'member', steps: [...OPEN_SLOTS, /^\d\d:\d\d$/] },
    {
        name: 'book-windows',
        login: 'member',
        steps: [
            tapTab('Book'),
            /Group windows/,
            app =>
                app
                    .getTab(/has room|nothing free/)
                    .nth(2)
                    .click(),
        ],
    },
    { name: 'sessions', login: 'member', steps: [tapTab('Sessions'), tapTab('All')] },
    { name: 'session', login: 'member', steps: OPEN_SESSION },
    { name: 'session-cancel', login: 'member', steps: [...OPEN_SESSION, 'Cancel session'] },
    { name: 'state-loading', login: 'member', steps: [stallRequests(/slots/), ...OPEN_SLOTS] },
    { name: 'state-error', login: 'member', steps: [failRequests(/slots/), ...OPEN_SLOTS] },
];
