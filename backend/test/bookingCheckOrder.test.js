import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError } from './support/apiClient.js';
import { requestSlot } from './support/bookingRequests.js';
import { dumpTables } from './support/databaseDump.js';
import { gym } from './support/sharedGym.js';

// Each test violates one rule and every later rule that it can, and expects the first rule's error.
const PAST_SLOT = { start: '2027-02-28T10:00:00Z' };
let trainer;

/** A member who spent their only credit on another provider at the time of the taken slot. */
const createBusyMember = async () => {
    const member = await gym.createMember({ creditCount: 1 });
    await gym.bookSlot(member, await gym.createProvider());
    return member;
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    await gym.bookSlot(await gym.createMember(), trainer);
});

test('onboarding is checked before the time', async () => {
    const member = await gym.createUser('member');
    await expectError(requestSlot(member, trainer, PAST_SLOT), 422, 'NOT_ONBOARDED');
});

test('the time is checked before the membership', async () => {
    const member = await gym.createMember({ hasMembership: false, creditCount: 0 });
    await expectError(requestSlot(member, trainer, PAST_SLOT), 422, 'NOT_BOOKABLE');
});

test("the membership is checked before the member's overlap", async () => {
    const member = await createBusyMember();
    await gym.db.execute(sql`DELETE FROM memberships`);
    await expectError(requestSlot(member, trainer), 422, 'NO_ACTIVE_MEMBERSHIP');
});

test("the member's overlap is checked before credits", async () => {
    await expectError(requestSlot(await createBusyMember(), trainer), 422, 'MEMBER_OVERLAP');
});

test('credits are checked before whether the slot is free', async () => {
    const member = await gym.createMember({ creditCount: 0 });
    await expectError(requestSlot(member, trainer), 422, 'NO_VALID_CREDITS');
});

test('a request that fails only the last check changes nothing', async () => {
    const member = await gym.createMember();
    const dump = await dumpTables(gym.db);
    await expectError(requestSlot(member, trainer), 409, 'SLOT_TAKEN');
    assert.deepEqual(await dumpTables(gym.db), dump);
});
