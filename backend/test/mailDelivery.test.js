import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../app/logger.js';
import { createSmtpMailer } from '../app/mail/smtpMailer.js';
import { expectSuccess } from './support/apiClient.js';
import { createAuthClient } from './support/authClient.js';
import { startTestGym } from './support/testGym.js';
import { waitUntil } from './support/waitUntil.js';

// The queue logs each failed delivery as an error.
const gym = await startTestGym({ logger: createLogger('silent') });
const auth = createAuthClient(gym);

beforeEach(() => gym.reset());
after(() => gym.stop());

const findFailedJob = () =>
    gym.db.queryRow(sql`
        SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND locked_at IS NULL`);

test('a reset code is delivered after a mail outage', async testContext => {
    const { email } = gym.staff;
    const send = testContext.mock.method(gym.dependencies.mailer, 'send', () =>
        Promise.reject(new Error('SMTP server unavailable')),
    );
    await expectSuccess(auth.requestCode(email));
    const { id } = await waitUntil(findFailedJob);

    send.mock.restore();
    await gym.db.execute(sql`SELECT graphile_worker.reschedule_jobs(${[id]}, run_at := now())`);
    await expectSuccess(auth.resetPassword(email, await gym.readLatestCode(email)));
});

test('mail is not sent without TLS to a host outside the loopback range', async () => {
    // 0.0.0.0 is not a loopback address, but it connects to the test inbox, which has no TLS.
    const mailer = createSmtpMailer({
        smtpUrl: `smtp://0.0.0.0:${gym.inbox.port}`,
        mailFrom: 'gym@example.com',
    });
    await assert.rejects(mailer.send({ to: 'ana@example.com', text: 'Hello' }), { code: 'ETLS' });
    assert.deepEqual(gym.inbox.messages, []);
});
