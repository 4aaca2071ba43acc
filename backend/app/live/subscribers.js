import { findProviderIdsOfMember } from '../models/clients.js';

/**
 * @typedef {object} Subscriber
 * @property {import('ws').WebSocket} socket
 * @property {string} userId
 * @property {string} sessionId
 * @property {?string} role Null until the session is verified. Only a revocation reaches it before that.
 */

export const CLOSE_UNAUTHENTICATED = 4401;

const isRevoked = (subscriber, { userId, sessionId, exceptSessionId }) =>
    subscriber.userId === userId &&
    subscriber.sessionId !== exceptSessionId &&
    (!sessionId || subscriber.sessionId === sessionId);

/** The authenticated sockets of this process, and the delivery of envelopes to them. */
export const createSubscriberRegistry = db => {
    /** @type {Set<Subscriber>} */
    const subscribers = new Set();

    const resolveUserIds = async ({ userIds = [], providersOfMemberId }) => {
        // Trainers are the only providers whose access depends on the member.
        const isLookupNeeded =
            providersOfMemberId && [...subscribers].some(({ role }) => role === 'trainer');
        return isLookupNeeded
            ? [...userIds, ...(await findProviderIdsOfMember(db, providersOfMemberId))]
            : userIds;
    };

    const sendEvent = async ({ event, audience }) => {
        const userIds = await resolveUserIds(audience);
        const message = JSON.stringify(event);
        for (const { socket, userId, role } of subscribers) {
            if (role && (audience.roles?.includes(role) || userIds.includes(userId))) {
                socket.send(message);
            }
        }
    };

    const closeRevokedSockets = revocation => {
        for (const subscriber of subscribers) {
            if (isRevoked(subscriber, revocation)) {
                subscriber.socket.close(CLOSE_UNAUTHENTICATED);
            }
        }
    };

    return {
        add: subscriber => {
            subscribers.add(subscriber);
            subscriber.socket.once('close', () => subscribers.delete(subscriber));
        },
        deliver: async envelope =>
            envelope.revocation ? closeRevokedSockets(envelope.revocation) : sendEvent(envelope),
    };
};
