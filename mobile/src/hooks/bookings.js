import { useIsFocused } from '@react-navigation/native';
import {
    cancelBooking,
    changeBookingStatus,
    createBookingSeries,
    fetchBooking,
    fetchBookings,
    fetchSeriesPreview,
    rescheduleBooking,
} from '../api/bookings';
import { BOOKING_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, useRecordQuery } from './useApiQuery';

export const useBookings = (params, options) =>
    usePagedQuery({
        resource: 'bookings',
        request: fetchBookings,
        params,
        persistence: 'recent',
        ...options,
    });

/** General Staff receive an event for every booking, so their long lists refetch only while in view. */
export const useStaffBookings = params => useBookings(params, { subscribed: useIsFocused() });

export const useBooking = (id, listedBooking) =>
    useRecordQuery({ resource: 'booking', request: fetchBooking, id, listedRecord: listedBooking });

// Shows the new status without waiting for the refetch, so a row cannot offer a stale action.
const replaceCachedBooking = (queryClient, booking) => {
    const replaceInPage = page => ({
        ...page,
        items: page.items.map(item => (item.id === booking.id ? booking : item)),
    });
    queryClient.setQueriesData({ queryKey: ['booking', { id: booking.id }] }, booking);
    queryClient.setQueriesData(
        { queryKey: ['bookings'] },
        list => list && { ...list, pages: list.pages.map(replaceInPage) },
    );
};

export const useCancelBooking = () =>
    useApiMutation({
        request: cancelBooking,
        changes: BOOKING_CHANGES,
        updateCache: replaceCachedBooking,
        successKey: booking =>
            booking.creditRestored
                ? 'sessions.cancelledWithCredit'
                : 'sessions.cancelledWithoutCredit',
    });

export const useChangeBookingStatus = () =>
    useApiMutation({
        request: changeBookingStatus,
        changes: ['booking'],
        updateCache: replaceCachedBooking,
        successKey: booking => `bookings.changed.${booking.status}`,
    });

export const useRescheduleBooking = () =>
    useApiMutation({
        request: rescheduleBooking,
        changes: BOOKING_CHANGES,
        updateCache: replaceCachedBooking,
        successKey: 'reschedule.moved',
    });

export const useSeriesPreview = params =>
    useApiQuery({ resource: 'seriesPreview', request: fetchSeriesPreview, params, gcTime: 0 });

export const useCreateBookingSeries = () =>
    useApiMutation({ request: createBookingSeries, changes: BOOKING_CHANGES });
