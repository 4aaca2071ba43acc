import { countUsableCredits } from '@kettlebook/domain';
import { formatCount, quoteText } from '../terminal.js';
import { describeCorruption } from './corruption.js';
import { isSameText } from './matching.js';

export const describeMembership = ({ planName, startDate, endDate, status }) =>
    `${status === 'active' ? '' : `${status} `}membership ${quoteText(planName)} from ${startDate} to ${endDate}`;

export const describeCredits = ({ total, validUntil }) =>
    `${formatCount(total, 'credit')} until ${validUntil}`;

const isSameMembership = (first, second) =>
    first.startDate === second.startDate &&
    first.endDate === second.endDate &&
    isSameText(first.planName, second.planName);

const hasDateOverlap = (first, second) =>
    first.status !== 'cancelled' &&
    second.status !== 'cancelled' &&
    first.startDate <= second.endDate &&
    second.startDate <= first.endDate;

/** @returns {{membership?: object, note?: string, error?: string}} `membership` is one to add. */
export const planMembership = (membership, person) => {
    if (!membership) {
        return {};
    }
    const duplicate = person.memberships.find(other => isSameMembership(membership, other));
    if (duplicate) {
        return duplicate.status === membership.status
            ? {}
            : { note: 'The membership exists already, and its status is not changed.' };
    }
    const conflict = person.memberships.find(other => hasDateOverlap(membership, other));
    if (!conflict) {
        return { membership, error: describeCorruption({ planName: membership.planName }) };
    }
    const cause = `The ${describeMembership(membership)} overlaps the ${describeMembership(conflict)}`;
    return conflict.line
        ? { error: `${cause} on line ${conflict.line}. Correct the dates or delete one.` }
        : { note: `${cause} in the app, and is not added.` };
};

/** @returns {{credits?: object, note?: string}} `credits` is a batch to add. */
export const planCredits = (credits, person, today) => {
    if (!credits) {
        return {};
    }
    // Once the app has a member's credits, adding a balance from a file would count them twice.
    if (person.batches.length > 0) {
        const usableCount = countUsableCredits(person.batches, today);
        return usableCount === credits.total
            ? {}
            : {
                  note: `Not added: ${describeCredits(credits)}. The app already keeps this member's credits (${usableCount} usable); adjust them there.`,
              };
    }
    const duplicate = person.plannedBatches?.find(
        batch => batch.total === credits.total && batch.validUntil === credits.validUntil,
    );
    if (duplicate) {
        return { note: `The credits repeat those on line ${duplicate.line} and count once.` };
    }
    return {
        credits,
        note: credits.validUntil < today ? 'The credits have already expired.' : undefined,
    };
};
