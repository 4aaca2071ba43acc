/**
 * @typedef {object} Credentials
 * @property {string} accessToken
 * @property {string} refreshToken
 * @property {string} userId
 * @property {string} role
 */

/**
 * @typedef {object} CredentialStore Encrypted storage that outlives the process.
 * @property {() => Promise<Credentials | null>} load
 * @property {(credentials: Credentials) => Promise<unknown>} save
 * @property {() => Promise<unknown>} clear
 */
