import { listWeeklyInstants } from '@kettlebook/domain';
import { evaluateBookingRules, loadMemberEligibility } from './bookingRules.js';
import { createUnbookableSlotError, findSlotSessions } from './sessions.js';

/**
 * @typedef {object} PlannedWeek Has either `request` or `refusal`.
 * @property {Date} start
 * @property {import('./bookingRules.js').BookingRequest} [request] Passes the booking rules.
 * @property {import('../errors.js').ApiError} [refusal]
 */

const deductCredit = (member, batchId) => ({
    ...member,
    batches: member.batches.map(batch =>
        batch.id === batchId ? { ...batch, remaining: batch.remaining - 1 } : batch,
    ),
});

/**
 * Applies the booking rules to each week, with the credits that the earlier weeks leave. Writes nothing.
 * @returns {Promise<PlannedWeek[]>}
 */
export const planBookingSeries = async (series, context) => {
    const { memberId, providerId, weekCount } = series;
    const starts = listWeeklyInstants(series.start, weekCount, context.settings.timezone);
    const sessions = await findSlotSessions({ providerId, starts }, context);
    let member = await loadMemberEligibility(memberId, context);

    const weeks = [];
    for (const [index, start] of starts.entries()) {
        const request = { member, session: sessions[index] };
        const { batch, refusal } = request.session
            ? evaluateBookingRules(request, context)
            : { refusal: createUnbookableSlotError({ providerId, start }) };
        if (refusal) {
            weeks.push({ start, refusal });
        } else {
            weeks.push({ start, request });
            member = deductCredit(member, batch.id);
        }
    }
    return weeks;
};
