/** Every error code that the API returns, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
    INVALID_INPUT: 400,
    BAD_CREDENTIALS: 401,
    UNAUTHENTICATED: 401,
    FORBIDDEN: 403,
    NO_PROFILE: 403,
    NOT_FOUND: 404,
    SLOT_TAKEN: 409,
    WINDOW_FULL: 409,
    EMAIL_TAKEN: 409,
    STALE_EDIT: 409,
    AFFECTS_BOOKINGS: 409,
    TOO_LARGE: 413,
    NO_VALID_CREDITS: 422,
    NO_ACTIVE_MEMBERSHIP: 422,
    MEMBER_OVERLAP: 422,
    NOT_BOOKABLE: 422,
    NOT_ONBOARDED: 422,
    TOO_LATE_TO_CANCEL: 422,
    NOT_STARTED: 422,
    INVALID_TRANSITION: 422,
    INVALID_CODE: 422,
    TOO_MANY_REQUESTS: 429,
    INTERNAL: 500,
    UNAVAILABLE: 503,
};

/** True if someone else has the slot or the window's last unit of capacity. */
export const isBookingConflict = code => code === 'SLOT_TAKEN' || code === 'WINDOW_FULL';
