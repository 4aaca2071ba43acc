import { getRetryDelayMs } from '../utils/backoff';
import { getAuthSession } from './authSession';

const HEARTBEAT_INTERVAL_MS = 20000;
const CLOSE_UNAUTHENTICATED = 4401;

/**
 * Keeps the live socket open until the returned function is called.
 * @param {object} handlers
 * @param {() => void} handlers.onReady Events sent before this call were missed.
 * @param {(event: {type: string}) => void} handlers.onEvent
 * @param {() => void} handlers.onInterrupted The server refused the token, or the connection dropped.
 */
export const openLiveSocket = (apiUrl, { onReady, onEvent, onInterrupted }) => {
    let socket;
    let heartbeatTimer;
    let reconnectTimer;
    let failureCount = 0;
    let isReady = false;
    let isAwaitingMessage = false;

    const sendMessage = message => socket.send(JSON.stringify(message));

    const disconnect = () => {
        clearInterval(heartbeatTimer);
        clearTimeout(reconnectTimer);
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
    };

    const handleClose = ({ code } = {}) => {
        disconnect();
        if (isReady || code === CLOSE_UNAUTHENTICATED) {
            onInterrupted();
        }
        reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
        failureCount += 1;
    };

    const handleMessage = ({ data }) => {
        const message = JSON.parse(data);
        isAwaitingMessage = false;
        if (message.type === 'ready') {
            isReady = true;
            failureCount = 0;
            onReady();
        } else if (message.type !== 'pong') {
            onEvent(message);
        }
    };

    // A connection that loses signal stays open, so only a missing reply reveals it.
    const checkHeartbeat = () => {
        if (isAwaitingMessage) {
            handleClose();
        } else {
            isAwaitingMessage = true;
            sendMessage({ type: 'ping' });
        }
    };

    const connect = () => {
        isReady = false;
        isAwaitingMessage = true;
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
        socket.onopen = () =>
            sendMessage({ type: 'auth', token: getAuthSession()?.credentials.accessToken });
        socket.onmessage = handleMessage;
        socket.onclose = handleClose;
        heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    };

    connect();
    return disconnect;
};
