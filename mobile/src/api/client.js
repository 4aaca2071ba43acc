import { RequestError } from '../utils/requestError';
import { getAuthSession, refreshAuthSession } from './authSession';
import { createHttpClient, throwRequestError, unwrapResponse } from './http';

/** For the calls of the signed-in user. Resolves to the response body. */
export const apiClient = createHttpClient();

const attachCredentials = config => {
    const session = getAuthSession();
    // A retry carries its original session's signal, so it is never sent as the next user.
    if (!session || config.signal?.aborted) {
        throw new RequestError('ABORTED');
    }
    const { accessToken } = session.credentials;
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return { ...config, accessToken, signal: session.abortController.signal };
};

const retryAfterRefresh = async error => {
    const { config, response } = error;
    // A binary response has no parsed body, so its 401 has no code.
    const isTokenRejected =
        response?.status === 401 && response.data?.error?.code !== 'BAD_CREDENTIALS';
    if (!isTokenRejected || config.isRetry) {
        throwRequestError(error);
    }
    await refreshAuthSession(getAuthSession(), config.accessToken);
    return apiClient({ ...config, isRetry: true });
};

apiClient.interceptors.request.use(attachCredentials);
apiClient.interceptors.response.use(unwrapResponse, retryAfterRefresh);

export const fetchItems = async (path, params) => (await apiClient.get(path, { params })).items;

/** @param {{idempotencyKey: string}} options Also takes axios request options. */
export const createRecord = (path, body, { idempotencyKey, ...options }) =>
    apiClient.post(path, body, {
        ...options,
        headers: { ...options.headers, 'Idempotency-Key': idempotencyKey },
    });

export const PHOTO_TIMEOUT_MS = 180000;

/** axios would otherwise label the body as a URL-encoded form, which Android refuses to send. */
export const MULTIPART_OPTIONS = {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PHOTO_TIMEOUT_MS,
};
