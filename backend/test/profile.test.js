import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { expectFields, expectInvalidField } from './support/responses.js';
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
