const MINUTE_SECONDS = 60;

const getEmailKey = ({ input }) => input.email;

// High enough for 100 people behind one address to each request a code, reset and sign in.
export const IP_LIMIT = {
    name: 'ip',
    maxAttempts: 600,
    windowSeconds: MINUTE_SECONDS,
    getKey: ({ request }) => request.ip,
};

export const SIGN_IN_LIMIT = {
    name: 'sign-in',
    maxAttempts: 10,
    windowSeconds: 15 * MINUTE_SECONDS,
    getKey: getEmailKey,
    isClearedOnSuccess: true,
};

// Each code allows 5 attempts, so this also bounds the guesses at one account's codes.
export const CODE_REQUEST_LIMIT = {
    name: 'code-request',
    maxAttempts: 5,
    windowSeconds: 60 * MINUTE_SECONDS,
    getKey: getEmailKey,
};

const getCallerKey = ({ request }) => request.context.caller.id;

// Stops someone who holds an unlocked phone from guessing its owner's password.
export const PASSWORD_CHECK_LIMIT = {
    ...SIGN_IN_LIMIT,
    name: 'password-check',
    getKey: getCallerKey,
};

export const EMAIL_CHANGE_LIMIT = {
    ...CODE_REQUEST_LIMIT,
    name: 'email-change',
    getKey: getCallerKey,
};

// The response embeds every photo, so it is expensive to build.
export const PERSONAL_DATA_LIMIT = {
    name: 'personal-data',
    maxAttempts: 10,
    windowSeconds: 60 * MINUTE_SECONDS,
    getKey: getCallerKey,
};
