import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelWindow } from './support/bookingRequests.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const moveWindow = (caller, { id }) =>
    caller.patch(`/group-windows/${id}`, {
        start: '2027-03-05T06:00:00Z',
        end: '2027-03-05T07:00:00Z',
    });

for (const [change, changeWindow] of Object.entries({
    moved: moveWindow,
    cancelled: cancelWindow,
})) {
    test(`a waiting member is notified when the window is ${change}`, async () => {
        const groupWindow = await gym.createWindow({ capacity: 1 });
        await gym.bookWindow(await gym.createMember(), groupWindow);
        const member = await gym.createMember();
        await expectSuccess(member.post(`/group-windows/${groupWindow.id}/waitlist`));

        await expectSuccess(changeWindow(gym.staff, groupWindow));

        await expectFields(member.get('/notifications/unread-count'), { unreadCount: 1 });
    });
}
