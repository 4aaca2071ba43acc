/** @typedef {'active' | 'frozen' | 'expired' | 'cancelled'} MembershipStatus */

const includesDate = (membership, date) =>
    membership.startDate <= date && date <= membership.endDate;

/** @returns {MembershipStatus} Expiry is derived from `date`, so no job has to store it. */
export const getMembershipStatus = (membership, date) => {
    if (membership.status !== 'cancelled' && membership.endDate < date) {
        return 'expired';
    }
    return membership.status;
};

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
    const sorted = [...memberships].sort((first, second) =>
        first.endDate.localeCompare(second.endDate),
    );
    const unexpired = sorted.filter(membership => membership.endDate >= today);
    const uncancelled = unexpired.find(membership => membership.status !== 'cancelled');
    return uncancelled ?? unexpired[0] ?? sorted.at(-1) ?? null;
};
