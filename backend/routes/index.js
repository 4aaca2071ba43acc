import { authRoutes } from './auth.js';
import { bookingRoutes } from './bookings.js';
import { calendarFeedRoutes } from './calendarFeeds.js';
import { groupWindowRoutes } from './groupWindows.js';
import { gymRoutes } from './gym.js';
import { medicalRoutes } from './medical.js';
import { membershipRoutes } from './memberships.js';
import { notificationRoutes } from './notifications.js';
import { personalDataRoutes } from './personalData.js';
import { profileRoutes } from './profile.js';
import { scheduleRoutes } from './schedule.js';
import { userRoutes } from './users.js';

/**
 * @typedef {(input: object, context: import('../app/context.js').Context) => unknown} Controller
 *   Returns the response body, or undefined for 204.
 *
 * @typedef {object} Route
 * @property {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @property {string} path
 * @property {string[] | 'public'} roles Who can call it. Controllers check access to each record.
 * @property {import('joi').ObjectSchema} schema Validates path parameters plus the query or body.
 * @property {Controller} controller
 * @property {Controller} [readCreated] Marks a route that creates a record: it responds 201 and
 *   accepts an Idempotency-Key. A repeated request calls this with the record's `id`.
 * @property {boolean} [isTransactional] Whether the controller runs in one transaction. The default
 *   is true for every method but GET.
 * @property {import('../app/middleware/rateLimiter.js').RateLimit[]} [rateLimits]
 * @property {{field: string, maxCount: number}} [upload] Accepts multipart photos, which the
 *   controller receives encoded, as `input.photos`.
 * @property {string} [contentType] Set if the response body is not JSON.
 */

/** @type {Route[]} */
export const routes = [
    ...bookingRoutes,
    ...scheduleRoutes,
    ...groupWindowRoutes,
    ...membershipRoutes,
    // Before userRoutes, whose /users/:id would match /users/me.
    ...profileRoutes,
    ...userRoutes,
    ...medicalRoutes,
    ...notificationRoutes,
    ...personalDataRoutes,
    ...calendarFeedRoutes,
    ...authRoutes,
    ...gymRoutes,
];
