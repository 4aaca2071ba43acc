// setTimeout fires at once for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

const callbacks = new Set();
const timersById = new Map();

const displayNotification = ({ id, title, body, bookingId }) => {
    if (window.Notification.permission === 'granted') {
        const notification = new window.Notification(title, { body, tag: id });
        notification.onclick = () =>
            callbacks.forEach(callback => callback({ isOpened: true, bookingId }));
    }
};

/**
 * Uses the browser's notifications. A reminder fires only while the page is open.
 * @type {import('../../src/services/pushService').PushService}
 */
export const browserPushService = {
    register: () => window.Notification.requestPermission(),
    onMessage: callback => {
        callbacks.add(callback);
        return () => callbacks.delete(callback);
    },
    show: async ({ showAt = Date.now(), ...notification }) => {
        clearTimeout(timersById.get(notification.id));
        const delayMs = Math.min(showAt - Date.now(), MAX_DELAY_MS);
        timersById.set(notification.id, setTimeout(displayNotification, delayMs, notification));
    },
    cancel: async id => clearTimeout(timersById.get(id)),
};
