export const common = {
    appName: 'Kettlebook',
    back: 'Back',
    close: 'Close',
    dismiss: 'Dismiss',
    done: 'Done',
    notNow: 'Not now',
    save: 'Save',
    retry: 'Retry',
    loading: 'Loading',
    loadFailed: 'Couldn’t load this',
    needsConnection: 'This needs a connection',
    needsConnectionHint: 'It will load by itself when you’re back online.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    offline: 'Offline',
    lastSync: 'Last synced {{time}}',
    reconnecting: 'Reconnecting…',
    choose: 'Choose',
    clearField: 'Clear {{label}}',
    optionalLabel: '{{label}} (optional)',
};

export const tabs = {
    Home: 'Home',
    Book: 'Book',
    Sessions: 'Sessions',
    Profile: 'Profile',
};

export const roles = {
    member: 'Member',
    trainer: 'Trainer',
    doctor: 'Doctor',
    physio: 'Physiotherapist',
    staff: 'Staff',
};
