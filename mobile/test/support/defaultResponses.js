import {
    BATCH,
    BOOKING,
    CLIENT,
    CLOSURE,
    DASHBOARD,
    GROUP_WINDOW,
    LEDGER_ENTRY,
    MEMBERSHIP,
    RULE,
    SETTINGS,
    SLOT,
    TRAINER,
} from './records';

export const toList = (...items) => ({ items, hasMore: false });

/** Response bodies by route, for the reads that a test does not override. */
export const DEFAULT_RESPONSES = {
    'GET /health': { status: 'ok' },
    'GET /settings': SETTINGS,
    'GET /providers': toList(TRAINER),
    'GET /booking-days': toList({ date: '2027-03-01', freeCount: 1 }),
    'GET /slots': toList(SLOT),
    'GET /group-windows': toList(GROUP_WINDOW),
    'GET /credits': toList(BATCH),
    'GET /credits/:id/ledger': toList(LEDGER_ENTRY),
    'GET /membership': { membership: MEMBERSHIP },
    'GET /bookings': toList(BOOKING),
    'GET /bookings/:id': BOOKING,
    'GET /dashboard': DASHBOARD,
    'GET /setup-progress': {
        provider: true,
        hours: true,
        member: true,
        membership: true,
        credits: true,
    },
    'GET /group-windows/:id': GROUP_WINDOW,
    'GET /clients': toList(CLIENT),
    'GET /clients/:id': CLIENT,
    'GET /employees': toList(TRAINER),
    'GET /providers/:id/availability': toList(RULE),
    'GET /time-off': toList(CLOSURE),
};
