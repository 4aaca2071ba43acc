const SLOT_RESOURCES = ['slots', 'bookingDays', 'seriesPreview'];
const WINDOW_RESOURCES = ['groupWindows', 'groupWindow', 'windowDays'];
const CLIENT_RESOURCES = ['clients', 'client', 'setupProgress', 'report'];

/**
 * The query resources that each kind of change outdates. A mutation names its changes, and the live
 * event `<change>.changed` reports one from another device.
 */
const RESOURCES_BY_CHANGE = {
    booking: ['bookings', 'booking', 'clients', 'dashboard', 'report'],
    slots: SLOT_RESOURCES,
    windows: WINDOW_RESOURCES,
    schedule: [
        'availability',
        'timeOff',
        'bookings',
        'booking',
        'waitlist',
        'report',
        'dashboard',
        'setupProgress',
        ...WINDOW_RESOURCES,
    ],
    credits: ['credits', 'ledger', 'seriesPreview', ...CLIENT_RESOURCES],
    membership: ['membership', ...CLIENT_RESOURCES],
    waitlist: ['waitlist'],
    member: ['profile', 'deletionRequests', 'bookings', 'booking', ...CLIENT_RESOURCES],
    employees: [
        'profile',
        'employees',
        'roleGrants',
        'providers',
        'bookings',
        'booking',
        'setupProgress',
        ...SLOT_RESOURCES,
        ...WINDOW_RESOURCES,
    ],
    medical: ['medicalRecords', 'weights', 'recordVersions', 'accessLog'],
    notifications: ['notifications', 'unreadCount'],
    calendarFeed: ['calendarFeed'],
    settings: ['settings', 'bookings', 'dashboard', ...SLOT_RESOURCES, ...WINDOW_RESOURCES],
};

export const BOOKING_CHANGES = ['booking', 'slots', 'windows', 'credits'];
export const SCHEDULE_CHANGES = ['schedule', ...BOOKING_CHANGES];

/**
 * Refetches the outdated queries that are in use, and marks the others stale.
 * @param {{name: string, providerId?: string}[]} changes `providerId` narrows it to that provider.
 */
export const invalidateChanges = async (queryClient, changes) => {
    const predicate = ({ queryKey: [resource, params] }) =>
        changes.some(
            ({ name, providerId }) =>
                RESOURCES_BY_CHANGE[name]?.includes(resource) &&
                (!providerId || providerId === params.providerId),
        );
    // A first load that is still in flight may predate the change, and invalidation would reuse it.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
};

/** Skips photos, because a changed photo has a new URL. */
export const invalidateEverything = queryClient =>
    queryClient.invalidateQueries({
        predicate: ({ queryKey: [resource] }) => resource !== 'photo',
    });
