import { hasOverlap, isProvider } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { publishScheduleChange } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import {
    deleteTimeOff,
    findTimeOff,
    findUnfinishedTimeOff,
    insertTimeOff,
} from '../models/timeOff.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { notifyGeneralStaff } from '../services/notifications.js';
import { authorizeScheduleAccess, getProviderScope } from '../services/permissions.js';
import { requireProvider } from '../services/providers.js';
import { offerReopenedWindows } from '../services/waitlistPromotion.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

export const getTimeOff = async ({ id }, context) => {
    const timeOff = requireRecord(await findTimeOff(context.db, id), 'Time off', id);
    authorizeScheduleAccess(timeOff.providerId, context);
    return timeOff;
};

export const createTimeOff = async ({ providerId, start, end, affected }, context) => {
    const { db, caller } = context;
    authorizeScheduleAccess(providerId, context);
    await lockSchedule(db, { wholeGym: true });
    const provider = providerId && (await requireProvider(providerId, context));

    const timeOff = await insertTimeOff(db, { providerId, start, end });
    const overlappingBookings = await findOpenBookings(db, { providerId, overlaps: timeOff });
    await resolveAffectedBookings(
        {
            bookings: overlappingBookings.filter(booking => booking.end > context.now),
            affected,
            reason: providerId ? CANCELLATION_REASONS.providerAway : CANCELLATION_REASONS.gymClosed,
        },
        context,
    );
    if (isProvider(caller)) {
        await notifyGeneralStaff(
            { kind: 'timeOffAdded', details: { providerName: provider.name, start, end } },
            context,
        );
    }
    publishScheduleChange(providerId, context);
    return timeOff;
};

export const listTimeOff = ({ page }, { db, caller, now }) =>
    findUnfinishedTimeOff(db, { providerId: getProviderScope(caller), now, page });

export const removeTimeOff = async ({ id }, context) => {
    await lockSchedule(context.db, { wholeGym: true });
    const timeOff = await getTimeOff({ id }, context);
    await deleteTimeOff(context.db, id);
    await offerReopenedWindows(
        entry =>
            hasOverlap(entry, timeOff) && [null, entry.provider?.id].includes(timeOff.providerId),
        context,
    );
    publishScheduleChange(timeOff.providerId, context);
};
