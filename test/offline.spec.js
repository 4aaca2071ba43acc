import { openBookingDay, openConfirmSheet } from './support/navigationSteps.js';
import { readDeviceStorage, setDeviceOffline, waitForCachedText } from './support/deviceSteps.js';
import { expect, test } from './support/fixtures.js';

test('acceptance check 12: offline', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const app = await openApp(await gym.createMember());
    await openBookingDay(app, trainer.name);
    await expect(app.getButton('10:00')).toBeEnabled();
    await app.tapTab('Home');

    await setDeviceOffline(app, true);
    await app.tapTab('Book');

    await expect(app.getText('Offline')).toBeVisible();
    await expect(app.getButton('10:00')).toBeDisabled();
});

test('the app recovers by itself and shows what it missed', async ({ gym, openApp }) => {
    const member = await gym.createMember({ creditCount: 4 });
    const app = await openApp(member);
    await expect(app.getText('4 credits')).toBeVisible();
    await setDeviceOffline(app, true);
    await expect(app.getText('Offline')).toBeVisible();
    await gym.createBatch(member, { total: 3 });

    await setDeviceOffline(app, false);

    await expect(app.getText('7 credits')).toBeVisible();
    await expect(app.getText('Offline')).toBeHidden();
});

test('a cold start with the backend down shows the synced card', async ({ gym, openApp }) => {
    const member = await gym.createMember();
    const app = await openApp(member);
    await waitForCachedText(app, 'Annual');

    await app.page.route('**/api/**', route => route.abort('connectionrefused'));
    await app.page.routeWebSocket('**/api/live', socket => socket.close());
    await app.page.reload();
    await app.tapButton(/Annual/);

    await expect(app.getText(/^Last synced/)).toBeVisible();
    await expect(app.page.getByRole('img', { name: member.memberNo })).toBeVisible();
});

test('a booking whose response is lost is shown as booked and charged once', async ({
    gym,
    openApp,
}) => {
    const trainer = await gym.createProvider();
    const member = await gym.createMember({ creditCount: 1 });
    const app = await openApp(member);
    await app.page.route('**/api/bookings', async route => {
        await route.fetch();
        await route.abort('connectionreset');
    });

    await openConfirmSheet(app, trainer);
    await app.tapButton('Confirm booking');

    await expect(app.getText('Session booked')).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([0]);
    expect((await member.get('/bookings')).body.items).toHaveLength(1);
});

test('a second person on the same device sees nothing of the first', async ({ gym, openApp }) => {
    const firstMember = await gym.createMember({ name: 'First Person' });
    const app = await openApp(firstMember);
    await waitForCachedText(app, 'Annual');

    await app.tapTab('Profile');
    await app.tapButton('Sign out');
    await app.tapDialogButton('Sign out');
    await app.signIn(await gym.createMember({ name: 'Second Person', hasMembership: false }));

    await expect(app.getText('No active membership')).toBeVisible();
    await waitForCachedText(app, 'Second Person');
    expect(await readDeviceStorage(app)).not.toContain(firstMember.id);
    expect(await app.page.content()).not.toContain('First Person');
});
