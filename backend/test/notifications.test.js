import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { enqueueJob } from '../app/models/jobs.js';
import { startServer } from '../app/startServer.js';
import { expectSuccess } from './support/apiClient.js';
import { expectFields, readItemValues, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';
import { runDuringSmtpOutage, waitForFailedJob } from './support/smtpOutage.js';

let trainer;
let member;

const listKinds = user => readItemValues(user.get('/notifications'), 'kind');
const listSubjects = async user => (await gym.readMail(user.email)).map(({ subject }) => subject);

const runScheduledJob = async () => {
    await enqueueJob(gym.db, 'createScheduledNotifications', {});
    await gym.waitForJobs();
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
});

test("a member's request notifies the provider in the app only", async () => {
    await gym.bookSlot(member, trainer);

    assert.deepEqual([await listKinds(trainer), await listKinds(member)], [['bookingCreated'], []]);
    assert.deepEqual(await listSubjects(trainer), []);
});

test('a confirmation reaches the member in the app and by e-mail', async () => {
    await gym.setBookingStatus(await gym.bookSlot(member, trainer), 'confirmed');

    assert.deepEqual(await listKinds(member), ['bookingConfirmed']);
    assert.deepEqual(await listSubjects(member), ['Kettlebook: Your session is confirmed']);
});

test('a booking made by staff notifies the member', async () => {
    await expectSuccess(
        gym.staff.post('/bookings', {
            memberId: member.id,
            providerId: trainer.id,
            start: '2027-03-03T10:00:00Z',
        }),
    );

    assert.deepEqual(await listSubjects(member), ['Kettlebook: A session was booked for you']);
});

test("a member's cancellation notifies the provider", async () => {
    const booking = await gym.bookSlot(member, trainer);

    await expectSuccess(member.post(`/bookings/${booking.id}/cancel`));

    assert.deepEqual(await listKinds(trainer), ['bookingCancelled', 'bookingCreated']);
});

test('a member who turns optional mail off still gets cancellations', async () => {
    await expectSuccess(member.put('/users/me', { receivesOptionalMail: false }));
    const booking = await gym.setBookingStatus(await gym.bookSlot(member, trainer), 'confirmed');
    await gym.waitForJobs();

    await expectSuccess(gym.staff.post(`/bookings/${booking.id}/cancel`, { reason: 'Ill' }));

    assert.deepEqual(await listSubjects(member), ['Kettlebook: Your session was cancelled']);
});

test('marking as read leaves a newer notification unread', async () => {
    await gym.bookSlot(member, trainer);
    const [lastId] = await readItemValues(trainer.get('/notifications'), 'id');
    await gym.bookSlot(member, trainer, '2027-03-04T10:00:00Z');

    await expectSuccess(trainer.post('/notifications/read', { lastId }));

    await expectFields(trainer.get('/notifications/unread-count'), { unreadCount: 1 });
});

test('two servers send one reminder, the day before', async testContext => {
    const secondServer = await startServer(gym.dependencies);
    testContext.after(secondServer.stop);
    await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');
    await gym.bookSlot(member, trainer, '2027-03-04T10:00:00Z');
    gym.clock.setTime('2027-03-02T10:15:00Z');

    await Promise.all(startConcurrently(4, runScheduledJob));

    assert.deepEqual(await listSubjects(member), ['Kettlebook: A reminder of your session']);
});

test('a reminder that is delayed until after a cancellation is not sent', async () => {
    const booking = await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');

    await runDuringSmtpOutage(gym, async () => {
        gym.clock.setTime('2027-03-02T10:15:00Z');
        await enqueueJob(gym.db, 'createScheduledNotifications', {});
        await waitForFailedJob(gym);
        await expectSuccess(member.post(`/bookings/${booking.id}/cancel`));
    });

    assert.deepEqual(await listSubjects(member), []);
});

test('a booking succeeds with SMTP down, and its mail arrives once SMTP is back', async () => {
    await gym.staff.patch('/settings', { autoConfirm: true });

    await runDuringSmtpOutage(gym, async () => {
        await gym.bookSlot(member, trainer);
        await waitForFailedJob(gym);
    });

    assert.deepEqual(await listSubjects(member), ['Kettlebook: Your session is confirmed']);
});

test('credits that expire within a week are announced once', async () => {
    await gym.createBatch(member, { total: 3, validUntil: '2027-03-08' });
    await gym.createBatch(member, { validUntil: '2027-03-09' });

    await runScheduledJob();
    await runScheduledJob();

    const messages = await gym.readMail(member.email);
    assert.equal(messages.length, 1);
    assert.match(messages[0].text, /3 credits expire on Monday 8 March/);
});
