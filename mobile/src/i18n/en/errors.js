/** Keyed by RequestError code. */
export const errors = {
    OFFLINE: 'We couldn’t reach the gym. Try again when you’re back online.',
    INTERNAL: 'Something went wrong on our side. Please try again.',
    INVALID_INPUT: 'Some details aren’t right. Please check them and try again.',
    BAD_CREDENTIALS: 'That e-mail and password don’t match.',
    UNAUTHENTICATED: 'Please sign in again.',
    FORBIDDEN: 'You don’t have permission to do that.',
    NO_PROFILE: 'Account not set up, contact reception',
    NOT_FOUND: 'This is no longer available.',
    TOO_LARGE: 'That is too large to upload.',
    TOO_MANY_REQUESTS: 'Too many tries. Please wait a while and try again.',
    SLOT_TAKEN: 'Slot just taken',
    WINDOW_FULL: 'Slot just taken',
    EMAIL_TAKEN: 'Someone already uses that e-mail.',
    STALE_EDIT: 'Someone else changed this while you were editing.',
    NO_VALID_CREDITS: 'No valid credits for this date',
    NO_ACTIVE_MEMBERSHIP:
        'Booking needs a membership that is active today and on the session’s date.',
    MEMBER_OVERLAP: 'This overlaps a session that is already booked.',
    NOT_BOOKABLE: 'This time can no longer be booked. Please pick another.',
    NOT_ONBOARDED: 'Finish setting up your profile before you book.',
    TOO_LATE_TO_CANCEL: 'It’s too late to cancel this session in the app.',
    NOT_STARTED: 'This session hasn’t started yet.',
    INVALID_TRANSITION: 'This has already been changed.',
    INVALID_CODE: 'That code is wrong or has expired. Check it, or ask for a new one.',
};

const REQUIRED = 'This is required.';
const NOT_A_NUMBER = 'Enter a number.';

/** Keyed by FieldError type. */
export const validation = {
    fallback: 'Please check this.',
    any: { required: REQUIRED, only: 'Choose one of the options.' },
    string: {
        empty: REQUIRED,
        email: 'Enter an e-mail address such as name@example.com.',
        min: 'Use at least {{limit}} characters.',
        max: 'Use at most {{limit}} characters.',
    },
    number: {
        base: NOT_A_NUMBER,
        unsafe: NOT_A_NUMBER,
        integer: 'Enter a whole number.',
        min: 'Enter {{limit}} or more.',
        max: 'Enter {{limit}} or less.',
    },
    photo: {
        undecodable: 'We couldn’t read a photo. Please try another.',
    },
    weight: { invalid: 'Enter a weight between 20 and 300 kg, such as 82.5.' },
    array: { max: 'Use at most {{limit}}.' },
    code: { format: 'Enter the 8 digits from the e-mail.' },
    password: {
        common: 'That password is too easy to guess. Choose another.',
        wrong: 'That isn’t your current password.',
    },
    email: {
        taken: 'Someone already uses this e-mail.',
        locked: 'They have set a password, so only they can change their e-mail.',
    },
    time: {
        order: 'End after the start. Split hours that pass midnight over two days.',
        past: 'Choose a time in the future.',
        started: 'It has started, so its time can’t change.',
    },
    rules: { overlap: 'These hours overlap. Change or remove one of them.' },
    role: {
        own: 'You can’t change your own role.',
        lastStaff: 'The gym needs at least one active Staff account.',
    },
    membership: { overlap: 'These dates overlap another of this member’s memberships.' },
    freeze: { outside: 'Choose a date within the membership.' },
    adjustment: { empty: 'Change the credits or the date.' },
    provider: { busy: 'That time is taken on {{date}}, by another group, time off or a closure.' },
    capacity: { belowBooked: 'Enter {{limit}} or more: that many are already booked.' },
    waitlist: { full: 'The waitlist is full.' },
    series: { length: 'A series can run for up to {{limit}} weeks.' },
    phone: { invalid: 'Enter a whole phone number. Start with + for another country.' },
    date: {
        future: 'Choose a date in the past.',
        order: 'Choose a date on or after the start.',
        range: 'Choose a period of at most {{limit}} days.',
    },
};
