import { publishBookingChange } from '../live/events.js';
import { updateBookingStatus } from '../models/bookings.js';
import { notifyBookingConfirmed } from './notifications.js';

/** Applies a status change that getStatusChangeError allows. The caller holds the schedule locks. */
export const applyBookingStatus = async ({ booking, status }, context) => {
    const updatedBooking = await updateBookingStatus(context.db, {
        id: booking.id,
        status,
        now: context.now,
    });
    publishBookingChange(updatedBooking, context);
    if (status === 'confirmed') {
        await notifyBookingConfirmed(updatedBooking, context);
    }
    return updatedBooking;
};
