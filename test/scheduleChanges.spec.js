import { expect, test } from './support/fixtures.js';
import { openBookingDay, openClient, openMemberSession } from './support/navigationSteps.js';

test('a member joins a waitlist and is booked when someone cancels', async ({ gym, openApp }) => {
    const holder = await gym.createMember();
    const heldBooking = await gym.bookWindow(holder, await gym.createWindow({ capacity: 1 }));
    const app = await openApp(await gym.createMember());

    await openBookingDay(app, 'Group windows');
    await app.tapButton('Join waitlist');
    await app.tapDialogButton('Join waitlist');
    await app.tapTab('Sessions');
    await expect(app.getText('No. 1 in line')).toBeVisible();
    await holder.post(`/bookings/${heldBooking.id}/cancel`);

    await expect(app.getButton(/Tentative Circuits/)).toBeVisible();
    await app.tapButton('Notifications, 1 unread');
    await expect(app.getText('You got a place')).toBeVisible();
});

test('a member reschedules a session', async ({ gym, openApp }) => {
    const [trainer, member] = [
        await gym.createProvider(),
        await gym.createMember({ creditCount: 1 }),
    ];
    await gym.bookSlot(member, trainer);
    const app = await openApp(member);

    await openMemberSession(app, trainer.name);
    await app.tapButton('Reschedule');
    await app.tapTab(/Friday 5 March/);
    await app.tapButton('14:00');
    await app.tapDialogButton('Move session');

    await expect(app.getText('Friday 5 March 2027')).toBeVisible();
    await expect(app.getText('14:00–15:00')).toBeVisible();
});

test('staff preview and book a standing appointment', async ({ gym, openApp }) => {
    const [trainer, member] = [
        await gym.createProvider(),
        await gym.createMember({ name: 'Owen Hart', creditCount: 3 }),
    ];
    await gym.bookSlot(await gym.createMember(), trainer, '2027-03-10T10:00:00Z');
    const app = await openApp(gym.staff);
    await openClient(app, member.name);

    await app.tapButton('Book a session');
    await app.tapButton(new RegExp(trainer.name));
    await app.tapTab(/Wednesday 3 March/);
    await app.tapButton('10:00');
    await app.tapButton('Repeat weekly');
    await expect(app.getText(/^(Available|Unavailable|No credit)$/)).toHaveText([
        'Available',
        'Unavailable',
        'Available',
        'Available',
        ...Array(4).fill('No credit'),
    ]);
    await app.tapButton('Book 3 sessions');

    await expect.poll(() => gym.getRemainingCredits(member)).toEqual([0]);
    const { body } = await member.get('/bookings');
    expect(body.items.map(booking => booking.status)).toEqual(Array(3).fill('confirmed'));
});
