import { openMemberSession } from './support/navigationSteps.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

let trainer;
let member;

test.beforeEach(async ({ gym }) => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 5 });
});

test('acceptance check 6: cancel in time', async ({ gym, openApp }) => {
    await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');
    gym.clock.setTime('2027-03-01T10:00:00Z');
    expect(await gym.getRemainingCredits(member)).toEqual([4]);
    const app = await openApp(member);

    await openMemberSession(app, trainer.name);
    await app.tapButton('Cancel session');
    await expectAccessible(app);
    await app.tapDialogButton('Cancel session');

    await expect(app.getText('Cancelled')).toBeVisible();
    await expect(app.getText('The credit went back to its batch.')).toBeVisible();
    expect(await gym.getRemainingCredits(member)).toEqual([5]);
});

test('acceptance check 7: cancel too late', async ({ gym, openApp }) => {
    await gym.bookSlot(member, trainer, '2027-03-01T14:00:00Z');
    const app = await openApp(member);

    await openMemberSession(app, trainer.name);

    await expect(app.getText(/can be cancelled up to 12 hours before they start/)).toBeVisible();
    await expect(app.getButton('Cancel session')).toBeHidden();
});
