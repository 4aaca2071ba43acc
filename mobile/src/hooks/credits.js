import {
    adjustCreditBatch,
    createCreditBatch,
    fetchCreditBatches,
    fetchLedger,
} from '../api/credits';
import { useApiMutation } from './useApiMutation';
import { useMemberQuery, usePagedQuery } from './useApiQuery';

export const useCreditBatches = memberId =>
    useMemberQuery({ resource: 'credits', request: fetchCreditBatches, memberId });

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
