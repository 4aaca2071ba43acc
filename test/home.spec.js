import { expect, test } from './support/fixtures.js';

test('a phone in another timezone shows gym time', async ({ gym, openApp }) => {
    const member = await gym.createMember();
    await gym.bookSlot(member, await gym.createProvider(), '2027-03-03T16:00:00Z');

    const app = await openApp(member, { timezoneId: 'Pacific/Auckland' });

    await expect(app.getButton(/^Wed 3 Mar 16:00–17:00/)).toBeVisible();
});

test('Book again takes three taps', async ({ gym, openApp }) => {
    const member = await gym.createMember();
    await gym.bookSlot(member, await gym.createProvider());
    const app = await openApp(member);

    await app.tapButton(/Book again/);
    await app.tapButton('15:00');
    await app.tapButton('Confirm booking');

    await expect(app.getText('Session booked')).toBeVisible();
});

test('Home warns of expiring credits and leads to their history', async ({ gym, openApp }) => {
    const member = await gym.createMember({ creditCount: 5 });
    await gym.createBatch(member, { total: 2, validUntil: '2027-03-08' });
    await gym.createBatch(member, { total: 9, validUntil: '2027-02-28' });
    const app = await openApp(member);

    await app.tapButton(/^7 credits.*2 credits expire on Mon 8 Mar/);
    await expect(app.getButton(/9 of 9 left Expired 28 Feb 2027/)).toBeVisible();
    await app.tapButton(/2 of 2 left/);

    await expect(app.getText('Credits added')).toBeVisible();
});
