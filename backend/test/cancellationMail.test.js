import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow, requestWindow } from './support/bookingRequests.js';
import { CANCELLATION_SUBJECT, readMailBySubject } from './support/mailMessages.js';
import { gym } from './support/sharedGym.js';

let member;
let booking;

const readCancellations = (user = member) => readMailBySubject(gym, user, CANCELLATION_SUBJECT);

const cancelAndReadMail = async fields => {
    await expectSuccess(cancelBooking(gym.staff, booking, { reason: 'Burst pipe', ...fields }));
    return (await readCancellations())[0];
};

beforeEach(async () => {
    member = await gym.createMember();
    booking = await gym.bookSlot(member, await gym.createProvider({ name: 'Tom Hale' }));
});

test('the e-mail names the provider and the reason', async () => {
    const { text } = await cancelAndReadMail();
    assert.match(text, /Tom Hale/);
    assert.match(text, /Burst pipe/);
});

test("the e-mail gives the start in the gym's timezone", async () => {
    await expectSuccess(gym.staff.patch('/settings', { timezone: 'America/New_York' }));
    assert.match((await cancelAndReadMail()).text, /Wednesday 3 March at 05:00/);
});

for (const [restoreCredit, expectedPattern] of [
    [true, /credit has been returned/],
    [false, /credit was not returned/],
]) {
    test(`the e-mail reports the outcome of restoreCredit ${restoreCredit}`, async () => {
        assert.match((await cancelAndReadMail({ restoreCredit })).text, expectedPattern);
    });
}

test('the e-mail escapes the reason in its HTML part', async () => {
    const { html } = await cancelAndReadMail({ reason: '<b>Closed</b>' });
    assert.match(html, /&lt;b&gt;Closed&lt;\/b&gt;/);
});

test('a member who cancels their own booking receives no cancellation e-mail', async () => {
    await expectSuccess(cancelBooking(member, booking));
    assert.deepEqual(await readCancellations(), []);
});

test("the e-mail for a group booking names the window's title", async () => {
    const groupWindow = await gym.createWindow({ title: 'Core & stretch' });
    await gym.bookWindow(member, groupWindow);
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    assert.match((await readCancellations())[0].text, /Core & stretch/);
});

test('cancelling a window twice sends each member one e-mail', async () => {
    const groupWindow = await gym.createWindow();
    const otherMember = await gym.createMember();
    await gym.bookWindow(member, groupWindow);
    await gym.bookWindow(otherMember, groupWindow);
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    await expectError(cancelWindow(gym.staff, groupWindow), 422, 'INVALID_TRANSITION');
    assert.equal((await readCancellations(member)).length, 1);
    assert.equal((await readCancellations(otherMember)).length, 1);
});

test('nothing is sent for a member without an e-mail address', async () => {
    const deskMember = await expectSuccess(
        gym.staff.post('/users', { role: 'member', name: 'Ana', phone: '07700 900123' }),
    );
    await gym.createMembership(deskMember);
    await gym.createBatch(deskMember);
    const groupWindow = await gym.createWindow();
    await expectSuccess(requestWindow(gym.staff, groupWindow, { memberId: deskMember.id }));

    await expectSuccess(cancelWindow(gym.staff, groupWindow));

    await gym.waitForJobs();
    assert.deepEqual(
        gym.inbox.messages.filter(({ subject }) => subject === CANCELLATION_SUBJECT),
        [],
    );
});
