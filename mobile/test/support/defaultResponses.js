import {
    BATCH,
    BOOKING,
    GROUP_WINDOW,
    LEDGER_ENTRY,
    MEMBERSHIP,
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
};
