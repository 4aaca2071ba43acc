export const admin = {
    title: 'Admin',
    employees: 'Staff accounts',
    newEmployee: 'New staff account',
    editEmployee: 'Edit details and role',
    addProviderHint: 'Add a trainer, doctor or physio first.',
};

export const hours = {
    title: 'Weekly hours',
    notWorking: 'Not working',
    shift: 'Shift {{number}}',
    slotLength: 'Slot length',
    minutes: '{{minutes}} min',
    addShift: 'Add hours',
    removeShift: 'Remove these hours',
    copy: 'Copy to other days',
    copyHint: 'These days get {{day}}’s hours in place of their own.',
    applyCopy: 'Copy',
    invalid: 'Not saved: some hours need correcting',
    saved: 'Hours saved',
};

export const timeOff = {
    title: 'Time off',
    adminTitle: 'Time off and closures',
    add: 'Add time off',
    who: 'Who is away',
    gymClosed: 'Whole gym closed',
    empty: 'No time off planned',
    emptyHint: 'Add holidays or sick days, so that nobody can book them.',
    added: 'Time off added',
    remove: 'Remove',
    removeTitle: 'Remove this time off?',
    removeMessage: 'Its slots open again. Bookings that were cancelled stay cancelled.',
    removed: 'Time off removed',
};

export const windows = {
    add: 'New group window',
    edit: 'Edit window',
    title: 'Title',
    capacity: 'Places',
    provider: 'Led by',
    noProvider: 'Nobody',
    date: 'Date',
    repeatUntil: 'Repeat weekly until',
    moveHint: 'If you change the time, booked members move with it and are told.',
    emptyHint: 'Add one, or pick another day.',
    saved: 'Group window saved',
    roster: 'Roster',
    booked: '{{bookedCount}} of {{capacity}} places booked',
    suspendedHint: 'Members can’t book this while its provider is away or the gym is closed.',
    emptyRoster: 'Nobody has booked yet',
    emptyRosterHint: 'Members appear here when they book, or when you add them.',
    addMember: 'Add member',
    alreadyOnRoster: '{{name}} is already on the roster',
    confirmAll: 'Confirm all',
    markAll: 'Mark all attended',
    markAllMessage:
        'Everyone who is confirmed is marked as attended, and this can’t be undone. Confirm tentative bookings and mark no-shows first.',
    rosterUpdated: 'Roster updated',
    cancel: 'Cancel window',
    cancelHint:
        'Its bookings are cancelled, credits are returned and members with an e-mail are told.',
    cancelStartedHint:
        'Bookings that are marked attended or no-show stay, and their credits stay spent. The others are cancelled, with credits returned.',
    includeFollowing: 'Also cancel the rest of the series',
    isCancelled: 'This window was cancelled.',
    cancelled: 'Group window cancelled',
};

export const settings = {
    title: 'Gym settings',
    name: 'Gym name',
    timezone: 'Timezone',
    country: 'Country',
    countryHint: 'Phone numbers without + are read as this country’s.',
    cancelLeadHours: 'Cancellation lead time in hours',
    autoConfirm: 'Confirm bookings automatically',
    autoConfirmHint: 'Otherwise they are tentative until staff confirm them.',
    healthDeclaration: 'Health declaration',
    timezoneTitle: 'Change the timezone?',
    timezoneMessage:
        'Each booking keeps its moment in time, so it will show at a different hour. Weekly hours keep their clock times.',
    changeTimezone: 'Change timezone',
    saved: 'Settings saved',
};

export const reports = {
    title: 'Reports',
    subject: { providers: 'Providers', memberships: 'Memberships', credits: 'Credits' },
    noShowRate: 'No-show rate',
    utilization: '{{percent}} of hours used: {{booked}} of {{available}}',
    noHours: 'No weekly hours in these dates',
    ends: 'Ends {{date}}',
    intro: {
        providers: 'A group window is one session. Attendance counts each member in it.',
        memberships: 'Memberships that end in these dates and haven’t been renewed.',
        credits: 'Unused credits that expire in these dates.',
    },
    empty: 'Nothing expires',
    emptyHint: 'Try a longer range of dates.',
};
