import { requestDeletion } from '../../app/controllers/accountDeletion.js';
import { createBookingSeries } from '../../app/controllers/bookingSeries.js';
import { listFreeSlots } from '../../app/controllers/slots.js';
import { joinWaitlist } from '../../app/controllers/waitlist.js';

/** A waitlist, a standing appointment and a deletion request. */
export const seedMemberRequests = async ({ actAs, getDate }, users, fullWindow) => {
    for (const login of ['kofi', 'member']) {
        await actAs(users[login])(joinWaitlist, { id: fullWindow.id });
    }

    const callAsStaff = actAs(users.staff);
    const providerId = users.trainer.id;
    const { items: slots } = await callAsStaff(listFreeSlots, { providerId, date: getDate(8) });
    await callAsStaff(createBookingSeries, {
        memberId: users.owen.id,
        providerId,
        start: slots[0].start,
        weekCount: 4,
    });

    await actAs(users.ruth)(requestDeletion, {});
};
