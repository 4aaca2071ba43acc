import { openBookingDay, openConfirmSheet } from './support/navigationSteps.js';
import { expect, test } from './support/fixtures.js';

test('a booked slot vanishes in a second browser', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const bookingApp = await openApp(await gym.createMember());
    const watchingApp = await openApp(await gym.createMember());
    await openBookingDay(watchingApp, trainer.name);
    await expect(watchingApp.getButton('10:00')).toBeVisible();

    await openConfirmSheet(bookingApp, trainer);
    await bookingApp.tapButton('Confirm booking');

    await expect(watchingApp.getButton('10:00')).toBeHidden();
    await expect(watchingApp.getButton('11:00')).toBeVisible();
});

test("a new membership appears on the member's card", async ({ gym, openApp }) => {
    const member = await gym.createMember({ hasMembership: false });
    const app = await openApp(member);
    await expect(app.getText('No active membership')).toBeVisible();

    await gym.createMembership(member, { planName: 'Off-peak' });

    await expect(app.getText('Off-peak')).toBeVisible();
});
