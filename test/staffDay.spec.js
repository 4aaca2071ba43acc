import { openClient } from './support/navigationSteps.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const SESSION_START = '2027-03-01T09:00:00Z';

let trainer;
let member;

test.beforeEach(async ({ gym }) => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ name: 'Inés Díaz', phone: '07700 900461', creditCount: 5 });
});

test('acceptance check 8: confirm then attend', async ({ gym, openApp }) => {
    await gym.bookSlot(member, trainer, SESSION_START);
    const app = await openApp(trainer);
    await app.tapButton('Confirm');
    await expect(app.getText('Confirmed')).toBeVisible();
    await expect(app.getButton('Mark attended')).toBeHidden();
    await expect(app.getField('Attended: 0')).toBeVisible();

    gym.clock.setTime('2027-03-01T09:05:00Z');
    await app.page.reload();
    await app.tapButton('Mark attended');
    await app.tapDialogButton('Mark attended');

    await expect(app.getButton(/Attended Inés Díaz/)).toBeVisible();
    await expect(app.getField('Attended: 1')).toBeVisible();
});

test('acceptance check 9: no-show', async ({ gym, openApp }) => {
    await gym.setBookingStatus(await gym.bookSlot(member, trainer, SESSION_START), 'confirmed');
    gym.clock.setTime('2027-03-01T09:20:00Z');
    const app = await openApp(gym.staff);

    await app.tapTab('Bookings');
    await app.tapButton('No-show');
    await app.tapDialogButton('No-show');

    await expect(app.getButton(/No-show Inés Díaz/)).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([4]);
});

test('acceptance check 10: staff search', async ({ gym, openApp }) => {
    await gym.createMember({ name: 'Tom Okafor', phone: '07700 900999' });
    const app = await openApp(gym.staff);
    await app.tapTab('Clients');
    await expect(app.getText('Tom Okafor')).toBeVisible();

    await app.fillFields({ 'Name, phone or number': '90046' });
    await expect(app.getText('Tom Okafor')).toBeHidden();
    await expectAccessible(app);
    await app.tapButton(/Inés Díaz/);

    await expect(app.getTab('History')).toBeVisible();
    await expect(app.getTab('Medical')).toBeHidden();
});

test("staff see a member's refund without a refresh", async ({ gym, openApp }) => {
    const booking = await gym.bookSlot(member, trainer);
    const app = await openApp(gym.staff);
    await openClient(app, member.name);
    await expect(app.getText('4 credits')).toBeVisible();

    await member.post(`/bookings/${booking.id}/cancel`);

    await expect(app.getText('5 credits')).toBeVisible();
});

test("staff book for a member beyond the member's own 14 days", async ({ gym, openApp }) => {
    const app = await openApp(gym.staff);
    await openClient(app, member.name);

    await app.tapButton('Book a session');
    await app.tapButton(new RegExp(trainer.name));
    await app.tapButton('Choose another date');
    await app.fillFields({ 'Picker value': '2027-06-01' });
    await app.tapButton('OK');
    await app.tapButton('10:00');
    await app.tapButton('Book session');

    await expect(app.getText('Session booked')).toBeVisible();
    expect((await member.get('/bookings')).body.items[0].start).toBe('2027-06-01T09:00:00.000Z');
});

test('a trainer confirms and marks a whole roster', async ({ gym, openApp }) => {
    const groupWindow = await gym.createWindow({
        providerId: trainer.id,
        start: SESSION_START,
        end: '2027-03-01T10:00:00Z',
    });
    await gym.bookWindow(member, groupWindow);
    await gym.bookWindow(await gym.createMember(), groupWindow);
    gym.clock.setTime('2027-03-01T09:05:00Z');
    const app = await openApp(trainer);

    await app.tapButton(/Circuits/);
    await app.tapButton('Confirm all');
    await app.tapButton('Mark all attended');
    await app.tapDialogButton('Mark all attended');

    await expect(app.getText('Attended')).toHaveCount(2);
});

test('a sick day cancels three bookings, returns the credits and leaves no slot', async ({
    gym,
    openApp,
}) => {
    for (const time of ['09:00', '11:00', '15:00']) {
        await gym.bookSlot(member, trainer, `2027-03-01T${time}:00Z`);
    }
    const app = await openApp(trainer);

    await app.tapTab('Profile');
    await app.tapButton('Time off');
    await app.tapButton('Add time off');
    await app.tapButton('Save');
    await expect(app.getText('This affects 3 bookings')).toBeVisible();
    await app.tapDialogButton('Cancel them all');

    await expect(app.getText('Mon 1 Mar')).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([5]);
    expect(
        (await member.get('/slots', { providerId: trainer.id, date: '2027-03-01' })).body.items,
    ).toEqual([]);
    expect(
        (await gym.readMail(member.email)).filter(({ subject }) => subject.includes('cancelled')),
    ).toHaveLength(3);
});

test('the desk adds a walk-in to a roster and confirms them', async ({ gym, openApp }) => {
    await gym.createWindow({ start: SESSION_START, end: '2027-03-01T10:00:00Z' });
    const app = await openApp(gym.staff);

    await app.tapButton(/Circuits/);
    await app.tapButton('Add member');
    await app.tapButton(/^Inés Díaz/);
    await app.tapButton('Book session');
    await app.tapButton('Confirm now');
    await app.tapButton('Back');

    await expect(app.getButton(/Inés Díaz.*Confirmed/)).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([4]);
});

test('a role change replaces the open screens', async ({ gym, openApp }) => {
    const app = await openApp(trainer);
    await expect(app.getText('Your day')).toBeVisible();

    await gym.staff.patch(`/users/${trainer.id}`, { role: 'staff' });

    await expect(app.getText('The whole gym')).toBeVisible();
});
