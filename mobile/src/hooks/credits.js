import { fetchCreditBatches } from '../api/credits';
import { useApiQuery } from './useApiQuery';

/** @param {string} [memberId] Omitted for the signed-in member. */
export const useCreditBatches = memberId =>
    useApiQuery({
        resource: 'credits',
        request: fetchCreditBatches,
        params: { memberId },
        persistence: memberId ? 'recent' : 'always',
    });
