export const home = {
    nextSession: 'Next session',
    noSession: 'Nothing booked',
    noSessionHint: 'Pick a trainer or a group window.',
    bookAgain: 'Book again',
    withProvider: 'With {{name}}',
};

export const membership = {
    card: 'Membership card',
    none: 'No active membership',
    noneHint: 'Ask reception to set one up.',
    status: {
        active: 'Active',
        frozen: 'Frozen',
        expired: 'Expired',
        cancelled: 'Cancelled',
        upcoming: 'Not started',
        none: 'No membership',
    },
    memberNo: 'Member no.',
    from: 'From',
    until: 'Until',
    showCode: 'Shows your QR code',
    qrCode: 'QR code of member number {{memberNo}}',
    scanHint: 'Hold this up to the scanner at the desk.',
};

export const credits = {
    title: 'Credits',
    count_one: '1 credit',
    count_other: '{{count}} credits',
    nextExpiry: 'Next expiry {{date}}',
    askReception: 'Ask reception to add some.',
    expiringSoon_one: '1 credit expires on {{date}}. Book a session by then to use it.',
    expiringSoon_other: '{{count}} credits expire on {{date}}. Book sessions by then to use them.',
    empty: 'No credits yet',
    remaining: '{{remaining}} of {{total}} left',
    expires: 'Expires {{date}}',
    expiredOn: 'Expired {{date}}',
    expired: 'Expired',
    notStarted: 'Not started',
    history: 'Batch history',
    recordedOn: 'Recorded {{date}}',
    noHistory: 'No changes yet',
    noHistoryHint: 'Bookings and refunds appear here.',
    entry: {
        grant: 'Credits added',
        booking: 'Session booked',
        refund: 'Credit returned',
        adjustment: 'Adjusted',
        extension: 'Expiry changed',
    },
};
