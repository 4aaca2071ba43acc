import { expect, test } from './support/fixtures.js';
import { openAdminScreen } from './support/navigationSteps.js';

test("reports show a provider's use of hours and expiring credits", async ({ gym, openApp }) => {
    const member = await gym.createMember();
    await gym.bookSlot(member, await gym.createProvider(), '2027-03-01T10:00:00Z');
    await gym.createBatch(member, { total: 3, validUntil: '2027-03-20' });
    const app = await openApp(gym.staff);

    await openAdminScreen(app, 'Reports');
    await app.pickValues({ From: '2027-03-01' });
    await expect(app.getText('13% of hours used: 1 of 8')).toBeVisible();
    await app.tapTab('Credits');

    await expect(app.getText('3 credits · Expires 20 Mar 2027')).toBeVisible();
});
