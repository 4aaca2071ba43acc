import { fetchSettings, updateSettings } from '../api/settings';
import { useAuthStore } from '../store/authStore';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useSettings = () =>
    useApiQuery({
        resource: 'settings',
        request: fetchSettings,
        persistence: 'always',
        initialData: useAuthStore(state => state.initialData.settings),
    });

export const useUpdateSettings = () =>
    useApiMutation({
        request: updateSettings,
        changes: ['settings'],
        successKey: 'settings.saved',
    });
