import { HOUR_MS } from '@kettlebook/domain';
import { WebSocketServer } from 'ws';
import { ApiError } from '../errors.js';
import { createCallerLoader, createTokenVerifier } from '../services/accessTokens.js';
import { startChannelListener } from './channelListener.js';
import { CLOSE_UNAUTHENTICATED, createSubscriberRegistry } from './subscribers.js';

const MAX_MESSAGE_BYTES = 4096;
const AUTHENTICATION_TIMEOUT_MS = 5000;
const HEARTBEAT_INTERVAL_MS = 30000;
// A session's expiry publishes no revocation, so a socket must authenticate again from time to time.
const MAX_SOCKET_LIFETIME_MS = HOUR_MS;
const CLOSE_TRY_AGAIN_LATER = 1013;

const parseMessage = data => {
    try {
        return { ...JSON.parse(data) };
    } catch {
        return {};
    }
};

const sendMessage = (socket, type) => socket.send(JSON.stringify({ type }));

const terminateWhenUnresponsive = socket => {
    let isAwaitingPong = false;
    const timer = setInterval(() => {
        if (isAwaitingPong) {
            socket.terminate();
        } else {
            isAwaitingPong = true;
            socket.ping();
        }
    }, HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => {
        isAwaitingPong = false;
    });
    socket.once('close', () => clearInterval(timer));
};

/** Serves the WebSocket at /live. */
export const startLiveServer = async (httpServer, dependencies) => {
    const { db, clock, logger } = dependencies;
    const socketServer = new WebSocketServer({
        noServer: true,
        path: '/live',
        maxPayload: MAX_MESSAGE_BYTES,
    });
    const verifyAccessToken = createTokenVerifier(dependencies.config);
    const loadCaller = createCallerLoader(db);
    const subscribers = createSubscriberRegistry(db);

    // Clients refetch when they reconnect, which recovers the events that they missed.
    const disconnectAll = () =>
        socketServer.clients.forEach(socket => socket.close(CLOSE_TRY_AGAIN_LATER));
    const handleDeliveryError = error => {
        logger.warn({ err: error }, 'Live event delivery failed');
        disconnectAll();
    };
    const listener = await startChannelListener(
        {
            onEnvelope: envelope => subscribers.deliver(envelope).catch(handleDeliveryError),
            onInterrupted: disconnectAll,
        },
        dependencies,
    );

    const authenticateSocket = async (socket, { type, token }) => {
        const { userId, sessionId } = verifyAccessToken(
            type === 'auth' ? token : null,
            clock.getTime(),
        );
        // Added before the session is read, so that a concurrent revocation is not missed.
        const subscriber = { socket, userId, sessionId, role: null };
        subscribers.add(subscriber);

        const { caller } = await loadCaller(sessionId);
        if (!listener.isListening()) {
            throw new ApiError('UNAVAILABLE', 'The live event listener is reconnecting');
        }
        subscriber.role = caller.role;
        // Clients cannot observe protocol-level pings, so they send their own.
        socket.on(
            'message',
            data => parseMessage(data).type === 'ping' && sendMessage(socket, 'pong'),
        );
        sendMessage(socket, 'ready');
    };

    const acceptSocket = socket => {
        const authenticationTimer = setTimeout(
            () => socket.close(CLOSE_UNAUTHENTICATED),
            AUTHENTICATION_TIMEOUT_MS,
        );
        const lifetimeTimer = setTimeout(
            () => socket.close(CLOSE_UNAUTHENTICATED),
            MAX_SOCKET_LIFETIME_MS,
        );
        socket.once('close', () => [authenticationTimer, lifetimeTimer].forEach(clearTimeout));
        socket.on('error', error => logger.debug({ err: error }, 'Socket error'));
        socket.once('message', data => {
            clearTimeout(authenticationTimer);
            authenticateSocket(socket, parseMessage(data)).catch(error =>
                socket.close(
                    error.code === 'UNAUTHENTICATED'
                        ? CLOSE_UNAUTHENTICATED
                        : CLOSE_TRY_AGAIN_LATER,
                ),
            );
        });
        terminateWhenUnresponsive(socket);
    };
    httpServer.on('upgrade', (request, socket, head) =>
        socketServer.handleUpgrade(request, socket, head, acceptSocket),
    );

    return {
        stop: async () => {
            socketServer.close();
            socketServer.clients.forEach(socket => socket.terminate());
            await listener.stop();
        },
    };
};
