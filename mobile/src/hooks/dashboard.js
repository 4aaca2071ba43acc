import { canManageSchedule } from '@kettlebook/domain';
import { fetchDashboard, fetchSetupProgress } from '../api/dashboard';
import { hasDisplayableData } from '../utils/requestError';
import { useBookings } from './bookings';
import { useGroupWindows } from './groupWindows';
import { useApiQuery } from './useApiQuery';
import { useGym } from './useGym';

// The date is part of the key, so that the figures reload at midnight.
export const useDashboard = date =>
    useApiQuery({
        resource: 'dashboard',
        request: fetchDashboard,
        params: { date },
        persistence: 'recent',
    });

export const useSetupProgress = () =>
    useApiQuery({ resource: 'setupProgress', request: fetchSetupProgress });

/** The date's one-to-one bookings and group windows as one paged query, in start order. */
export const useAgenda = date => {
    const { user } = useGym();
    const bookingsQuery = useBookings({ date, type: 'trainer' });
    const windowsQuery = useGroupWindows(date);
    if (!hasDisplayableData(windowsQuery)) {
        return windowsQuery;
    }
    if (!hasDisplayableData(bookingsQuery)) {
        return bookingsQuery;
    }

    const { data: bookings, hasNextPage } = bookingsQuery;
    const isInLoadedRange = ({ start }) => !hasNextPage || start <= bookings.at(-1).start;
    const sessions = [
        ...bookings.filter(booking => booking.status !== 'cancelled'),
        ...windowsQuery.data.filter(
            groupWindow =>
                canManageSchedule(user, groupWindow.providerId) && isInLoadedRange(groupWindow),
        ),
    ];
    return {
        ...bookingsQuery,
        data: sessions.sort((first, second) => first.start.localeCompare(second.start)),
    };
};
