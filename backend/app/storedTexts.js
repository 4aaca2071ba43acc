// Text that the server stores where an employee would have typed it. Members read it.

export const CANCELLATION_REASONS = {
    accountClosed: 'The member account was closed.',
    gymClosed: 'The gym is closed at that time.',
    hoursChanged: 'Your trainer or clinician no longer works at that time.',
    membershipInactive: 'The membership is not active on that date.',
    providerAway: 'Your trainer or clinician is away at that time.',
    providerRemoved: 'Your trainer or clinician is no longer available.',
    windowAdded: 'Your trainer or clinician now leads a group at that time.',
    windowChanged: 'The timetable has changed.',
};

export const LEDGER_REASONS = {
    frozen: 'Membership frozen',
    moved: 'Session moved',
    unfrozen: 'Freeze ended early',
};

export const DELETED_MEMBER_NAME = 'Deleted member';
