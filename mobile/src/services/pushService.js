/**
 * @typedef {object} PushNotification
 * @property {string} id Showing the same id again replaces the earlier notification.
 * @property {string} title
 * @property {string} body
 * @property {string} [bookingId] The booking that a tap opens.
 * @property {number} [showAt] Epoch milliseconds. Without it, the notification shows at once.
 */

/**
 * @typedef {object} PushMessage
 * @property {boolean} isOpened True if the user tapped the notification, false if it only arrived.
 * @property {string} [bookingId]
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<unknown>} register Asks for permission. A refusal is not an error.
 * @property {(callback: (message: PushMessage) => void) => () => void} onMessage Returns the unsubscriber.
 * @property {(notification: PushNotification) => Promise<unknown>} show
 * @property {(id: string) => Promise<unknown>} cancel Withdraws a scheduled or shown notification.
 */
