/** The backend's base URL. Babel inlines it at build time; see babel.config.js. */
export const API_URL = process.env.KETTLEBOOK_API_URL;
