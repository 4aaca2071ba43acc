import { countAvailableMinutes, countWeekdays, getDateRangeInterval } from '@kettlebook/domain';
import {
    findExpiringCreditPage,
    findExpiringMembershipPage,
    findProviderActivity,
} from '../models/reports.js';

const divideOrNull = (dividend, divisor) => (divisor > 0 ? dividend / divisor : null);

const toReportItem = (provider, availableMinutes) => ({
    id: provider.id,
    name: provider.name,
    role: provider.role,
    photoUrl: provider.photoUrl,
    sessions: provider.sessions,
    attended: provider.attended,
    noShows: provider.noShows,
    noShowRate: divideOrNull(provider.noShows, provider.attended + provider.noShows),
    bookedMinutes: provider.bookedMinutes,
    availableMinutes,
    utilization: divideOrNull(provider.bookedMinutes, availableMinutes),
});

export const getProviderReport = async ({ from, to }, { db, settings: { timezone } }) => {
    const providers = await findProviderActivity(db, getDateRangeInterval(from, to, timezone));
    const weekdayCounts = countWeekdays(from, to);
    const countProviderMinutes = ({ rules, timeOff }) =>
        countAvailableMinutes({ rules, timeOff, weekdayCounts, timezone });

    return {
        items: providers.map(provider => toReportItem(provider, countProviderMinutes(provider))),
    };
};

export const listExpiringMemberships = (range, { db }) => findExpiringMembershipPage(db, range);

export const listExpiringCredits = (range, { db }) => findExpiringCreditPage(db, range);
