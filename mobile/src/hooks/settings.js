import { fetchSettings, updateSettings } from '../api/settings';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useSettings = () =>
    useApiQuery({ resource: 'settings', request: fetchSettings, persistence: 'always' });

export const useUpdateSettings = () =>
    useApiMutation({
        request: updateSettings,
        changes: ['settings'],
        successKey: 'settings.saved',
    });
