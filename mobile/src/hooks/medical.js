import { MINUTE_MS } from '@kettlebook/domain';
import { useIsFocused } from '@react-navigation/native';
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

// No query here sets `persistence`, because AsyncStorage is not encrypted. The server logs each read
// for the member, so a screen that is not in view must not refetch.
const useMedicalQueryOptions = () => ({ gcTime: 5 * MINUTE_MS, subscribed: useIsFocused() });

// Offline, the app cannot know that a record was retracted or that access was withdrawn.
const useOnlineOnly = query => (useIsOffline() ? { ...query, data: undefined } : query);

export const useMedicalRecords = memberId =>
    useOnlineOnly(
        usePagedQuery({
            resource: 'medicalRecords',
            request: fetchMedicalRecords,
            params: { memberId },
            ...useMedicalQueryOptions(),
        }),
    );

export const useWeights = memberId =>
    useOnlineOnly(
        useApiQuery({
            resource: 'weights',
            request: fetchWeights,
            params: { memberId },
            ...useMedicalQueryOptions(),
        }),
    );

export const useRecordVersions = id =>
    useOnlineOnly(
        useApiQuery({
            resource: 'recordVersions',
            request: fetchRecordVersions,
            params: { id },
            ...useMedicalQueryOptions(),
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
