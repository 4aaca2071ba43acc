import { useIsFocused } from '@react-navigation/native';
import {
    cancelGroupWindow,
    changeRosterStatus,
    createGroupWindow,
    fetchGroupWindow,
    fetchGroupWindows,
    updateGroupWindow,
} from '../api/groupWindows';
import { SCHEDULE_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, useRecordQuery } from './useApiQuery';

export const useGroupWindows = (date, placeholderData) =>
    useApiQuery({
        resource: 'groupWindows',
        request: fetchGroupWindows,
        params: { date },
        placeholderData,
        persistence: 'recent',
        subscribed: useIsFocused(),
    });

export const useGroupWindow = listedWindow =>
    useRecordQuery({
        resource: 'groupWindow',
        request: fetchGroupWindow,
        id: listedWindow.id,
        listedRecord: listedWindow,
    });

const useWindowMutation = (request, successKey) =>
    useApiMutation({ request, successKey, changes: SCHEDULE_CHANGES });

export const useSaveGroupWindow = ({ isNew }) =>
    useWindowMutation(isNew ? createGroupWindow : updateGroupWindow, 'windows.saved');

export const useCancelGroupWindow = () => useWindowMutation(cancelGroupWindow, 'windows.cancelled');

export const useChangeRosterStatus = () =>
    useWindowMutation(changeRosterStatus, 'windows.rosterUpdated');
