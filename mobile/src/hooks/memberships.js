import {
    createMembership,
    fetchCurrentMembership,
    freezeMembership,
    unfreezeMembership,
    updateMembership,
} from '../api/memberships';
import { BOOKING_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useCurrentMembership = () =>
    useApiQuery({ resource: 'membership', request: fetchCurrentMembership, persistence: 'always' });

const useMembershipMutation = (request, successKey) =>
    useApiMutation({ request, successKey, changes: ['membership', ...BOOKING_CHANGES] });

export const useCreateMembership = () =>
    useMembershipMutation(createMembership, 'membership.saved');

export const useUpdateMembership = () =>
    useMembershipMutation(updateMembership, 'membership.saved');

export const useFreezeMembership = () => useMembershipMutation(freezeMembership, 'freeze.saved');

export const useUnfreezeMembership = () =>
    useMembershipMutation(unfreezeMembership, 'freeze.ended');
