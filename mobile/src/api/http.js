import { create as createAxios, isCancel } from 'axios';
import { synchronizeClock } from '../store/clockStore';
import { setOffline } from '../store/connectionStore';
import { RequestError } from '../utils/requestError';

const TIMEOUT_MS = 15000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

let baseUrl;

export const setBaseUrl = url => {
    baseUrl = url;
};

const recordResponse = ({ headers }) => {
    setOffline(false);
    if (headers.date) {
        synchronizeClock(Date.parse(headers.date));
    }
};

export const unwrapResponse = response => {
    recordResponse(response);
    return response.data;
};

export const throwRequestError = error => {
    if (isCancel(error)) {
        throw new RequestError('ABORTED');
    }
    if (!error.isAxiosError) {
        throw error;
    }
    if (!error.response?.status || GATEWAY_ERROR_STATUSES.includes(error.response.status)) {
        setOffline(true);
        throw new RequestError('OFFLINE');
    }
    recordResponse(error.response);
    const { code = 'INTERNAL', ...details } = error.response.data?.error ?? {};
    throw new RequestError(code, details);
};

export const createHttpClient = () => {
    const httpClient = createAxios({ timeout: TIMEOUT_MS });
    httpClient.interceptors.request.use(config => ({ ...config, baseURL: baseUrl }));
    return httpClient;
};

/** For the calls that need no token. Resolves to the response body. */
export const publicClient = createHttpClient();
publicClient.interceptors.response.use(unwrapResponse, throwRequestError);
