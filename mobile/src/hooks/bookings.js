import { toGymDate } from '@kettlebook/domain';
import { cancelBooking, createBooking, fetchBooking, fetchBookings } from '../api/bookings';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useGym } from './useGym';

export const useBookings = (params, options) =>
    usePagedQuery({
        resource: 'bookings',
        request: fetchBookings,
        params,
        persistence: 'recent',
        ...options,
    });

/** @param {object} [listedBooking] The row that was tapped. It is shown at once, and offline. */
export const useBooking = (id, listedBooking) =>
    useApiQuery({
        resource: 'booking',
        request: fetchBooking,
        params: { id },
        initialData: listedBooking,
        initialDataUpdatedAt: 0,
        gcTime: 0,
    });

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

export const BOOKING_CHANGES = ['booking', 'slots', 'windows', 'credits'];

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

const isBookingOfSession = (booking, session) =>
    booking.status !== 'cancelled' &&
    (session.groupWindowId
        ? booking.groupWindowId === session.groupWindowId
        : booking.providerId === session.provider.id && booking.start === session.start);

/**
 * @typedef {object} SelectedSession A slot or group window that the user tapped.
 * @property {string} start
 * @property {string} end
 * @property {?import('@kettlebook/domain/records.js').Provider} provider
 * @property {string} [groupWindowId]
 * @property {string} [title]
 */

/**
 * If the response is lost, `booking` is looked up on reconnection, so the user sees what happened.
 * @param {{session: SelectedSession, memberId?: string}} request
 */
export const useBookSession = ({ session, memberId }) => {
    const { settings } = useGym();
    const mutation = useApiMutation({ request: createBooking, changes: BOOKING_CHANGES });

    const isOutcomeUnknown = mutation.error?.code === 'OFFLINE';
    const date = toGymDate(session.start, settings.timezone);
    const { data: bookingsOnDate } = useBookings(
        { date, memberId },
        { enabled: isOutcomeUnknown, gcTime: 0, persistence: undefined },
    );
    const recoveredBooking = bookingsOnDate?.find(booking => isBookingOfSession(booking, session));

    const { groupWindowId, provider, start } = session;
    const variables = groupWindowId
        ? { memberId, groupWindowId }
        : { memberId, providerId: provider.id, start };

    return {
        ...mutation,
        booking: mutation.data ?? recoveredBooking,
        submit: callbacks => mutation.submit(variables, callbacks),
    };
};
