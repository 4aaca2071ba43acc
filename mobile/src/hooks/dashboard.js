import { canManageSchedule } from '@kettlebook/domain';
import { fetchDashboard, fetchSetupProgress } from '../api/dashboard';
import { useBookings } from './bookings';
import { useGroupWindows } from './groupWindows';
import { useApiQuery } from './useApiQuery';
import { useDisplayableData } from './useDisplayableData';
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
    const bookings = useDisplayableData(bookingsQuery);
    const groupWindows = useDisplayableData(windowsQuery);
    if (!groupWindows) {
        return windowsQuery;
    }
    if (!bookings) {
        return bookingsQuery;
    }

    const { hasNextPage } = bookingsQuery;
    const isInLoadedRange = ({ start }) => !hasNextPage || start <= bookings.at(-1).start;
    const sessions = [
        ...bookings.filter(booking => booking.status !== 'cancelled'),
        ...groupWindows.filter(
            groupWindow =>
                canManageSchedule(user, groupWindow.providerId) && isInLoadedRange(groupWindow),
        ),
    ];
    return {
        ...bookingsQuery,
        data: sessions.sort((first, second) => first.start.localeCompare(second.start)),
    };
};
