import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useConnectionStore, useIsOffline } from '../store/connectionStore';
import { displayToast } from '../store/feedbackStore';
import { invalidateChanges } from '../sync/invalidation';
import { RequestError, describeError } from '../utils/requestError';
import { useAffectedBookingsPrompt } from './useAffectedBookingsPrompt';

/**
 * @typedef {object} ApiMutation
 * @property {(variables?: object, callbacks?: {onSuccess?: Function, onError?: Function}) => Promise<void>} submit
 *   Never rejects. Without `onError`, a failure is shown as a toast.
 * @property {boolean} isPending
 * @property {boolean} isDisabled True while offline.
 * @property {unknown} data
 * @property {?Error} error
 */

/** Reuses one key until the request succeeds or its variables change, so a retry is applied once. */
const useIdempotentRequest = request => {
    const attemptRef = useRef(null);

    return async variables => {
        const fingerprint = JSON.stringify(variables);
        if (attemptRef.current?.fingerprint !== fingerprint) {
            attemptRef.current = { fingerprint, idempotencyKey: uuid.v4() };
        }
        const result = await request(variables, {
            idempotencyKey: attemptRef.current.idempotencyKey,
        });
        attemptRef.current = null;
        return result;
    };
};

/**
 * Every write goes through this hook, which disables them all while offline and asks what to do with
 * the bookings that a change affects.
 * @param {object} options
 * @param {(variables: object, options: {idempotencyKey: string}) => Promise<unknown>} options.request
 * @param {string[]} [options.changes] What it outdates; see sync/invalidation.js.
 * @param {string | ((result: any) => string)} [options.successKey] The toast's translation key.
 * @param {(queryClient: object, result: any) => void} [options.updateCache]
 * @returns {ApiMutation}
 */
export const useApiMutation = ({ request, changes = [], successKey, updateCache }) => {
    const { t } = useTranslation();
    const queryClient = useQueryClient();
    const isOffline = useIsOffline();
    // State would update too late to ignore a second tap in the same frame.
    const isSubmittingRef = useRef(false);

    const { mutateAsync, isPending, data, error } = useMutation({
        mutationFn: useIdempotentRequest(useAffectedBookingsPrompt(request)),
        onSuccess: result => {
            updateCache?.(queryClient, result);
            if (successKey) {
                displayToast(t(typeof successKey === 'function' ? successKey(result) : successKey));
            }
        },
        // After a failure too, because a refusal often means that the screen was out of date.
        onSettled: () => {
            invalidateChanges(
                queryClient,
                changes.map(name => ({ name })),
            );
        },
    });

    const displayError = failure => displayToast(describeError(failure, t));

    const submit = async (variables = {}, { onSuccess, onError = displayError } = {}) => {
        if (isSubmittingRef.current) {
            return;
        }
        // Read from the store, because the connection can drop while the caller waits for a dialog.
        if (useConnectionStore.getState().isOffline) {
            onError(new RequestError('OFFLINE'));
            return;
        }
        isSubmittingRef.current = true;
        try {
            const result = await mutateAsync(variables);
            onSuccess?.(result, variables);
        } catch (failure) {
            if (failure.code !== 'ABORTED') {
                onError(failure);
            }
        } finally {
            isSubmittingRef.current = false;
        }
    };

    return { submit, isPending, isDisabled: isOffline, data, error };
};
