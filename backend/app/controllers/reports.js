import { countAvailableMinutes, countWeekdays, getDateRangeInterval } from '@kettlebook/domain';
import {
    findExpiringCreditPage,
    findExpiringMembershipPage,
    findProviderActivity,
} from '../models/reports.js';

const divideOrNull = (dividend, divisor) => (divisor > 0 ? dividend / divisor : null);

export const getProviderReport = async ({ from, to }, { db, settings: { timezone } }) => {
    const providers = await findProviderActivity(db, getDateRangeInterval(from, to, timezone));
    const weekdayCounts = countWeekdays(from, to);

    return {
        items: providers.map(({ rules, timeOff, ...provider }) => {
            const availableMinutes = countAvailableMinutes({
                rules,
                timeOff,
                weekdayCounts,
                timezone,
            });
            return {
                ...provider,
                availableMinutes,
                noShowRate: divideOrNull(provider.noShows, provider.attended + provider.noShows),
                utilization: divideOrNull(provider.bookedMinutes, availableMinutes),
            };
        }),
    };
};

export const listExpiringMemberships = (range, { db }) => findExpiringMembershipPage(db, range);

export const listExpiringCredits = (range, { db }) => findExpiringCreditPage(db, range);
