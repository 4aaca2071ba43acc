import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { routes } from '../routes/index.js';
import { EXTREME_VALUES, INVALID_VALUES, listVariants } from './support/inputVariants.js';
import { SMALL_JPEG, createFormData } from './support/photoFiles.js';
import { startRollbackServer } from './support/rollbackServer.js';
import { startTestGym } from './support/testGym.js';
import { prepareValidRequests } from './support/validRequests.js';

const MALFORMED_BODIES = [
    { body: '[{}]' },
    { body: '{"name":' },
    { body: `{"name":${'['.repeat(20000)}${']'.repeat(20000)}}` },
    { body: `{${' '.repeat(110 * 1024)}}` },
    { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
];

const gym = await startTestGym();
await gym.reset();
const getValidRequest = await prepareValidRequests(gym);
const server = await startRollbackServer(gym);
after(async () => {
    await server.stop();
    await gym.stop();
});

/** For a query string or a form: an array repeats `name`, and an object nests as `name[key]`. */
const toFormEntries = ([name, value]) => {
    if (Array.isArray(value)) {
        return value.flatMap((item, index) =>
            toFormEntries([typeof item === 'object' ? `${name}[${index}]` : name, item]),
        );
    }
    if (value instanceof Object) {
        return Object.entries(value).flatMap(([key, item]) =>
            toFormEntries([`${name}[${key}]`, item]),
        );
    }
    return value === undefined ? [] : [[name, String(value)]];
};

const encodeRequest = (route, input) => {
    const fields = { ...input };
    const path = route.path.replace(/:(\w+)/g, (parameter, name) => {
        delete fields[name];
        return encodeURIComponent(
            typeof input[name] === 'string' ? input[name] : JSON.stringify(input[name]),
        );
    });
    const formEntries = Object.entries(fields).flatMap(toFormEntries);

    if (['GET', 'DELETE'].includes(route.method)) {
        return { path: `${path}?${new URLSearchParams(formEntries)}` };
    }
    if (route.upload) {
        const body = createFormData({ [route.upload.field]: SMALL_JPEG });
        formEntries.forEach(([name, value]) => body.append(name, value));
        return { path, body };
    }
    return { path, body: JSON.stringify(fields), headers: { 'Content-Type': 'application/json' } };
};

const fetchStatus = (route, caller, { path, body, headers }) =>
    server.runIsolated(async () => {
        const response = await fetch(server.url + path, {
            method: route.method,
            body,
            headers: { Authorization: `Bearer ${await caller.getAccessToken()}`, ...headers },
        });
        await response.arrayBuffer();
        return response.status;
    });

const isClientError = status => status >= 400 && status < 500;

const describeFailure = (status, input) =>
    `Received ${status} for ${inspect(input, { depth: 4, maxStringLength: 60 })}`;

for (const route of routes) {
    const routeName = `${route.method} ${route.path}`;

    test(`${routeName} accepts the input that the other tests alter`, async () => {
        const { caller, input } = getValidRequest(route);
        const status = await fetchStatus(route, caller, encodeRequest(route, input));
        assert.ok(status < 300, describeFailure(status, input));
    });

    if (Object.keys(route.schema.describe().keys).length > 0) {
        test(`${routeName} responds 4xx to an invalid value in any field`, async () => {
            const { caller, input } = getValidRequest(route);
            for (const variant of listVariants(input, INVALID_VALUES)) {
                const status = await fetchStatus(route, caller, encodeRequest(route, variant));
                assert.ok(isClientError(status), describeFailure(status, variant));
            }
        });

        test(`${routeName} never responds 5xx to an extreme value in any field`, async () => {
            const { caller, input } = getValidRequest(route);
            for (const variant of listVariants(input, EXTREME_VALUES)) {
                const status = await fetchStatus(route, caller, encodeRequest(route, variant));
                assert.ok(status < 500, describeFailure(status, variant));
            }
        });
    }

    if (route.method !== 'GET') {
        test(`${routeName} responds 4xx to a malformed or oversized body`, async () => {
            const { caller, input } = getValidRequest(route);
            for (const malformedBody of MALFORMED_BODIES) {
                const status = await fetchStatus(route, caller, {
                    ...encodeRequest(route, input),
                    ...malformedBody,
                });
                assert.ok(isClientError(status), describeFailure(status, malformedBody));
            }
        });
    }
}
