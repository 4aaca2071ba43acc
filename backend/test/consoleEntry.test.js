import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { dumpTables } from './support/databaseDump.js';
import { runEntry } from './support/entryProcess.js';
import { assertFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const EMAIL = 'ana@example.com';
const STAFF_OPTIONS = {
    email: EMAIL,
    name: 'Ana Díaz',
    timezone: 'America/New_York',
    country: 'US',
};
const auth = createAuthClient(gym);

const runCommand = (command, options, password = NEW_PASSWORD) => {
    const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    return runEntry(['console.js', command, ...args], {
        environment: { DATABASE_URL: gym.database.url },
        stdin: `${password}\n`,
    });
};

const expectCommandSuccess = async resultPromise => {
    const { exitCode, stderr } = await resultPromise;
    assert.equal(exitCode, 0, stderr);
};

test('create-staff creates a Staff user with the password from standard input', async () => {
    await expectCommandSuccess(
        runCommand('create-staff', { ...STAFF_OPTIONS, email: 'Ana@Example.com ' }),
    );
    const { user } = await expectSuccess(auth.signIn(EMAIL, NEW_PASSWORD));
    assertFields(user, { role: 'staff', name: 'Ana Díaz', email: EMAIL, active: true });
});

test("the first create-staff stores only the account, its profile and the gym's locale", async () => {
    await gym.db.execute(sql`TRUNCATE settings, accounts, users CASCADE`);
    await expectCommandSuccess(runCommand('create-staff', STAFF_OPTIONS));
    const dump = await dumpTables(gym.db);
    assert.deepEqual(Object.keys(dump).sort(), ['accounts', 'settings', 'users']);
    assertFields(dump.settings[0], { timezone: 'America/New_York', country: 'US' });
});

test('create-account creates a sign-in whose correct password gives NO_PROFILE', async () => {
    await expectCommandSuccess(runCommand('create-account', { email: EMAIL }));
    await expectError(auth.signIn(EMAIL, 'incorrect password'), 401, 'BAD_CREDENTIALS');
    assertFields(await auth.signIn(EMAIL, NEW_PASSWORD), {
        status: 403,
        body: { error: { code: 'NO_PROFILE', message: 'Account not set up, contact reception' } },
    });
});

test("adding a user with that account's e-mail attaches the profile", async () => {
    await expectCommandSuccess(runCommand('create-account', { email: EMAIL }));
    const { id } = await expectSuccess(
        gym.staff.post('/users', {
            role: 'doctor',
            name: 'Ana',
            phone: '07700 900123',
            email: EMAIL,
        }),
    );
    const { user } = await expectSuccess(auth.signIn(EMAIL, NEW_PASSWORD));
    assertFields(user, { id, role: 'doctor' });
});

test('change-email moves the sign-in to the new address', async () => {
    const { email, password } = gym.staff;
    await expectCommandSuccess(runCommand('change-email', { email, 'new-email': EMAIL }));
    await expectSuccess(auth.signIn(EMAIL, password));
    await expectError(auth.signIn(email, password), 401, 'BAD_CREDENTIALS');
});

test("change-email revokes the previous address's sessions and reset code", async () => {
    const { email } = gym.staff;
    const code = await auth.obtainCode(email);
    await expectCommandSuccess(runCommand('change-email', { email, 'new-email': EMAIL }));
    await expectError(gym.staff.get('/users/me'), 401, 'UNAUTHENTICATED');
    await expectError(auth.resetPassword(EMAIL, code), 422, 'INVALID_CODE');
});

for (const { description, command, options, password, expectedMessage } of [
    {
        description: 'an unknown timezone',
        command: 'create-staff',
        options: { ...STAFF_OPTIONS, timezone: 'Europe/Atlantis' },
        expectedMessage: /"timezone"/,
    },
    {
        description: 'a common password',
        command: 'create-staff',
        options: STAFF_OPTIONS,
        password: 'password',
        expectedMessage: /"password"/,
    },
    {
        description: 'an e-mail in use',
        command: 'create-staff',
        options: { ...STAFF_OPTIONS, email: 'Desk@Example.com' },
        expectedMessage: /desk@example\.com already exists/,
    },
    {
        description: 'a short password',
        command: 'create-account',
        options: { email: EMAIL },
        password: 'k3#vQz9',
        expectedMessage: /"password"/,
    },
    {
        description: 'an unknown account',
        command: 'change-email',
        options: { email: 'unknown@example.com', 'new-email': EMAIL },
        expectedMessage: /unknown@example\.com does not exist/,
    },
]) {
    test(`${command} refuses ${description} and changes nothing`, async () => {
        const dump = await dumpTables(gym.db);
        const { exitCode, stderr } = await runCommand(command, options, password);
        assert.equal(exitCode, 1);
        assert.match(stderr, expectedMessage);
        assert.deepEqual(await dumpTables(gym.db), dump);
    });
}
