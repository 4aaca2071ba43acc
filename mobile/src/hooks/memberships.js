import { fetchCurrentMembership } from '../api/memberships';
import { useApiQuery } from './useApiQuery';

export const useCurrentMembership = () =>
    useApiQuery({ resource: 'membership', request: fetchCurrentMembership, persistence: 'always' });
