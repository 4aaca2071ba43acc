import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { assertFields, expectInvalidField, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const RULE = { weekday: 1, startTime: '22:00', endTime: '24:00', slotMinutes: 60 };
let trainer;

const putRules = rules => gym.staff.put(`/providers/${trainer.id}/availability`, { rules });
const getRules = () => trainer.get(`/providers/${trainer.id}/availability`);

beforeEach(async () => {
    trainer = await gym.createProvider({ name: 'Ana', speciality: 'Strength' });
});

test('the list contains only active trainers, doctors and physios', async () => {
    await gym.createUser('doctor', { name: 'Ben' });
    await gym.createUser('physio', { name: 'Cleo' });
    const { id } = await gym.createUser('trainer');
    await expectSuccess(gym.staff.patch(`/users/${id}`, { active: false }));
    const member = await gym.createUser('member');
    assert.deepEqual(await readItemValues(member.get('/providers'), 'name'), [
        'Ana',
        'Ben',
        'Cleo',
    ]);
});

test("the list omits a provider's contact details", async () => {
    const member = await gym.createUser('member');
    assert.deepEqual(await expectSuccess(member.get('/providers')), {
        items: [
            {
                id: trainer.id,
                role: 'trainer',
                name: 'Ana',
                speciality: 'Strength',
                photoUrl: null,
            },
        ],
    });
});

test('PUT replaces all of the availability rules', async () => {
    await expectSuccess(putRules([RULE]));
    const { items } = await expectSuccess(getRules());
    assert.equal(items.length, 1);
    assertFields(items[0], { ...RULE, providerId: trainer.id });
});

test('a weekday can have adjacent rules', async () => {
    await expectSuccess(putRules([RULE, { ...RULE, startTime: '20:00', endTime: '22:00' }]));
    assert.deepEqual(await readItemValues(getRules(), 'startTime'), ['20:00', '22:00']);
});

test('overlapping rules are refused', async () => {
    await expectInvalidField(
        putRules([RULE, { ...RULE, startTime: '20:00', endTime: '22:01' }]),
        'rules',
    );
});

test('a rule that crosses midnight is refused with the reason', async () => {
    const { message } = await expectInvalidField(
        putRules([{ ...RULE, endTime: '02:00' }]),
        'rules.0.endTime',
    );
    assert.match(message, /must be after "startTime"/);
});
