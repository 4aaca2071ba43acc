import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { routes } from '../routes/index.js';
import { startTestGym } from './support/testGym.js';

const MEMBER = ['member'];
const STAFF = ['staff'];
const EMPLOYEES = ['trainer', 'doctor', 'physio', 'staff'];
const CLINICIANS = ['doctor', 'physio'];
const MEDICAL_READERS = [...MEMBER, ...CLINICIANS];
const FEED_OWNERS = [...MEMBER, 'trainer', ...CLINICIANS];
const SIGNED_IN = [...MEMBER, ...EMPLOYEES];
const PUBLIC = ['anonymous', ...SIGNED_IN];

const EXPECTED_CALLERS_BY_ROUTE = {
    'GET /health': PUBLIC,
    'POST /auth/sign-in': PUBLIC,
    'POST /auth/refresh': PUBLIC,
    'POST /auth/forgot': PUBLIC,
    'POST /auth/reset': PUBLIC,
    'POST /auth/sign-out': SIGNED_IN,
    'GET /users/me': SIGNED_IN,
    'PUT /users/me': SIGNED_IN,
    'POST /users/me/onboarding': MEMBER,
    'POST /users/me/password': SIGNED_IN,
    'POST /users/me/email': SIGNED_IN,
    'POST /users/me/email/confirm': SIGNED_IN,
    'PUT /users/me/photo': SIGNED_IN,
    'DELETE /users/me/photo': SIGNED_IN,
    'GET /photos/:id': SIGNED_IN,
    'POST /users': STAFF,
    'GET /users/:id': STAFF,
    'PATCH /users/:id': STAFF,
    'GET /settings': SIGNED_IN,
    'PATCH /settings': STAFF,
    'GET /providers': SIGNED_IN,
    'GET /providers/:id/availability': SIGNED_IN,
    'PUT /providers/:id/availability': STAFF,
    'POST /time-off': EMPLOYEES,
    'GET /slots': SIGNED_IN,
    'GET /booking-days': SIGNED_IN,
    'GET /group-windows': SIGNED_IN,
    'POST /group-windows': STAFF,
    'GET /group-windows/:id': SIGNED_IN,
    'POST /group-windows/:id/cancel': EMPLOYEES,
    'GET /bookings': SIGNED_IN,
    'POST /bookings': SIGNED_IN,
    'GET /bookings/:id': SIGNED_IN,
    'POST /bookings/:id/cancel': SIGNED_IN,
    'POST /bookings/:id/status': EMPLOYEES,
    'GET /credits': SIGNED_IN,
    'POST /credits': STAFF,
    'GET /credits/:id/ledger': SIGNED_IN,
    'GET /membership': SIGNED_IN,
    'POST /memberships': STAFF,
    'PATCH /memberships/:id': STAFF,
    'POST /memberships/:id/freeze': STAFF,
    'POST /memberships/:id/unfreeze': STAFF,
    'POST /credits/:id/adjustments': STAFF,
    'GET /time-off': EMPLOYEES,
    'DELETE /time-off/:id': EMPLOYEES,
    'PATCH /group-windows/:id': STAFF,
    'POST /group-windows/:id/roster-status': EMPLOYEES,
    'POST /users/:id/invitation': STAFF,
    'GET /employees': STAFF,
    'GET /clients': EMPLOYEES,
    'GET /clients/:id': EMPLOYEES,
    'GET /dashboard': EMPLOYEES,
    'GET /setup-progress': STAFF,
    'POST /bookings/:id/reschedule': SIGNED_IN,
    'GET /booking-series/preview': EMPLOYEES,
    'POST /booking-series': EMPLOYEES,
    'GET /waitlist': SIGNED_IN,
    'GET /group-windows/:id/waitlist': EMPLOYEES,
    'POST /group-windows/:id/waitlist': SIGNED_IN,
    'DELETE /group-windows/:id/waitlist': SIGNED_IN,
    'GET /reports/providers': STAFF,
    'GET /reports/expiring-memberships': STAFF,
    'GET /reports/expiring-credits': STAFF,
    'GET /users/me/data': MEMBER,
    'PUT /users/me/deletion-request': MEMBER,
    'DELETE /users/me/deletion-request': MEMBER,
    'GET /deletion-requests': STAFF,
    'DELETE /users/:id': STAFF,
    'GET /notifications': SIGNED_IN,
    'GET /notifications/unread-count': SIGNED_IN,
    'POST /notifications/read': SIGNED_IN,
    'GET /calendar-feed': FEED_OWNERS,
    'PUT /calendar-feed': FEED_OWNERS,
    'DELETE /calendar-feed': FEED_OWNERS,
    'GET /calendars/:token/sessions.ics': PUBLIC,
    'GET /users/:id/role-grants': STAFF,
    'GET /medical': MEDICAL_READERS,
    'GET /medical/weights': MEDICAL_READERS,
    'GET /medical/access-log': MEDICAL_READERS,
    'GET /medical/:id': MEDICAL_READERS,
    'GET /medical/:id/photos/:photoId': MEDICAL_READERS,
    'GET /medical/:id/versions': CLINICIANS,
    'POST /medical': CLINICIANS,
    'POST /medical/:id/versions': CLINICIANS,
    'POST /medical/:id/retract': CLINICIANS,
};

// No request reaches a controller, so the tests share one set of users.
const gym = await startTestGym();
await gym.reset();
const clientsByCaller = { anonymous: gym.anonymous };
for (const role of SIGNED_IN) {
    clientsByCaller[role] = await gym.createUser(role);
}
after(() => gym.stop());

/** Every schema rejects an unknown field, so a caller who passes the role check receives a 400. */
const sendInvalidRequest = (client, routeName) => {
    const [method, pathPattern] = routeName.split(' ');
    const path = pathPattern.replace(/:\w+/g, randomUUID());
    const input = { unknownField: true };
    return method === 'GET' ? client.get(path, input) : client.sendRequest(method, path, input);
};

const getExpectedOutcome = (caller, expectedCallers) => {
    if (expectedCallers.includes(caller)) {
        return '400 INVALID_INPUT';
    }
    return caller === 'anonymous' ? '401 UNAUTHENTICATED' : '403 FORBIDDEN';
};

test('the route table and the expectations name the same routes', () => {
    const routeNames = routes.map(({ method, path }) => `${method} ${path}`);
    assert.deepEqual(routeNames.sort(), Object.keys(EXPECTED_CALLERS_BY_ROUTE).sort());
});

for (const [routeName, expectedCallers] of Object.entries(EXPECTED_CALLERS_BY_ROUTE)) {
    test(`${routeName} admits only ${expectedCallers.join(', ')}`, async () => {
        const actual = {};
        const expected = {};
        for (const [caller, client] of Object.entries(clientsByCaller)) {
            const { status, body } = await sendInvalidRequest(client, routeName);
            actual[caller] = `${status} ${body.error?.code}`;
            expected[caller] = getExpectedOutcome(caller, expectedCallers);
        }
        assert.deepEqual(actual, expected);
    });
}
