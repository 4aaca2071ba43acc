import { randomUUID } from 'node:crypto';
import {
    DAYS_PER_WEEK,
    DAY_MS,
    addMilliseconds,
    countDays,
    getDateRangeInterval,
    getStatusChangeError,
    isMember,
    listWeeklyInstants,
    toGymDate,
} from '@kettlebook/domain';
import { createFieldError } from '../errors.js';
import { publishScheduleChange } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import {
    findFollowingWindows,
    findGroupWindows,
    insertGroupWindow,
    updateGroupWindow,
} from '../models/groupWindows.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { cancelOpenBooking } from '../services/bookingCancellation.js';
import { applyBookingStatus } from '../services/bookingStatus.js';
import {
    checkStartsInFuture,
    findDisplacedBookings,
    lockGroupWindow,
    requireGroupWindow,
} from '../services/groupWindows.js';
import { authorizeScheduleAccess } from '../services/permissions.js';
import { notifyWaitingMembers } from '../services/waitlist.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

const MAX_SERIES_WEEKS = 53;

export const getGroupWindow = ({ id }, context) => requireGroupWindow(id, context);

export const listGroupWindows = async ({ date }, { db, caller, settings }) => {
    const groupWindows = await findGroupWindows(
        db,
        getDateRangeInterval(date, date, settings.timezone),
    );
    return {
        items: groupWindows.filter(groupWindow => !(groupWindow.suspended && isMember(caller))),
    };
};

const listOccurrences = ({ start, end, repeatUntil }, { timezone }) => {
    if (!repeatUntil) {
        return [{ start, end }];
    }
    const weekCount = Math.ceil(countDays(toGymDate(start, timezone), repeatUntil) / DAYS_PER_WEEK);
    if (weekCount < 1 || weekCount > MAX_SERIES_WEEKS || end - start > DAY_MS) {
        throw createFieldError({
            field: 'repeatUntil',
            type: 'series.length',
            limit: MAX_SERIES_WEEKS,
            message: `must be within ${MAX_SERIES_WEEKS} weeks after "start", for a window of at most 24 hours`,
        });
    }
    return listWeeklyInstants(start, weekCount, timezone).map(occurrenceStart => ({
        start: occurrenceStart,
        end: addMilliseconds(occurrenceStart, end - start),
    }));
};

/** With `repeatUntil`, creates a weekly series and returns its first window. */
export const createGroupWindow = async (input, context) => {
    const { db, settings } = context;
    const { providerId, affected } = input;
    checkStartsInFuture(input, context);
    const intervals = listOccurrences(input, settings);

    await lockSchedule(db, { wholeGym: true });
    const bookings = [];
    for (const [index, interval] of intervals.entries()) {
        // A holiday in a later week suspends that window instead of refusing the series.
        bookings.push(
            ...(await findDisplacedBookings(
                { ...interval, providerId, allowsTimeOff: index > 0 },
                context,
            )),
        );
    }
    await resolveAffectedBookings(
        {
            bookings,
            affected,
            reason: CANCELLATION_REASONS.windowAdded,
            canKeep: false,
        },
        context,
    );

    const seriesId = intervals.length > 1 ? randomUUID() : null;
    const insertedWindows = [];
    for (const interval of intervals) {
        insertedWindows.push(await insertGroupWindow(db, { ...input, ...interval, seriesId }));
    }
    publishScheduleChange(providerId, context);
    return requireGroupWindow(insertedWindows[0].id, context);
};

export const cancelGroupWindow = async ({ id, reason, includeFollowing }, context) => {
    const { db } = context;
    const firstWindow = await lockGroupWindow(id, context);
    const followingWindows = includeFollowing ? await findFollowingWindows(db, firstWindow) : [];

    for (const groupWindow of [firstWindow, ...followingWindows]) {
        authorizeScheduleAccess(groupWindow.providerId, context);
        await notifyWaitingMembers({ kind: 'waitlistCancelled', groupWindow }, context);
        await updateGroupWindow(db, groupWindow.id, { cancelled: true });
        for (const booking of await findOpenBookings(db, { groupWindowId: groupWindow.id })) {
            await cancelOpenBooking({ booking, reason }, context);
        }
        publishScheduleChange(groupWindow.providerId, context);
    }
    return requireGroupWindow(id, context);
};

/** Applies `status` to each of the window's bookings that allows it, and leaves the others. */
export const changeRosterStatus = async ({ id, status }, context) => {
    await lockGroupWindow(id, context);
    const openBookings = await findOpenBookings(context.db, { groupWindowId: id });
    const bookings = openBookings.filter(
        booking => !getStatusChangeError(booking, status, context.now),
    );
    for (const booking of bookings) {
        await applyBookingStatus({ booking, status }, context);
    }
    return { changedCount: bookings.length };
};
