import { createContext } from '../context.js';
import { ApiError } from '../errors.js';

const readBearerToken = request => request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

/** Checks the caller's token and role, and sets `request.context`. */
export const createAuthorizer = (route, dependencies) => async (request, response, next) => {
    const { clock, verifyAccessToken, loadCaller } = dependencies;
    const now = clock.getTime();
    // The app corrects the phone's clock from this header.
    response.setHeader('Date', now.toUTCString());

    if (route.roles === 'public') {
        request.context = createContext(dependencies, { now });
    } else {
        const { sessionId } = verifyAccessToken(readBearerToken(request), now);
        const { caller, settings } = await loadCaller(sessionId);
        if (!route.roles.includes(caller.role)) {
            throw new ApiError(
                'FORBIDDEN',
                `Role "${caller.role}" cannot call ${route.method} ${route.path}`,
            );
        }
        request.context = createContext(dependencies, { now, caller, settings });
    }
    next();
};
