import { DAY_MS, addMilliseconds, isMember } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import {
    deleteCalendarFeed,
    findFeedOwner,
    findFeedToken,
    findMemberCalendar,
    findProviderCalendar,
    insertCalendarFeed,
} from '../models/calendarFeeds.js';
import { findSettings } from '../models/settings.js';
import { encodeCalendar } from '../services/calendarEncoding.js';

const HISTORY_MS = 30 * DAY_MS;
const EVENT_STATUSES = { tentative: 'TENTATIVE', cancelled: 'CANCELLED' };

export const getFeedLink = async (input, { db, caller, config }) => {
    const token = await findFeedToken(db, caller.id);
    return { url: token ? `${config.publicUrl}/calendars/${token}/sessions.ics` : null };
};

export const enableFeed = async (input, context) => {
    await insertCalendarFeed(context.db, context.caller.id);
    return getFeedLink(input, context);
};

export const revokeFeed = async (input, { db, caller }) => {
    await deleteCalendarFeed(db, caller.id);
};

// Third-party servers fetch the feed, so it names no member and reveals no clinical appointment.
const getEventSummary = ({ isClinical, title, providerName }) => {
    if (isClinical) {
        return 'Appointment';
    }
    return title ?? (providerName ? `Training with ${providerName}` : 'One-to-one session');
};

export const renderFeed = async ({ token }, { db, now }) => {
    const owner = requireRecord(await findFeedOwner(db, token), 'Calendar', token);
    const findEntries = isMember(owner) ? findMemberCalendar : findProviderCalendar;
    const entries = await findEntries(db, {
        userId: owner.id,
        since: addMilliseconds(now, -HISTORY_MS),
    });

    return encodeCalendar({
        name: (await findSettings(db)).name,
        now,
        events: entries.map(entry => ({
            ...entry,
            summary: getEventSummary(entry),
            status: EVENT_STATUSES[entry.status] ?? 'CONFIRMED',
        })),
    });
};
