import { isWithinAvailability } from '@kettlebook/domain';
import { publishScheduleChange } from '../live/events.js';
import { findAvailabilityRules, replaceAvailabilityRules } from '../models/availabilityRules.js';
import { findOpenBookings } from '../models/bookings.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { findActiveProviders } from '../models/users.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { requireProvider } from '../services/providers.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

export const listProviders = async (input, { db }) => ({ items: await findActiveProviders(db) });

export const getAvailability = async ({ id: providerId }, context) => {
    await requireProvider(providerId, context);
    return { items: await findAvailabilityRules(context.db, providerId) };
};

export const setAvailability = async ({ id: providerId, rules, affected }, context) => {
    const { db, settings, now } = context;
    await lockSchedule(db, { wholeGym: true });
    const { items: previousRules } = await getAvailability({ id: providerId }, context);

    const upcomingBookings = await findOpenBookings(db, {
        providerId,
        type: 'trainer',
        overlaps: { start: now, end: null },
    });
    // A booking that an earlier change already kept outside the hours is not listed again.
    const bookings = upcomingBookings.filter(
        booking =>
            isWithinAvailability(booking, previousRules, settings.timezone) &&
            !isWithinAvailability(booking, rules, settings.timezone),
    );
    await resolveAffectedBookings(
        { bookings, affected, reason: CANCELLATION_REASONS.hoursChanged },
        context,
    );

    await replaceAvailabilityRules(db, providerId, rules);
    publishScheduleChange(providerId, context);
    return { items: await findAvailabilityRules(db, providerId) };
};
