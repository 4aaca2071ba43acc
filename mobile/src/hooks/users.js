import { MINUTE_MS, canBeInvited } from '@kettlebook/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import {
    createUser,
    fetchClient,
    fetchClients,
    fetchEmployees,
    fetchRoleGrants,
    resendInvitation,
    updateUser,
} from '../api/users';
import { useIsOffline } from '../store/connectionStore';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useDuplicateMemberPrompt } from './useDuplicateMemberPrompt';

const SEARCH_DEBOUNCE_MS = 200;

export const useClients = searchText => {
    const isOffline = useIsOffline();
    const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
    return usePagedQuery({
        resource: 'clients',
        request: fetchClients,
        params: { q: debouncedText },
        subscribed: useIsFocused(),
        // Offline, the previous results would stay on screen as if they matched.
        placeholderData: isOffline ? undefined : keepPreviousData,
        ...(debouncedText ? { gcTime: 5 * MINUTE_MS } : { persistence: 'always' }),
    });
};

export const useClient = id =>
    useApiQuery({
        resource: 'client',
        request: fetchClient,
        params: { id },
        persistence: 'recent',
    });

export const useEmployees = () =>
    useApiQuery({ resource: 'employees', request: fetchEmployees, persistence: 'recent' });

export const useRoleGrants = id =>
    useApiQuery({ resource: 'roleGrants', request: fetchRoleGrants, params: { id } });

const USER_CHANGES = ['member', 'employees'];

export const useCreateUser = () =>
    useApiMutation({
        request: useDuplicateMemberPrompt(createUser),
        changes: USER_CHANGES,
        successKey: user => (canBeInvited(user) ? 'users.addedAndInvited' : 'users.added'),
    });

export const useUpdateUser = (successKey = 'profile.detailsSaved') =>
    useApiMutation({ request: updateUser, changes: USER_CHANGES, successKey });

export const useResendInvitation = () =>
    useApiMutation({ request: resendInvitation, successKey: 'users.invitationSent' });
