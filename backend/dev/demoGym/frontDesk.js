import { adjustCreditBatch, listCreditBatches } from '../../app/controllers/credits.js';
import { createGroupWindow } from '../../app/controllers/groupWindows.js';
import { freezeMembership } from '../../app/controllers/membershipFreezes.js';
import { getCurrentMembership } from '../../app/controllers/memberships.js';
import { createTimeOff } from '../../app/controllers/timeOff.js';

/** A freeze, an adjustment, time off, a closure and a weekly series. */
export const seedFrontDeskChanges = async ({ actAs, getDate, getInstant }, users) => {
    const callAsStaff = actAs(users.staff);

    const { membership } = await callAsStaff(getCurrentMembership, { memberId: users.felix.id });
    await callAsStaff(freezeMembership, {
        ...membership,
        startDate: getDate(0),
        endDate: getDate(13),
        extendMembership: true,
        extendCredits: true,
        affected: 'cancel',
    });

    const { items: batches } = await callAsStaff(listCreditBatches, { memberId: users.member.id });
    await callAsStaff(adjustCreditBatch, {
        id: batches.at(-1).id,
        delta: 1,
        reason: 'Thank you for referring a friend',
    });

    for (const { providerId, firstDay, lastDay } of [
        { providerId: users.doctor.id, firstDay: 9, lastDay: 12 },
        { providerId: null, firstDay: 40, lastDay: 40 },
    ]) {
        await callAsStaff(createTimeOff, {
            providerId,
            start: getInstant(firstDay, '00:00'),
            end: getInstant(lastDay, '24:00'),
        });
    }

    await callAsStaff(createGroupWindow, {
        title: 'Morning Pilates',
        providerId: users.priya.id,
        capacity: 10,
        start: getInstant(1, '08:00'),
        end: getInstant(1, '08:45'),
        repeatUntil: getDate(29),
    });
};
