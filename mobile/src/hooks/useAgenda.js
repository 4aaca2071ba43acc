import { canManageSchedule } from '@kettlebook/domain';
import { useGroupWindows } from './groupWindows';
import { useDisplayableData } from './useDisplayableData';
import { useGym } from './useGym';

/** The group windows of `date` that the user manages, merged into `bookingsQuery` in start order. */
export const useAgenda = (bookingsQuery, date) => {
    const { user } = useGym();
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
    // Windows come first, so that the stable sort puts each one above its bookings.
    const sessions = [
        ...groupWindows.filter(
            groupWindow =>
                canManageSchedule(user, groupWindow.providerId) && isInLoadedRange(groupWindow),
        ),
        ...bookings,
    ];
    return {
        ...bookingsQuery,
        data: sessions.sort((first, second) => first.start.localeCompare(second.start)),
    };
};
