// Text that the server stores where an employee would have typed it. Members read it.

export const CANCELLATION_REASONS = {
    accountClosed: 'The member account was closed.',
    gymClosed: 'The gym is closed at that time.',
    hoursChanged: "The provider's hours have changed.",
    membershipInactive: 'The membership is not active on that date.',
    providerAway: 'The provider is away at that time.',
    providerRemoved: 'The provider is no longer available.',
    windowAdded: 'The provider now leads a group at that time.',
    windowChanged: 'The timetable has changed.',
};

export const LEDGER_REASONS = { frozen: 'Membership frozen', unfrozen: 'Freeze ended early' };

export const DELETED_MEMBER_NAME = 'Deleted member';
