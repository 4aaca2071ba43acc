import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { postRecord, postRecordVersion } from './support/medicalRequests.js';
import { startTestGym } from './support/testGym.js';

const CONTENT_TYPE = 'multipart/form-data; boundary=boundary';

// No test changes these records, so the tests share them.
const gym = await startTestGym();
await gym.reset();
const physio = await gym.createUser('physio');
const member = await gym.createUser('member');
const record = await expectSuccess(postRecord(physio, member));
after(() => gym.stop());

const createPart = (parameters, content = 'x') =>
    `--boundary\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${content}\r\n`;

const VALID_PARTS = createPart('name="memberId"', member.id) + createPart('name="note"');

const createBody = (extraParts = '') => `${VALID_PARTS}${extraParts}--boundary--\r\n`;

const postMultipart = async (body, contentType = CONTENT_TYPE) => {
    const response = await fetch(`${gym.url}/medical`, {
        method: 'POST',
        body,
        headers: {
            Authorization: `Bearer ${await physio.getAccessToken()}`,
            'Content-Type': contentType,
        },
    });
    return { status: response.status, body: await response.json() };
};

test('the multipart body that the other tests alter is accepted', async () => {
    await expectSuccess(postMultipart(createBody()));
});

for (const [description, body] of Object.entries({
    'no parts': '',
    'no closing boundary': VALID_PARTS,
    'a truncated file part': VALID_PARTS + createPart('name="photos"; filename="a.jpg"'),
    'a malformed part header': createBody('--boundary\r\nno colon\r\n\r\nx\r\n'),
    'an oversized part header': createBody(createPart(`name="${'x'.repeat(20000)}"`)),
    'an empty field name': createBody(createPart('name=""')),
    'a file without a field name': createBody(createPart('filename="a.jpg"')),
    'a NUL byte in a file name': createBody(createPart('name="photos"; filename="a\0.jpg"')),
    'an empty file': createBody(createPart('name="photos"; filename="a.jpg"', '')),
    'text in the file field': createBody(createPart('name="photos"')),
    'a file in a text field': createBody(createPart('name="date"; filename="a.jpg"')),
    'a repeated text field': createBody(createPart('name="note"')),
    'a deeply nested field name': createBody(createPart(`name="date${'[a]'.repeat(4000)}"`)),
    'too many fields': createBody(createPart('name="date"').repeat(1000)),
})) {
    test(`a multipart body with ${description} gives INVALID_INPUT`, async () => {
        await expectError(postMultipart(body), 400, 'INVALID_INPUT');
    });
}

for (const contentType of [
    'multipart/form-data',
    'multipart/form-data; boundary=other',
    'multipart/mixed; boundary=boundary',
]) {
    test(`Content-Type "${contentType}" gives INVALID_INPUT`, async () => {
        await expectError(postMultipart(createBody(), contentType), 400, 'INVALID_INPUT');
    });
}

test('an oversized text field gives TOO_LARGE', async () => {
    await expectError(postRecord(physio, member, { note: 'x'.repeat(200000) }), 413, 'TOO_LARGE');
});

test('a large array index in a field name is refused before the array is validated', async () => {
    const response = postRecordVersion(physio, record, { 'keptPhotoUrls[200000]': 'x' });

    const { message } = await expectError(response, 400, 'INVALID_INPUT');
    assert.match(message, /^The multipart body is malformed/);
});
