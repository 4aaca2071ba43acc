/** The query resources that each kind of change outdates, whether made here or on another device. */
const RESOURCES_BY_CHANGE = {
    booking: ['bookings', 'booking'],
    slots: ['slots', 'bookingDays'],
    windows: ['groupWindows', 'windowDays'],
    credits: ['credits'],
};

/**
 * Refetches the outdated queries that are on screen, and marks the others stale.
 * @param {keyof RESOURCES_BY_CHANGE} change
 * @param {object} [params] Limits it to the queries whose params include these.
 */
export const invalidateChange = (queryClient, change, params = {}) => {
    for (const resource of RESOURCES_BY_CHANGE[change] ?? []) {
        queryClient.invalidateQueries({ queryKey: [resource, params] });
    }
};
