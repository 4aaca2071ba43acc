import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCancellationError, getInitialStatus, getStatusChangeError } from '../index.js';

const START = '2027-03-03T10:00:00Z';
const NEXT_STATUSES_BY_STATUS = {
    tentative: ['confirmed', 'cancelled'],
    confirmed: ['attended', 'no_show', 'cancelled'],
    attended: [],
    no_show: [],
    cancelled: [],
};

const checkCancellation = ({ role, now, status = 'confirmed' }) =>
    getCancellationError(
        { status, start: START },
        { user: { role }, settings: { cancelLeadHours: 12 }, now },
    );

test('autoConfirm selects the initial status', () => {
    assert.equal(getInitialStatus({ autoConfirm: false }), 'tentative');
    assert.equal(getInitialStatus({ autoConfirm: true }), 'confirmed');
});

for (const [status, expectedStatuses] of Object.entries(NEXT_STATUSES_BY_STATUS)) {
    test(`${status} can change to ${expectedStatuses.join(', ') || 'no other status'}`, () => {
        const allowedStatuses = Object.keys(NEXT_STATUSES_BY_STATUS).filter(
            nextStatus => !getStatusChangeError({ status, start: START }, nextStatus, START),
        );
        assert.deepEqual(allowedStatuses, expectedStatuses);
    });
}

for (const nextStatus of ['attended', 'no_show']) {
    test(`${nextStatus} is refused 1 ms before the start`, () => {
        const booking = { status: 'confirmed', start: START };
        assert.equal(
            getStatusChangeError(booking, nextStatus, '2027-03-03T09:59:59.999Z'),
            'NOT_STARTED',
        );
    });
}

test('a member can cancel exactly at the deadline', () => {
    assert.equal(checkCancellation({ role: 'member', now: '2027-03-02T22:00:00Z' }), null);
});

test('a member cannot cancel 1 ms after the deadline', () => {
    assert.equal(
        checkCancellation({ role: 'member', now: '2027-03-02T22:00:00.001Z' }),
        'TOO_LATE_TO_CANCEL',
    );
});

for (const role of ['trainer', 'doctor', 'physio', 'staff']) {
    test(`role ${role} has no cancellation deadline`, () => {
        assert.equal(checkCancellation({ role, now: '2027-04-01T00:00:00Z' }), null);
    });
}

test('a second cancellation is INVALID_TRANSITION even after the deadline', () => {
    assert.equal(
        checkCancellation({ role: 'member', now: START, status: 'cancelled' }),
        'INVALID_TRANSITION',
    );
});
