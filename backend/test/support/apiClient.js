import assert from 'node:assert/strict';

/** @typedef {{status: number, headers: Headers, body: any}} ApiResponse */

const readBody = async response =>
    response.headers.get('Content-Type')?.includes('json')
        ? response.json()
        : Buffer.from(await response.arrayBuffer());

/**
 * `get(path, query)` and `post|put|patch|delete(path, body, headers)` resolve to an ApiResponse for
 * any status. A FormData body is sent as multipart, and any other as JSON.
 */
export const createApiClient = (baseUrl, getAccessToken = () => null) => {
    const sendRequest = async (method, path, body, headers) => {
        const accessToken = await getAccessToken();
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(baseUrl + path, {
            method,
            body: isJson ? JSON.stringify(body) : body,
            headers: {
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
                ...headers,
            },
        });
        return {
            status: response.status,
            headers: response.headers,
            body: await readBody(response),
        };
    };
    return {
        getAccessToken,
        sendRequest,
        get: (path, query) =>
            sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
        post: (...request) => sendRequest('POST', ...request),
        put: (...request) => sendRequest('PUT', ...request),
        patch: (...request) => sendRequest('PATCH', ...request),
        delete: (...request) => sendRequest('DELETE', ...request),
    };
};

/** Asserts a 2xx status and returns the body. */
export const expectSuccess = async responsePromise => {
    const { status, body } = await responsePromise;
    assert.ok(status < 300, `Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
    return body;
};

/** Asserts the status and error code, and returns the error object. */
export const expectError = async (responsePromise, expectedStatus, expectedCode) => {
    const { status, body } = await responsePromise;
    assert.deepEqual(
        { status, code: body.error?.code },
        { status: expectedStatus, code: expectedCode },
    );
    return body.error;
};
