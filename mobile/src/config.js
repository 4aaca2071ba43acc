/** The backend's base URL, with no trailing slash. Babel inlines it; see babel.config.js. */
export const API_URL = process.env.KETTLEBOOK_API_URL?.replace(/\/+$/, '');
