import { DAY_MS, addMilliseconds } from '@kettlebook/domain';
import { deleteAuthSessionsIdleSince } from '../models/authSessions.js';
import { deleteIdempotencyKeysBefore } from '../models/idempotencyKeys.js';
import { deleteNotificationsBefore } from '../models/notifications.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../services/authSessions.js';

const IDEMPOTENCY_KEY_RETENTION_MS = 30 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 365 * DAY_MS;

export const deleteExpiredRecords = async (payload, { db, now }) => {
    await deleteAuthSessionsIdleSince(db, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS));
    await deleteIdempotencyKeysBefore(db, addMilliseconds(now, -IDEMPOTENCY_KEY_RETENTION_MS));
    await deleteNotificationsBefore(db, addMilliseconds(now, -NOTIFICATION_RETENTION_MS));
};
