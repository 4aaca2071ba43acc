import { fetchProfile } from '../api/profile';
import { useApiQuery } from './useApiQuery';

export const useProfile = () =>
    useApiQuery({ resource: 'profile', request: fetchProfile, persistence: 'always' });
