import { DAY_MS } from '../../domain/index.js';
import {
    OPEN_FULL_ROSTER,
    OPEN_MEMBER,
    OPEN_ROSTER,
    OPEN_SESSION,
    OPEN_TIME_OFF,
} from './screenPaths.js';
import { editResponses, failRequests, scrollToText, tapTab, waitForText } from './steps.js';

const YESTERDAY = new Date(Date.now() - DAY_MS);
const TOMORROW = new Date(Date.now() + DAY_MS);
const WINDOW_URL = /\/group-windows\/[^/]+$/;

const overrideFields = (urlPattern, fields) =>
    editResponses(urlPattern, record => ({ ...record, ...fields }));

const editItems = (urlPattern, editList) =>
    editResponses(urlPattern, list => ({ ...list, items: editList(list.items) }));

const SUSPEND_BOOKINGS = [
    editItems(/\/bookings\?/, bookings =>
        bookings.map(booking => ({ ...booking, suspended: true })),
    ),
    overrideFields(/\/bookings\//, { suspended: true }),
];

const duplicateProviders = editItems(/\/providers$/, providers => [
    ...providers,
    ...providers.map(provider => ({ ...provider, id: `${provider.id}-copy` })),
]);

const removeAffectedEmail = editResponses(/\/freeze$/, ({ error }) => ({
    error: {
        ...error,
        membersWithoutEmail: [{ ...error.bookings[0].member, phone: '+447700900206' }],
    },
}));

const addLedgerEntries = editItems(/\/ledger/, ([entry]) => [
    {
        id: 'extension',
        kind: 'extension',
        delta: 0,
        reason: 'Injury',
        validUntil: '2030-01-31',
        createdAt: YESTERDAY,
    },
    { ...entry, id: 'refund', kind: 'refund', delta: 1, reason: 'Session moved' },
    entry,
]);

const addTimeOffNotification = editItems(/\/notifications\?/, ([notification]) => [
    {
        ...notification,
        kind: 'timeOffAdded',
        details: { providerName: 'Marcus Bell', start: YESTERDAY, end: TOMORROW },
    },
]);

const createScene = (name, login, steps) => ({ name, login, steps });

/**
 * States that the demo gym does not have. Editing responses leaves its data unchanged for other scenes.
 * @type {import('./capture.js').Scene[]}
 */
export const EDITED_RESPONSE_SCENES = [
    createScene('credits-history-changes', 'member', [
        addLedgerEntries,
        /Next expiry/,
        /of 12 left/,
    ]),
    createScene('session-no-show', 'member', [
        overrideFields(/\/bookings\//, { status: 'no_show' }),
        ...OPEN_SESSION,
    ]),
    createScene('trainer-former-client', 'trainer', [
        failRequests(/\/clients\//, 'FORBIDDEN'),
        tapTab('Clients'),
        /credits/,
    ]),
    createScene('staff-booking-cancel-no-email', 'staff', [
        overrideFields(/\/clients\//, { email: null }),
        /Needs action/,
        'Cancel',
    ]),
    createScene('staff-affected-no-email', 'staff', [
        removeAffectedEmail,
        ...OPEN_MEMBER,
        'Freeze',
        waitForText('First day'),
        'Freeze',
    ]),
    createScene('staff-needs-action-suspended', 'staff', [...SUSPEND_BOOKINGS, /Needs action/]),
    createScene('staff-booking-suspended', 'staff', [
        ...SUSPEND_BOOKINGS,
        /Needs action/,
        /Tentative/,
    ]),
    createScene('staff-provider-search', 'staff', [
        duplicateProviders,
        ...OPEN_TIME_OFF,
        'Add time off',
        /^Who is away/,
    ]),
    createScene('staff-notifications', 'staff', [
        addTimeOffNotification,
        app => app.page.reload(),
        /^Notifications/,
    ]),
    createScene('staff-roster-skipped', 'staff', [
        overrideFields(WINDOW_URL, { capacity: 6 }),
        ...OPEN_FULL_ROSTER,
        scrollToText('No. 2 in line'),
    ]),
    createScene('staff-roster-cancelled', 'staff', [
        overrideFields(WINDOW_URL, { cancelled: true, bookedCount: 0 }),
        editItems(/groupWindowId=/, () => []),
        ...OPEN_ROSTER,
    ]),
    createScene('staff-window-cancel-started', 'staff', [
        overrideFields(WINDOW_URL, { start: YESTERDAY }),
        ...OPEN_FULL_ROSTER,
        'Cancel window',
    ]),
];
