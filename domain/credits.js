import { addDays, toEpochMs } from './gymTime.js';

export const isBatchExpired = (batch, today) => batch.validUntil < today;

export const isBatchValidOn = (batch, date) => batch.validFrom <= date && date <= batch.validUntil;

export const isBatchUsable = (batch, date) => batch.remaining > 0 && isBatchValidOn(batch, date);

// The tie-breakers make the app's preview and the server's charge select the same batch.
const compareByExpiry = (first, second) =>
    first.validUntil.localeCompare(second.validUntil) ||
    toEpochMs(first.createdAt) - toEpochMs(second.createdAt) ||
    first.id.localeCompare(second.id);

/**
 * @param {import('./records.js').CreditBatch[]} batches
 * @returns {import('./records.js').CreditBatch | undefined} The usable batch that expires first.
 */
export const selectCreditBatch = (batches, sessionDate) =>
    batches.filter(batch => isBatchUsable(batch, sessionDate)).sort(compareByExpiry)[0];

/** @param {import('./records.js').Booking} booking */
export const canRestoreCredit = (booking, today) =>
    !booking.creditRestored && booking.creditValidUntil >= today;

export const EXPIRY_WARNING_DAYS = 7;

const sumRemaining = batches => batches.reduce((sum, batch) => sum + batch.remaining, 0);

export const countUsableCredits = (batches, today) =>
    sumRemaining(batches.filter(batch => isBatchUsable(batch, today)));

/** `nextExpiry` is undefined when no credit is usable on `today`. */
export const summarizeCredits = (batches, today) => {
    const usableBatches = batches.filter(batch => isBatchUsable(batch, today));
    const nextExpiry = selectCreditBatch(usableBatches, today)?.validUntil;
    return {
        usableCount: countUsableCredits(batches, today),
        nextExpiry,
        nextExpiryCount: sumRemaining(
            usableBatches.filter(batch => batch.validUntil === nextExpiry),
        ),
        isExpiringSoon: Boolean(nextExpiry) && nextExpiry <= addDays(today, EXPIRY_WARNING_DAYS),
    };
};

/** Unexpired periods come first, by earliest expiry; expired ones follow, by latest. */
export const groupByValidityPeriod = (batches, today) => {
    const periodsById = new Map();
    for (const batch of [...batches].sort(compareByExpiry)) {
        const { validFrom, validUntil } = batch;
        const id = `${validFrom}/${validUntil}`;
        if (!periodsById.has(id)) {
            periodsById.set(id, { id, validFrom, validUntil, batches: [] });
        }
        periodsById.get(id).batches.push(batch);
    }
    const periods = [...periodsById.values()];
    return [
        ...periods.filter(period => !isBatchExpired(period, today)),
        ...periods.filter(period => isBatchExpired(period, today)).reverse(),
    ];
};
