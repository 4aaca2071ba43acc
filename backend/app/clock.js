/** @typedef {{getTime: () => Date}} Clock The only source of the current time for business rules. */

/** @type {Clock} */
export const systemClock = { getTime: () => new Date() };
