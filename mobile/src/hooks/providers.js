import { useIsFocused } from '@react-navigation/native';
import { fetchBookingDays, fetchProviders, fetchSlots } from '../api/providers';
import { useApiQuery } from './useApiQuery';

export const useProviders = () =>
    useApiQuery({ resource: 'providers', request: fetchProviders, persistence: 'always' });

// Every device hears of every booked slot, so only the screen in view subscribes and refetches.
export const useSlots = ({ providerId, date }) =>
    useApiQuery({
        resource: 'slots',
        request: fetchSlots,
        params: { providerId, date },
        persistence: 'recent',
        subscribed: useIsFocused(),
    });

/** Without `providerId`, the days are those of the group windows. */
export const useBookingDays = ({ providerId, from }) =>
    useApiQuery({
        resource: providerId ? 'bookingDays' : 'windowDays',
        request: fetchBookingDays,
        params: { providerId, from },
        persistence: 'recent',
        subscribed: useIsFocused(),
    });
