import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertIcsCalendar } from 'ts-ics';
import { expectError, expectSuccess } from './support/apiClient.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const enableCalendar = async user =>
    new URL((await expectSuccess(user.put('/calendar-feed'))).url).pathname;

const fetchFeedText = async feedPath =>
    (await expectSuccess(gym.anonymous.get(feedPath))).toString();

// Parsed by another library than the one that encodes the feed. It omits a SEQUENCE of 0.
const fetchEvents = async feedPath =>
    convertIcsCalendar(undefined, await fetchFeedText(feedPath)).events.map(event => ({
        sequence: 0,
        ...event,
    }));

test('the feed is off until it is turned on', async () => {
    await expectFields((await gym.createMember()).get('/calendar-feed'), { url: null });
});

test('the feed is an iCalendar file with one event per booking', async () => {
    const member = await gym.createMember();
    const booking = await gym.bookWindow(
        member,
        await gym.createWindow({ title: 'Core, stretch' }),
    );
    await expectSuccess(gym.staff.patch('/settings', { name: 'Iron Works' }));

    const feedText = await fetchFeedText(await enableCalendar(member));

    assert.deepEqual(feedText.trimEnd().split('\r\n'), [
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        'PRODID:-//Kettlebook//Sessions//EN',
        'NAME;VALUE=TEXT:Iron Works',
        'X-WR-CALNAME;VALUE=TEXT:Iron Works',
        'BEGIN:VEVENT',
        `UID:${booking.id}`,
        'SEQUENCE:0',
        'DTSTAMP:20270301T080000Z',
        'DTSTART:20270303T180000Z',
        'DTEND:20270303T190000Z',
        'SUMMARY:Core\\, stretch',
        'STATUS:TENTATIVE',
        'END:VEVENT',
        'END:VCALENDAR',
    ]);
});

test('a long title is folded into lines of at most 75 octets', async () => {
    const member = await gym.createMember();
    await gym.bookWindow(member, await gym.createWindow({ title: '瑜'.repeat(80) }));

    const lines = (await fetchFeedText(await enableCalendar(member))).split('\r\n');

    assert.deepEqual(
        lines.filter(line => Buffer.byteLength(line) > 75),
        [],
    );
});

for (const lineBreak of ['\r\n', '\n', '\r']) {
    test(`${JSON.stringify(lineBreak)} in the gym's name or a title starts no new property`, async () => {
        const text = `Yoga${lineBreak}URL:injected`;
        const member = await gym.createMember();
        await gym.bookWindow(member, await gym.createWindow({ title: text }));
        await expectSuccess(gym.staff.patch('/settings', { name: text }));

        assert.doesNotMatch(await fetchFeedText(await enableCalendar(member)), /^URL:/m);
    });
}

for (const reader of ['member', 'trainer']) {
    test(`in the ${reader}'s feed, a moved and cancelled window keeps one UID`, async () => {
        const title = 'Core, stretch; level 2';
        const users = { member: await gym.createMember(), trainer: await gym.createProvider() };
        const groupWindow = await gym.createWindow({ title, providerId: users.trainer.id });
        await gym.setBookingStatus(await gym.bookWindow(users.member, groupWindow), 'confirmed');
        const feedPath = await enableCalendar(users[reader]);

        const events = await fetchEvents(feedPath);
        await gym.staff.patch(`/group-windows/${groupWindow.id}`, {
            start: '2027-03-04T18:00:00Z',
            end: '2027-03-04T19:00:00Z',
        });
        events.push(...(await fetchEvents(feedPath)));
        await gym.staff.post(`/group-windows/${groupWindow.id}/cancel`, { reason: 'Flood' });
        events.push(...(await fetchEvents(feedPath)));

        const [{ uid }] = events;
        assert.deepEqual(
            events.map(event => [event.uid, event.summary, event.start.date, event.status]),
            [
                [uid, title, new Date('2027-03-03T18:00:00Z'), 'CONFIRMED'],
                [uid, title, new Date('2027-03-04T18:00:00Z'), 'CONFIRMED'],
                [uid, title, new Date('2027-03-04T18:00:00Z'), 'CANCELLED'],
            ],
        );
        assert.ok(
            events[0].sequence < events[1].sequence && events[1].sequence < events[2].sequence,
        );
    });
}

test('a clinical booking reads "Appointment" and names nobody, in both feeds', async () => {
    const [member, physio] = [
        await gym.createMember(),
        await gym.createProvider({ role: 'physio' }),
    ];
    await gym.bookSlot(member, physio);

    for (const user of [member, physio]) {
        const feedPath = await enableCalendar(user);
        assert.equal((await fetchEvents(feedPath))[0].summary, 'Appointment');
        assert.doesNotMatch(await fetchFeedText(feedPath), /member|physio/i);
    }
});

test("a trainer's feed names no member", async () => {
    const trainer = await gym.createProvider();
    await gym.bookSlot(await gym.createMember(), trainer);

    const [event] = await fetchEvents(await enableCalendar(trainer));

    assert.equal(event.summary, 'One-to-one session');
});

test('a revoked link stays invalid after the feed is turned on again', async () => {
    const member = await gym.createMember();
    const revokedPath = await enableCalendar(member);

    await expectSuccess(member.delete('/calendar-feed'));
    await enableCalendar(member);

    await expectError(gym.anonymous.get(revokedPath), 404, 'NOT_FOUND');
});
