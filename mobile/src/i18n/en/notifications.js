export const notifications = {
    title: 'Notifications',
    bell_zero: 'Notifications',
    bell_one: 'Notifications, 1 unread',
    bell_other: 'Notifications, {{count}} unread',
    new: 'New',
    empty: 'Nothing new',
    emptyHint: 'Changes that concern you appear here.',
    member: {
        bookingCreated: 'A session was booked for you',
        bookingConfirmed: 'Session confirmed',
        bookingCancelled: 'Session cancelled',
        bookingMoved: 'Session changed',
        bookingReminder: 'Your session is coming up',
        creditsExpiring: 'Credits expire soon',
    },
    provider: { bookingCreated: 'New booking' },
    optionalMail: 'E-mail me confirmations and reminders',
    optionalMailHint: 'Cancellations and account messages are always sent.',
};

export const calendar = {
    title: 'Calendar feed',
    intro: 'See your sessions in your own calendar',
    introHint:
        'Works with Apple, Google and Outlook calendars. They can take a few hours to show a change.',
    privacy: 'Anyone with the link can see the times',
    privacyHint: 'No member is named, and a visit to a doctor or physio reads only “Appointment”.',
    enable: 'Turn on',
    enabled: 'Calendar feed turned on',
    link: 'Your private link',
    subscribe: 'Add to my calendar',
    share: 'Share the link',
    copyInstead: 'Copy the link, and add it in your calendar under “From URL”.',
    revoke: 'Turn off',
    revokeTitle: 'Turn off the feed?',
    revokeMessage: 'This link stops working for good. Turning the feed on again makes a new one.',
    revoked: 'Calendar feed turned off',
};
