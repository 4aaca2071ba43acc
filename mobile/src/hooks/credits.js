import {
    adjustCreditBatch,
    createCreditBatch,
    fetchCreditBatches,
    fetchLedger,
} from '../api/credits';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';

/** @param {string} [memberId] Omitted for the signed-in member. */
export const useCreditBatches = memberId =>
    useApiQuery({
        resource: 'credits',
        request: fetchCreditBatches,
        params: { memberId },
        persistence: memberId ? 'recent' : 'always',
    });

export const useLedger = id =>
    usePagedQuery({
        resource: 'ledger',
        request: fetchLedger,
        params: { id },
        persistence: 'recent',
    });

export const useCreateCreditBatch = () =>
    useApiMutation({
        request: createCreditBatch,
        changes: ['credits'],
        successKey: 'credits.entry.grant',
    });

export const useAdjustCreditBatch = () =>
    useApiMutation({
        request: adjustCreditBatch,
        changes: ['credits'],
        successKey: 'credits.adjusted',
    });
