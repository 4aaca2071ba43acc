import { publicClient } from './http';

/** Any response updates the offline flag, so the result is not needed. */
export const probeServer = () => Promise.allSettled([publicClient.get('/health')]);
