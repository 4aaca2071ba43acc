import { openBookingDay, openConfirmSheet } from './support/navigationSteps.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('acceptance check 2: credit batch choice', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { total: 5, validUntil: '2027-04-30' });
    await gym.createBatch(member, { total: 2, validUntil: '2027-03-11' });
    const app = await openApp(member);

    await openConfirmSheet(app, trainer, 'Thursday 4 March');
    await expect(
        app.getText('From the batch that expires 11 Mar 2027 (2 of 2 left)'),
    ).toBeVisible();
    await expectAccessible(app);
    await app.tapButton('Confirm booking');

    await expect(app.getText('Tentative')).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([1, 5]);
});

test('acceptance check 3: no valid credits', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { validUntil: '2027-03-02' });
    const app = await openApp(member);

    await openConfirmSheet(app, trainer, 'Wednesday 3 March');

    await expect(app.getText('No valid credits for this date')).toBeVisible();
    await expect(app.getButton('Confirm booking')).toBeDisabled();
    expect((await member.get('/bookings')).body.items).toEqual([]);
});

test('acceptance check 4: slot race', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const apps = [await openApp(await gym.createMember()), await openApp(await gym.createMember())];
    await Promise.all(apps.map(app => openConfirmSheet(app, trainer)));

    const outcomes = await Promise.all(
        apps.map(async app => {
            await app.tapButton('Confirm booking');
            return app.getText(/^(Session booked|Slot just taken)$/).textContent();
        }),
    );

    expect(outcomes.toSorted()).toEqual(['Session booked', 'Slot just taken']);
    expect((await gym.staff.get('/bookings')).body.items).toHaveLength(1);
    const refusedApp = apps[outcomes.indexOf('Slot just taken')];
    await expect(refusedApp.getButton('11:00')).toBeVisible();
    await expect(refusedApp.getButton('10:00')).toBeHidden();
});

test('acceptance check 5: full group window', async ({ gym, openApp }) => {
    const groupWindow = await gym.createWindow({ title: 'Circuits', capacity: 2 });
    await gym.bookWindow(await gym.createMember(), groupWindow);
    await gym.bookWindow(await gym.createMember(), groupWindow);
    const app = await openApp(await gym.createMember());

    await openBookingDay(app, 'Group windows');

    await expect(app.getButton(/^Circuits.*Full$/)).toBeDisabled();
});

test('a member books a group window, which auto-confirm confirms', async ({ gym, openApp }) => {
    await gym.staff.patch('/settings', { autoConfirm: true });
    await gym.createWindow({ title: 'Circuits', capacity: 2 });
    const app = await openApp(await gym.createMember());

    await openBookingDay(app, 'Group windows');
    await app.tapButton(/Circuits.*2 places left/);
    await app.tapButton('Confirm booking');
    await expect(app.getText('Confirmed')).toBeVisible();
    await app.tapButton('Done');

    await app.tapButton(/^Circuits.*Booked$/);
    await expect(app.getButton('Cancel session')).toBeVisible();
});

test('the date strip covers 14 days and opens on the first with room', async ({ gym, openApp }) => {
    const rules = [{ weekday: 4, startTime: '09:00', endTime: '10:00', slotMinutes: 60 }];
    const trainer = await gym.createProvider({ rules });
    const app = await openApp(await gym.createMember());

    await app.tapTab('Book');
    await app.tapButton(new RegExp(trainer.name));

    await expect(app.getTab(/nothing free$/)).toHaveCount(12);
    await expect(app.getTab(/has room$/)).toHaveCount(2);
    await expect(app.getTab('Thursday 4 March, has room')).toHaveAttribute('aria-selected', 'true');
});
