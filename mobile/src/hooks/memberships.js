import { hasActiveMembership } from '@kettlebook/domain';
import {
    createMembership,
    fetchCurrentMembership,
    freezeMembership,
    unfreezeMembership,
    updateMembership,
} from '../api/memberships';
import { BOOKING_CHANGES } from '../sync/invalidation';
import { useApiMutation } from './useApiMutation';
import { useMemberQuery } from './useApiQuery';
import { useToday } from './useGym';

export const useCurrentMembership = memberId =>
    useMemberQuery({ resource: 'membership', request: fetchCurrentMembership, memberId });

/** True once it is known that the member has no active membership today. */
export const useLacksMembership = memberId => {
    const today = useToday();
    const { data: membership } = useCurrentMembership(memberId);
    return membership ? !hasActiveMembership([membership], today) : membership === null;
};

const useMembershipMutation = (request, successKey) =>
    useApiMutation({ request, successKey, changes: ['membership', ...BOOKING_CHANGES] });

export const useCreateMembership = () =>
    useMembershipMutation(createMembership, 'membership.saved');

export const useUpdateMembership = () =>
    useMembershipMutation(updateMembership, 'membership.saved');

export const useFreezeMembership = () => useMembershipMutation(freezeMembership, 'freeze.saved');

export const useUnfreezeMembership = () =>
    useMembershipMutation(unfreezeMembership, 'freeze.ended');
