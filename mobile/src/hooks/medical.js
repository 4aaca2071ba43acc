import { MINUTE_MS } from '@kettlebook/domain';
import { useState } from 'react';
import {
    fetchAccessLog,
    fetchMedicalRecord,
    fetchMedicalRecords,
    fetchRecordVersions,
    fetchWeights,
    retractMedicalRecord,
    saveMedicalRecord,
} from '../api/medical';
import { useIsOffline } from '../store/connectionStore';
import { RequestError } from '../utils/requestError';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';

// No query here sets `persistence`, because AsyncStorage is not encrypted.
const MEMORY_ONLY = { gcTime: 5 * MINUTE_MS };

// Offline, the app cannot know that a record was retracted or that access was withdrawn.
const useOnlineOnly = query => (useIsOffline() ? { ...query, data: undefined } : query);

export const useMedicalRecords = memberId =>
    useOnlineOnly(
        usePagedQuery({
            resource: 'medicalRecords',
            request: fetchMedicalRecords,
            params: { memberId },
            ...MEMORY_ONLY,
        }),
    );

export const useWeights = memberId =>
    useOnlineOnly(
        useApiQuery({
            resource: 'weights',
            request: fetchWeights,
            params: { memberId },
            ...MEMORY_ONLY,
        }),
    );

export const useRecordVersions = id =>
    useOnlineOnly(
        useApiQuery({
            resource: 'recordVersions',
            request: fetchRecordVersions,
            params: { id },
            ...MEMORY_ONLY,
        }),
    );

export const useAccessLog = memberId =>
    usePagedQuery({
        resource: 'accessLog',
        request: fetchAccessLog,
        params: { memberId },
        gcTime: 0,
    });

/** `uploadRatio` runs from 0 to 1 while the request is being sent. */
export const useSaveMedicalRecord = () => {
    const [uploadRatio, setUploadRatio] = useState(0);

    const request = async (variables, options) => {
        setUploadRatio(0);
        try {
            return await saveMedicalRecord(variables, {
                ...options,
                onUploadProgress: ({ progress = 0 }) => setUploadRatio(progress),
            });
        } catch (error) {
            // Fetched separately, so that reading the newer version is in the access log.
            if (error.code === 'STALE_EDIT') {
                throw new RequestError(error.code, {
                    current: await fetchMedicalRecord(variables),
                });
            }
            throw error;
        }
    };

    return {
        ...useApiMutation({ request, changes: ['medical'], successKey: 'medical.saved' }),
        uploadRatio,
    };
};

export const useRetractMedicalRecord = () =>
    useApiMutation({
        request: retractMedicalRecord,
        changes: ['medical'],
        successKey: 'medical.retracted',
    });
