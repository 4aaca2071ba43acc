import {
    addDays,
    canFreezeMembership,
    countDays,
    getLaterDate,
    hasUnfinishedDatedFreeze,
} from '@kettlebook/domain';
import { ApiError, createFieldError } from '../errors.js';
import { findCreditBatches } from '../models/creditBatches.js';
import {
    findFreezeExtensions,
    findMemberships,
    shiftMembershipDates,
    updateMembership,
} from '../models/memberships.js';
import { setBatchExpiry } from '../services/credits.js';
import { changeMembership } from '../services/memberships.js';
import { LEDGER_REASONS } from '../storedTexts.js';

/** The renewals that an extension of `dayCount` days would overlap, directly or in a chain. */
const findDisplacedRenewalIds = async (membership, dayCount, { db }) => {
    const renewalIds = [];
    let previousEndDate = membership.endDate;
    for (const { id, status, startDate, endDate } of await findMemberships(
        db,
        membership.memberId,
    )) {
        const isDisplaced =
            startDate > previousEndDate && startDate <= addDays(previousEndDate, dayCount);
        if (status !== 'cancelled' && isDisplaced) {
            renewalIds.push(id);
            previousEndDate = endDate;
        }
    }
    return renewalIds;
};

const shiftBatchExpiries = async ({ batches, dayCount, reason }, context) => {
    for (const batch of batches) {
        const shiftedDate = addDays(batch.validUntil, dayCount);
        await setBatchExpiry(
            { batch, validUntil: getLaterDate(shiftedDate, batch.validFrom), reason },
            context,
        );
    }
};

const checkFreezeDates = (membership, { startDate, endDate, extendMembership }) => {
    // Days that an earlier freeze covered cannot be frozen, and extended, again.
    const earliestDate = membership.freezeEndDate
        ? addDays(membership.freezeEndDate, 1)
        : membership.startDate;
    const datesByField = extendMembership ? { startDate } : { startDate, endDate };
    for (const [field, date] of Object.entries(datesByField)) {
        if (date < earliestDate || date > membership.endDate) {
            throw createFieldError({
                field,
                type: 'freeze.outside',
                message: `must be from ${earliestDate} to ${membership.endDate}`,
            });
        }
    }
};

const startDatedFreeze = async (membership, freeze, context) => {
    const { db } = context;
    const { startDate, endDate, extendMembership, extendCredits } = freeze;
    checkFreezeDates(membership, freeze);
    const dayCount = countDays(startDate, endDate);

    const renewalIds = await findDisplacedRenewalIds(membership, dayCount, context);
    if (extendMembership) {
        await shiftMembershipDates(db, { id: membership.id, renewalIds, dayCount });
    }
    const memberBatches = extendCredits ? await findCreditBatches(db, membership.memberId) : [];
    const batches = memberBatches.filter(
        batch => batch.validFrom <= endDate && batch.validUntil >= startDate,
    );
    await shiftBatchExpiries({ batches, dayCount, reason: LEDGER_REASONS.frozen }, context);

    await updateMembership(db, membership.id, {
        freezeStartDate: startDate,
        freezeEndDate: endDate,
        freezeExtensions: {
            isMembershipExtended: extendMembership,
            renewalIds,
            batchIds: batches.map(batch => batch.id),
        },
    });
};

/** Reverts the extension for the days that are no longer frozen. */
const endDatedFreeze = async (membership, context) => {
    const { db, today } = context;
    const dayCount = -countDays(
        getLaterDate(today, membership.freezeStartDate),
        membership.freezeEndDate,
    );
    const { isMembershipExtended, renewalIds, batchIds } = await findFreezeExtensions(
        db,
        membership.id,
    );

    // An edit since the freeze can have left the membership too short to shorten.
    if (isMembershipExtended && addDays(membership.endDate, dayCount) >= membership.startDate) {
        await shiftMembershipDates(db, {
            id: membership.id,
            renewalIds,
            dayCount,
        });
    }
    const memberBatches = await findCreditBatches(db, membership.memberId);
    const batches = memberBatches.filter(batch => batchIds.includes(batch.id));
    await shiftBatchExpiries({ batches, dayCount, reason: LEDGER_REASONS.unfrozen }, context);

    // The days already frozen stay on record, so that they cannot be extended again.
    const remainingFreeze =
        membership.freezeStartDate < today
            ? { freezeEndDate: addDays(today, -1) }
            : { freezeStartDate: null, freezeEndDate: null };
    await updateMembership(db, membership.id, { ...remainingFreeze, freezeExtensions: null });
};

/** Without dates, the freeze starts now and lasts until it is ended. */
export const freezeMembership = (input, context) =>
    changeMembership(
        input,
        membership => {
            if (!canFreezeMembership(membership, context.today)) {
                throw new ApiError(
                    'INVALID_TRANSITION',
                    `Membership ${membership.id} is not active or already has a freeze`,
                );
            }
            return input.startDate
                ? startDatedFreeze(membership, input, context)
                : updateMembership(context.db, membership.id, { status: 'frozen' });
        },
        context,
    );

export const unfreezeMembership = (input, context) =>
    changeMembership(
        input,
        membership => {
            if (membership.status === 'frozen') {
                return updateMembership(context.db, membership.id, { status: 'active' });
            }
            if (!hasUnfinishedDatedFreeze(membership, context.today)) {
                throw new ApiError(
                    'INVALID_TRANSITION',
                    `Membership ${membership.id} has no freeze to end`,
                );
            }
            return endDatedFreeze(membership, context);
        },
        context,
    );
