import { fetchDashboard, fetchSetupProgress } from '../api/dashboard';
import { useApiQuery } from './useApiQuery';

// The date is part of the key, so that the figures reload at midnight.
export const useDashboard = date =>
    useApiQuery({
        resource: 'dashboard',
        request: fetchDashboard,
        params: { date },
        persistence: 'recent',
    });

export const useSetupProgress = () =>
    useApiQuery({ resource: 'setupProgress', request: fetchSetupProgress });
