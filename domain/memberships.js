import { addDays, countDays, getLaterDate, getTermEndDate } from './gymTime.js';

/** @typedef {'active' | 'frozen' | 'expired' | 'cancelled'} MembershipStatus */

const includesDate = (membership, date) =>
    membership.startDate <= date && date <= membership.endDate;

const compareByEndDate = (first, second) => first.endDate.localeCompare(second.endDate);

/** True if a dated freeze covers `date` or starts after it. */
export const hasUnfinishedDatedFreeze = (membership, date) =>
    Boolean(membership.freezeEndDate) && membership.freezeEndDate >= date;

/** @returns {MembershipStatus} Derived from `date`, so no job has to start or end a status. */
export const getMembershipStatus = (membership, date) => {
    if (membership.status === 'cancelled') {
        return 'cancelled';
    }
    if (membership.endDate < date) {
        return 'expired';
    }
    if (hasUnfinishedDatedFreeze(membership, date) && membership.freezeStartDate <= date) {
        return 'frozen';
    }
    return membership.status;
};

export const canFreezeMembership = (membership, today) =>
    getMembershipStatus(membership, today) === 'active' &&
    !hasUnfinishedDatedFreeze(membership, today);

export const hasActiveMembership = (memberships, date) =>
    memberships.some(
        membership =>
            includesDate(membership, date) && getMembershipStatus(membership, date) === 'active',
    );

/**
 * The membership that covers `today`, else the next, else the latest. A cancelled one is selected
 * only if no other is current or upcoming, because it can overlap the record that replaced it.
 * @returns {import('./records.js').Membership | null}
 */
export const selectCurrentMembership = (memberships, today) => {
    const sorted = [...memberships].sort(compareByEndDate);
    const unexpired = sorted.filter(membership => membership.endDate >= today);
    const uncancelled = unexpired.find(membership => membership.status !== 'cancelled');
    return uncancelled ?? unexpired[0] ?? sorted.at(-1) ?? null;
};

const AVERAGE_DAYS_PER_MONTH = 365 / 12;

/** A renewal repeats the latest plan for as many months, from the day after it ends or from today. */
export const suggestNextMembership = (memberships, today) => {
    const latest = memberships
        .filter(({ status }) => status !== 'cancelled')
        .sort(compareByEndDate)
        .at(-1);
    if (!latest) {
        return { planName: '', startDate: today, endDate: getTermEndDate(today, 1) };
    }
    const monthCount = Math.max(
        1,
        Math.round(countDays(latest.startDate, latest.endDate) / AVERAGE_DAYS_PER_MONTH),
    );
    const startDate = getLaterDate(today, addDays(latest.endDate, 1));
    return { planName: latest.planName, startDate, endDate: getTermEndDate(startDate, monthCount) };
};
