import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import { assertFields, expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const PROFILE = { name: 'Ana Díaz', phone: '+447700900123', dob: '1958-04-12' };

test('onboarding stores the details and sets onboarded', async () => {
    const member = await gym.createUser('member');
    await expectSuccess(
        member.post('/users/me/onboarding', { ...PROFILE, declarationAccepted: true }),
    );
    await expectFields(member.get('/users/me'), { ...PROFILE, onboarded: true });
});

test('editing the profile stores the details and does not set onboarded', async () => {
    const member = await gym.createUser('member');
    await expectFields(member.put('/users/me', PROFILE), PROFILE);
    await expectFields(member.get('/users/me'), { ...PROFILE, onboarded: false });
});

test('an onboarded member cannot remove their date of birth', async () => {
    const member = await gym.createMember();
    await expectInvalidField(member.put('/users/me', { dob: '' }), 'dob');
});

const ONBOARDING = {
    name: 'Ana Díaz',
    dob: '1958-04-12',
    phone: '07700 900101',
    declarationAccepted: true,
};

test('onboarding stores the accepted declaration and its time', async () => {
    await gym.staff.patch('/settings', { healthDeclaration: 'I am fit.' });
    const member = await gym.createUser('member');

    await expectSuccess(member.post('/users/me/onboarding', ONBOARDING));

    const [declaration] = (await dumpTables(gym.db)).health_declarations;
    assertFields(declaration, { text: 'I am fit.', accepted_at: new Date('2027-03-01T08:00:00Z') });
});

test('onboarding refuses a declaration that has since been replaced', async () => {
    const member = await gym.createUser('member');

    await expectError(
        member.post('/users/me/onboarding', { ...ONBOARDING, declarationText: 'Earlier text' }),
        409,
        'STALE_EDIT',
    );
});
