import { createTimeOff, deleteTimeOff, fetchTimeOff } from '../api/timeOff';
import { SCHEDULE_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';

export const useTimeOff = () =>
    usePagedQuery({ resource: 'timeOff', request: fetchTimeOff, persistence: 'recent' });

export const useCreateTimeOff = () =>
    useApiMutation({
        request: createTimeOff,
        changes: SCHEDULE_CHANGES,
        successKey: 'timeOff.added',
    });

export const useDeleteTimeOff = () =>
    useApiMutation({
        request: deleteTimeOff,
        changes: SCHEDULE_CHANGES,
        successKey: 'timeOff.removed',
    });
