import { toGymDate } from '@kettlebook/domain';
import { createBooking } from '../api/bookings';
import { BOOKING_CHANGES } from '../sync/invalidation';
import { useBookings } from './bookings';
import { useApiMutation } from './useApiMutation';
import { useGym } from './useGym';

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
