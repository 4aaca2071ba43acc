import { useTranslation } from 'react-i18next';
import {
    deleteMember,
    fetchDeletionRequests,
    fetchPersonalData,
    requestDeletion,
    withdrawDeletionRequest,
} from '../api/personalData';
import { useServices } from '../services';
import { displayToast } from '../store/feedbackStore';
import { BOOKING_CHANGES } from '../sync/invalidation';
import { useProfileMutation } from './profile';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';

const DATA_FILE_NAME = 'kettlebook-data.json';

export const useSavePersonalData = () => {
    const { t } = useTranslation();
    const { fileSaver } = useServices();

    return useApiMutation({
        request: async () => {
            const text = JSON.stringify(await fetchPersonalData(), null, 2);
            if (
                await fileSaver.saveFile({
                    name: DATA_FILE_NAME,
                    mimeType: 'application/json',
                    text,
                })
            ) {
                displayToast(t('privacy.copySaved'));
            }
        },
    });
};

export const useRequestDeletion = () => useProfileMutation(requestDeletion, 'privacy.requestSent');

export const useWithdrawDeletionRequest = () =>
    useProfileMutation(withdrawDeletionRequest, 'privacy.requestWithdrawn');

export const useDeletionRequests = () =>
    usePagedQuery({ resource: 'deletionRequests', request: fetchDeletionRequests });

export const useDeleteMember = () =>
    useApiMutation({
        request: deleteMember,
        changes: ['member', ...BOOKING_CHANGES],
        successKey: 'privacy.deleted',
    });
