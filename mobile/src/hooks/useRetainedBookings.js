import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { deduplicateById } from '../utils/records';

const compareByStart = (first, second) =>
    first.start.localeCompare(second.start) || first.id.localeCompare(second.id);

/**
 * Keeps the result of each mutation with `meta.retainsBooking` in the list, until the screen loses focus
 * or `filterKey` changes. Otherwise the next row would move under the finger and receive a double tap.
 * @param {import('@kettlebook/domain/records.js').Booking[] | undefined} bookings In start order.
 */
export const useRetainedBookings = (bookings, filterKey) => {
    const mutationCache = useQueryClient().getMutationCache();
    const isFocused = useIsFocused();
    const [retainedBookings, setRetainedBookings] = useState([]);

    useLayoutEffect(() => {
        const unsubscribe = mutationCache.subscribe(({ action, mutation }) => {
            if (action?.type === 'success' && mutation.meta?.retainsBooking) {
                setRetainedBookings(previous => [...previous, mutation.state.data]);
            }
        });
        return () => {
            unsubscribe();
            setRetainedBookings([]);
        };
    }, [mutationCache, isFocused, filterKey]);

    return bookings && deduplicateById([...retainedBookings, ...bookings]).sort(compareByStart);
};
