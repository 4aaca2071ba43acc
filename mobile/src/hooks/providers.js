import { useIsFocused } from '@react-navigation/native';
import {
    fetchAvailability,
    fetchBookingDays,
    fetchProviders,
    fetchSlots,
    saveAvailability,
} from '../api/providers';
import { SCHEDULE_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useProviders = () =>
    useApiQuery({ resource: 'providers', request: fetchProviders, persistence: 'always' });

// Every device receives an event for every booked slot, so only the screen in view refetches.
export const useSlots = ({ providerId, date }, placeholderData) =>
    useApiQuery({
        resource: 'slots',
        request: fetchSlots,
        params: { providerId, date },
        placeholderData,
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

export const useAvailability = providerId =>
    useApiQuery({
        resource: 'availability',
        request: fetchAvailability,
        refetchOnMount: 'always',
        params: { providerId },
        persistence: 'recent',
    });

export const useSaveAvailability = () =>
    useApiMutation({
        request: saveAvailability,
        changes: SCHEDULE_CHANGES,
        successKey: 'hours.saved',
    });
