import { HOUR_MS, addMilliseconds } from '@kettlebook/domain';
import { cancelBooking, changeBookingStatus } from '../../app/controllers/bookingChanges.js';
import { createBooking } from '../../app/controllers/bookings.js';
import { createGroupWindow } from '../../app/controllers/groupWindows.js';
import { listFreeSlots } from '../../app/controllers/slots.js';
import { DEMO_MEMBERS, DEMO_PROVIDERS } from './people.js';

const FIRST_DAY_OFFSET = -18;
const LAST_DAY_OFFSET = 13;
const LAST_BOOKED_DAY_OFFSET = 6;
const FULL_WINDOW = { title: 'Olympic lifting basics', login: 'trainer', hour: 6, capacity: 3 };
const ROTATING_WINDOWS = [
    { title: 'Kettlebell circuits', login: 'trainer', hour: 18, capacity: 8 },
    { title: 'Core and stretch', login: 'priya', hour: 19, capacity: 6 },
    { title: 'Open gym', login: null, hour: 20, capacity: 12 },
];

const selectCyclically = (items, index) => items.at(index % items.length);

/** Books the days around today, and advances each booking as far as its date allows. */
export const seedSchedule = async ({ now, actAs, getDate, getInstant }, users) => {
    let bookingCount = 0;

    const advanceBooking = async ({ id, start, end }, bookedAt) => {
        const callAsStaff = actAs(users.staff, addMilliseconds(bookedAt, HOUR_MS));
        if (start > now && bookingCount % 4 === 0) {
            return;
        }
        await callAsStaff(changeBookingStatus, { id, status: 'confirmed' });
        if (end < now && bookingCount % 13 === 0) {
            await callAsStaff(cancelBooking, {
                id,
                reason: 'Called in unwell',
                restoreCredit: true,
            });
        } else if (addMilliseconds(end, 3 * HOUR_MS) < now) {
            const status = bookingCount % 9 === 0 ? 'no_show' : 'attended';
            await actAs(users.staff, end)(changeBookingStatus, { id, status });
        }
    };

    // Members take turns, and a day has fewer bookings than members, so no member is booked twice.
    const bookNextMember = async (input, bookedAt) => {
        const member = users[selectCyclically(DEMO_MEMBERS, bookingCount).login];
        bookingCount += 1;
        await advanceBooking(await actAs(member, bookedAt)(createBooking, input), bookedAt);
    };

    const addWindow = ({ title, login, hour, capacity }, dayOffset, createdAt) =>
        actAs(users.staff, createdAt)(createGroupWindow, {
            title,
            capacity,
            providerId: users[login]?.id,
            start: getInstant(dayOffset, `${hour}:00`),
            end: getInstant(dayOffset, `${hour + 1}:00`),
        });

    const bookDay = async (dayOffset, groupWindow, bookedAt) => {
        await bookNextMember({ groupWindowId: groupWindow.id }, bookedAt);
        await bookNextMember({ groupWindowId: groupWindow.id }, bookedAt);
        for (const { login } of DEMO_PROVIDERS) {
            const query = { providerId: users[login].id, date: getDate(dayOffset) };
            const { items: slots } = await actAs(users.staff, bookedAt)(listFreeSlots, query);
            if (slots.length > 0) {
                const { start } = selectCyclically(slots, bookingCount * 7);
                await bookNextMember({ providerId: query.providerId, start }, bookedAt);
            }
        }
    };

    for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
        const bookedAt = getInstant(Math.min(dayOffset - 3, -1), '12:00');
        const groupWindow = await addWindow(
            selectCyclically(ROTATING_WINDOWS, dayOffset),
            dayOffset,
            bookedAt,
        );
        if (dayOffset <= LAST_BOOKED_DAY_OFFSET) {
            await bookDay(dayOffset, groupWindow, bookedAt);
        }
    }

    const fullWindow = await addWindow(FULL_WINDOW, 2, now);
    for (const login of ['lucia', 'owen', 'mei']) {
        await actAs(users[login])(createBooking, { groupWindowId: fullWindow.id });
    }
    return { fullWindow };
};
