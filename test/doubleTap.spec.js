import { expect, test } from './support/fixtures.js';

const TAP_INTERVAL_MS = 300;

// With the page's timers paused, the interval between two taps does not depend on the machine.
const pauseTimers = async ({ page }) => {
    await page.clock.setFixedTime(Date.now());
    await page.clock.pauseAt(Date.now());
};

/** Clicks where `button` is, without Playwright's wait until it can receive the click. */
const sendSecondTap = async ({ page }, button) => {
    await page.clock.runFor(TAP_INTERVAL_MS);
    await button.click({ force: true });
    await page.clock.resume();
};

test('a double tap does not answer the dialog that it opens', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const booking = await gym.bookSlot(await gym.createMember(), trainer, '2027-03-01T09:00:00Z');
    await gym.setBookingStatus(booking, 'confirmed');
    gym.clock.setTime('2027-03-01T09:20:00Z');
    const app = await openApp(trainer);
    const dialog = app.page.getByRole('alertdialog');
    await app.getButton('No-show').waitFor();
    await pauseTimers(app);

    await app.tapButton('No-show');
    await sendSecondTap(app, dialog.getByRole('button', { name: 'No-show' }));

    await expect(dialog).toBeVisible();
});

test('a double tap on Confirm does not confirm another booking', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    for (const start of ['2027-03-01T09:00:00Z', '2027-03-01T10:00:00Z']) {
        await gym.bookSlot(await gym.createMember(), trainer, start);
    }
    const app = await openApp(trainer);
    await app.tapTab('Bookings');
    await expect(app.getButton('Confirm')).toHaveCount(2);
    await pauseTimers(app);

    await app.getButton('Confirm').first().click();
    await app.getText('Booking confirmed').waitFor();
    await sendSecondTap(app, app.getButton('Confirm').last());

    await app.tapButton(/10:00–11:00/);
    await expect(app.getButton('Confirm')).toBeEnabled();
    const { body } = await trainer.get('/bookings', { scope: 'upcoming' });
    expect(body.items.map(booking => booking.status)).toEqual(['confirmed', 'tentative']);
});
