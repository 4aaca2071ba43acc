export const today = {
    wholeGym: 'The whole gym',
    ownSchedule: 'Your day',
    sessions_one: 'Session today',
    sessions_other: 'Sessions today',
    clients_one: 'Client today',
    clients_other: 'Clients today',
    thisWeek: 'This week',
    weekSessions: 'Sessions',
    attended: 'Attended',
    noShows: 'No-shows',
    daySessions_one: '{{day}}: 1 session',
    daySessions_other: '{{day}}: {{count}} sessions',
    agenda: 'Agenda',
    noSessions: 'No sessions today',
    noSessionsHint: 'Open Bookings to see other days.',
    needsAction: 'Needs action',
    needsActionHint: 'Bookings to confirm or mark',
    allDone: 'All caught up',
    allDoneHint: 'Bookings appear here when they need confirming or marking.',
};

export const setup = {
    title: 'Set up your gym',
    settings: 'Check the gym’s name and rules',
    provider: 'Add a trainer or clinician',
    hours: 'Set their weekly hours',
    member: 'Add a member',
    membership: 'Give them a membership',
    credits: 'Give them credits',
};

export const bookings = {
    anyStatus: 'All',
    status: 'Status',
    goToToday: 'Go to today',
    chooseDate: 'Choose another date',
    empty: 'No bookings',
    emptyHint: 'Try another day or status.',
    action: { confirmed: 'Confirm', attended: 'Mark attended', no_show: 'No-show' },
    changed: {
        confirmed: 'Booking confirmed',
        attended: 'Marked as attended',
        no_show: 'Marked as a no-show',
    },
    question: { attended: 'Mark {{name}} as attended?', no_show: 'Mark {{name}} as a no-show?' },
    attendanceIsFinal: 'The credit stays spent, and this can’t be undone.',
    cancel: 'Cancel',
    cancelBooking: 'Cancel booking',
    reasonHint: 'Members see this, in the app and by e-mail.',
    restoreCredit: 'Restore the credit',
};

export const affected = {
    title_one: 'This affects 1 booking',
    title_other: 'This affects {{count}} bookings',
    message: 'If you cancel, credits are returned and the members are told.',
    more: 'And {{number}} more',
    cancel_one: 'Cancel the booking',
    cancel_other: 'Cancel them all',
    keep_one: 'Keep the booking',
    keep_other: 'Keep them',
    goBack: 'Go back',
};

const CLINICIAN_EMPTY_HINT = 'Members who book with you appear here. Search to find anyone else.';

export const clients = {
    search: 'Name, phone or number',
    empty: 'No clients yet',
    emptyHint: {
        staff: 'Add your first member above.',
        trainer: 'Members appear here once they book with you.',
        doctor: CLINICIAN_EMPTY_HINT,
        physio: CLINICIAN_EMPTY_HINT,
    },
    noMatch: 'Nobody found',
    noMatchHint: 'Check the spelling, or try part of the phone number.',
    memberNo: 'No. {{memberNo}}',
    newMember: 'New member',
    section: { overview: 'Overview', credits: 'Credits', history: 'History', medical: 'Medical' },
    noHistoryHint: 'This member’s sessions appear here.',
    declarationAccepted: 'Health declaration accepted',
    notOnboarded: 'Has not finished onboarding',
};

export const users = {
    role: 'Role',
    speciality: 'Speciality',
    emailHint: 'We send an invitation to set a password. They can’t sign in without one.',
    added: 'Added',
    addedAndInvited: 'Added, and invited by e-mail',
    invited: 'Invited',
    resendInvitation: 'Resend invitation',
    invitationSent: 'Invitation sent',
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateMessage: 'They are signed out at once and can’t sign in until you reactivate them.',
    deactivated: 'Deactivated',
    reactivate: 'Reactivate',
    reactivated: 'Reactivated',
};
