export const book = {
    forMember: 'For {{name}}',
    needsMembership: {
        member: 'You need an active membership to book. Please ask at reception.',
        employee: 'This member needs an active membership before they can book.',
    },
    needsCredits: {
        member: 'You have no credits to book with. Please ask at reception.',
        employee: 'This member needs credits before they can book.',
    },
    groupWindows: 'Group windows',
    groupWindowsHint: 'Classes and open sessions with others',
    oneToOne: 'One-to-one',
    noProviders: 'No trainers yet',
    noProvidersHint: 'Trainers and clinicians appear here once the gym adds them.',
    availableDay: '{{date}}, has room',
    unavailableDay: '{{date}}, nothing free',
    today: 'Today',
    period: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    noSlots: 'No free slots on this day',
    noWindows: 'No group windows on this day',
    pickAnotherDay: 'Days with room have a dot under the date.',
    placesLeft_one: '1 place left',
    placesLeft_other: '{{count}} places left',
    full: 'Full',
    alreadyBooked: 'Booked',
    suspended: 'On hold',
    confirmTitle: 'Confirm your booking',
    confirmForTitle: 'Book for {{name}}',
    confirm: 'Confirm booking',
    submitForMember: 'Book session',
    usesCredit: 'Uses 1 credit',
    batch: 'From the batch that expires {{expiry}} ({{remaining}} of {{total}} left)',
    cancelUntil: 'Free to cancel until {{deadline}}',
    deadlinePassed: {
        member: 'The cancellation deadline has passed, so only the gym can cancel this booking.',
        employee: 'The cancellation deadline has passed, so the member can’t cancel this themself.',
    },
    offline: 'You’re offline. Booking needs a connection.',
    outcomeUnknown:
        'The connection dropped. We’ll check this booking when you’re back online, and you won’t be charged twice.',
    retryIsSafe: 'We didn’t get an answer. It’s safe to try again: you won’t be charged twice.',
    booked: 'Session booked',
    result: {
        member: {
            tentative: 'The time is held, and the gym will confirm it.',
            confirmed: 'All set. See you there.',
        },
        employee: {
            tentative: 'The time is held for {{name}}. The booking still needs confirming.',
            confirmed: '{{name}}’s booking is confirmed.',
        },
    },
    confirmNow: 'Confirm now',
};

export const sessions = {
    scope: { upcoming: 'Upcoming', past: 'Past', all: 'All' },
    empty: { upcoming: 'Nothing coming up', past: 'No past sessions yet', all: 'No sessions yet' },
    emptyHint: 'Sessions that you book appear here.',
    bookSession: 'Book a session',
    type: { trainer: 'One-to-one', group: 'Group' },
    status: {
        tentative: 'Tentative',
        confirmed: 'Confirmed',
        attended: 'Attended',
        no_show: 'No-show',
        cancelled: 'Cancelled',
    },
    detailTitle: 'Session',
    cancel: 'Cancel session',
    cancelTitle: 'Cancel this session?',
    keep: 'Keep it',
    creditWillReturn: 'Your credit will go back to its batch.',
    creditWillNotReturn: 'The batch that paid for it has expired, so the credit won’t come back.',
    tooLate_one:
        'Sessions can be cancelled up to 1 hour before they start. That time has passed, so please contact reception.',
    tooLate_other:
        'Sessions can be cancelled up to {{count}} hours before they start. That time has passed, so please contact reception.',
    cancelledWithCredit: 'Session cancelled, credit returned',
    cancelledWithoutCredit: 'Session cancelled, no credit returned',
    creditReturned: 'The credit went back to its batch.',
    creditBatchExpired: 'The credit wasn’t returned because its batch had expired.',
    creditNotReturned: 'The credit wasn’t returned.',
    noShowHint:
        'You were marked as a no-show, so the credit stays spent. If that’s a mistake, please tell reception.',
    cancelReason: 'Reason for cancelling',
};

export const waitlist = {
    title: 'Waitlist',
    join: 'Join waitlist',
    joinTitle: 'Join the waitlist?',
    add: 'Add to waitlist',
    addTitle: 'Add {{name}} to the waitlist?',
    joinMessage:
        'If a place frees before {{deadline}}, the first in line is booked and 1 credit is used. After that, we only send word that a place is open.',
    joinLateMessage:
        'If a place frees, we send word to everyone in line, and the first to book gets it.',
    alreadyWaiting: '{{name}} is already on the waitlist',
    joined: 'Added to the waitlist',
    position: 'No. {{position}} in line',
    skippedHint:
        'When a place opened, these members had no valid membership or credit, or another session at that time. Once that is put right, use Add member.',
    notifiedHint:
        'This close to the start, nobody is booked automatically. They can take the place themselves, or you can use Add member.',
    leave: 'Leave waitlist',
    leaveTitle: 'Give up this place in line?',
    remove: 'Remove',
    left: 'Taken off the waitlist',
};

export const reschedule = {
    title: 'Reschedule',
    current: 'Now {{time}}',
    question: 'Move to {{time}}?',
    needsConfirming: 'The gym will need to confirm the new time.',
    swapsCredit:
        'The credit that paid for it expires before that date. It is returned, and one that lasts longer is used.',
    costsCredit: 'Its credit has expired and won’t come back, so this uses another credit.',
    move: 'Move session',
    moved: 'Session moved',
};

export const series = {
    title: 'Repeat weekly',
    weekCount: 'Number of weeks',
    confirm: 'Confirm them now',
    confirmHint: 'Otherwise each one is tentative.',
    result: {
        free: 'Available',
        SLOT_TAKEN: 'Unavailable',
        NO_VALID_CREDITS: 'No credit',
        NO_ACTIVE_MEMBERSHIP: 'No membership',
        MEMBER_OVERLAP: 'Already booked',
        NOT_BOOKABLE: 'No slot',
    },
    book_zero: 'Nothing to book',
    book_one: 'Book 1 session',
    book_other: 'Book {{count}} sessions',
    booked_one: '1 session booked',
    booked_other: '{{count}} sessions booked',
};
