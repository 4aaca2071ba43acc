/**
 * @typedef {object} CrashReporter Receives errors and the user id, and nothing else about the user.
 * @property {(userId: string | null) => void} setUserId
 * @property {(error: Error) => void} recordError Reports a non-fatal error. Never throws.
 */
