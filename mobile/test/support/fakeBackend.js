import { HTTP_STATUS_BY_ERROR_CODE } from '@kettlebook/domain';
import { AxiosError } from 'axios';
import { apiClient } from '../../src/api/client';
import { publicClient } from '../../src/api/http';
import { DEFAULT_RESPONSES } from './defaultResponses';
import { NOW } from './records';

const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

class ErrorResponse {
    constructor(status, data) {
        this.status = status;
        this.data = data;
    }
}

export const createApiError = (code, details) =>
    new ErrorResponse(HTTP_STATUS_BY_ERROR_CODE[code], {
        error: { code, message: code, ...details },
    });

export const createProxyError = status => new ErrorResponse(status, '<html>Bad gateway</html>');

export const throwTimeout = () => {
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
};

export const neverRespond = () => new Promise(() => {});

/** Replaces the app's network with an axios adapter. A route is written `GET /bookings/:id`. */
export const installFakeBackend = () => {
    const responses = { ...DEFAULT_RESPONSES };
    const requests = [];

    const handleRequest = async config => {
        const route = `${config.method.toUpperCase()} ${config.url.replace(ID_PATTERN, ':id')}`;
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = { route, body, params: config.params, headers: config.headers };
        requests.push(request);

        const responder = responses['*'] ?? responses[route] ?? createApiError('NOT_FOUND');
        const result = typeof responder === 'function' ? await responder(request) : responder;
        const headers = { date: new Date(NOW).toUTCString() };
        if (result instanceof ErrorResponse) {
            throw new AxiosError('Request failed', null, config, null, {
                ...result,
                headers,
                config,
            });
        }
        return { status: 200, data: result, headers, config };
    };
    apiClient.defaults.adapter = handleRequest;
    publicClient.defaults.adapter = handleRequest;

    return {
        /** `responder` is a body, an error, or a function that returns one. `*` overrides every route. */
        setResponse: (route, responder) => {
            responses[route] = responder;
        },
        getRequests: route => requests.filter(request => request.route === route),
    };
};
