import { DEMO_PASSWORD } from '../../backend/dev/demoGym/people.js';
import { OPEN_SESSION, OPEN_SLOTS } from './screenPaths.js';
import {
    failRequests,
    fillFields,
    goOffline,
    stallRequests,
    tapTab,
    waitForText,
} from './steps.js';

const ENTER_DETAILS = [app => app.pickValues({ 'Date of birth': '1994-05-20' }), 'Continue'];

const tapLastAvailableDay = app =>
    app
        .getTab(/has room/)
        .last()
        .click();

/** @type {import('./capture.js').Scene[]} */
export const MEMBER_SCENES = [
    { name: 'sign-in', steps: [] },
    { name: 'sign-in-errors', steps: ['Sign in'] },
    { name: 'request-code', steps: ['First time here?'] },
    { name: 'onboarding-details', login: 'new', steps: [] },
    { name: 'onboarding-photo', login: 'new', steps: ENTER_DETAILS },
    { name: 'onboarding-declaration', login: 'new', steps: [...ENTER_DETAILS, 'Skip for now'] },
    { name: 'home', login: 'member', steps: [waitForText('Book again')] },
    { name: 'home-card', login: 'member', steps: [/Member no/] },
    { name: 'credits', login: 'member', steps: [/Next expiry/] },
    { name: 'credits-history', login: 'member', steps: [/Next expiry/, /of 12 left/] },
    { name: 'profile', login: 'member', steps: [tapTab('Profile')] },
    { name: 'profile-details', login: 'member', steps: [tapTab('Profile'), 'Edit details'] },
    { name: 'profile-password', login: 'member', steps: [tapTab('Profile'), 'Change password'] },
    { name: 'profile-email', login: 'member', steps: [tapTab('Profile'), 'Change e-mail'] },
    {
        name: 'state-offline',
        login: 'member',
        steps: [...OPEN_SLOTS, waitForText('Morning'), goOffline],
    },
    { name: 'notifications', login: 'member', steps: [/^Notifications/] },
    {
        name: 'calendar-feed',
        login: 'member',
        steps: [tapTab('Profile'), 'Calendar feed', 'Turn on'],
    },
    { name: 'personal-data', login: 'member', steps: [tapTab('Profile'), 'Your data'] },
    { name: 'sessions-upcoming', login: 'member', steps: [tapTab('Sessions')] },
    { name: 'reschedule', login: 'member', steps: [...OPEN_SESSION, 'Reschedule', /^\d\d:\d\d$/] },
    {
        name: 'set-password',
        steps: [fillFields({ 'E-mail': 'member@example.com' }), 'Forgot password?', 'Send code'],
    },
    {
        name: 'profile-email-code',
        login: 'kofi',
        steps: [
            tapTab('Profile'),
            'Change e-mail',
            fillFields({ 'New e-mail': 'kofi.new@example.com', 'Current password': DEMO_PASSWORD }),
            'Send code',
        ],
    },
    { name: 'home-frozen', login: 'felix', steps: [] },
    { name: 'book-frozen', login: 'felix', steps: [tapTab('Book')] },
    { name: 'book-confirm-frozen', login: 'felix', steps: [...OPEN_SLOTS, /^\d\d:\d\d$/] },
    {
        name: 'reschedule-credit',
        login: 'member',
        steps: [...OPEN_SESSION, 'Reschedule', tapLastAvailableDay, /^\d\d:\d\d$/],
    },
    { name: 'state-empty', login: 'felix', steps: [tapTab('Sessions')] },
    {
        name: 'book-done',
        login: 'zainab',
        steps: [
            tapTab('Book'),
            /Priya Nair/,
            tapLastAvailableDay,
            /^\d\d:\d\d$/,
            'Confirm booking',
        ],
    },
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
