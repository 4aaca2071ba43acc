import { fetchSettings } from '../api/settings';
import { useApiQuery } from './useApiQuery';

export const useSettings = () =>
    useApiQuery({ resource: 'settings', request: fetchSettings, persistence: 'always' });
