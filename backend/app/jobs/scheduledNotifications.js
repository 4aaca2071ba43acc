import {
    DAY_MS,
    EXPIRY_WARNING_DAYS,
    addDays,
    addMilliseconds,
    toInstant,
} from '@kettlebook/domain';
import { runInTransaction } from '../context.js';
import { findOpenBookings } from '../models/bookings.js';
import { findExpiringBatches } from '../models/creditBatches.js';
import { notifyMember, toBookingDetails } from '../services/notifications.js';

const notifyUpcomingBookings = async context => {
    const { db, settings, now, today } = context;
    // From tomorrow on, so that a booking made on the day gets no reminder.
    const startsWithin = {
        start: toInstant(today, '24:00', settings.timezone),
        end: addMilliseconds(now, DAY_MS),
    };

    for (const booking of await findOpenBookings(db, { startsWithin })) {
        await notifyMember(
            {
                userId: booking.memberId,
                kind: 'bookingReminder',
                details: toBookingDetails(booking),
                deduplicationKey: `reminder:${booking.id}:${booking.start.toISOString()}`,
            },
            context,
        );
    }
};

const notifyExpiringCredits = async context => {
    const { db, today } = context;
    const batches = await findExpiringBatches(db, {
        firstDate: today,
        lastDate: addDays(today, EXPIRY_WARNING_DAYS),
    });

    for (const { id, memberId, remaining, validUntil } of batches) {
        await notifyMember(
            {
                userId: memberId,
                kind: 'creditsExpiring',
                details: { count: remaining, validUntil },
                deduplicationKey: `expiry:${id}:${validUntil}`,
            },
            context,
        );
    }
};

export const createScheduledNotifications = async (payload, context) => {
    if (context.settings) {
        await runInTransaction(context, notifyUpcomingBookings);
        await runInTransaction(context, notifyExpiringCredits);
    }
};
