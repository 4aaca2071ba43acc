import { isMember } from '@kettlebook/domain';
import {
    fetchOwnWaitlist,
    fetchWindowWaitlist,
    joinWaitlist,
    leaveWaitlist,
} from '../api/waitlist';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useGym } from './useGym';

export const useOwnWaitlist = () =>
    useApiQuery({
        resource: 'waitlist',
        request: fetchOwnWaitlist,
        persistence: 'always',
        enabled: isMember(useGym().user),
    });

export const useWindowWaitlist = id =>
    useApiQuery({
        resource: 'waitlist',
        request: fetchWindowWaitlist,
        params: { id },
        persistence: 'recent',
    });

export const useJoinWaitlist = () =>
    useApiMutation({
        request: joinWaitlist,
        changes: ['waitlist', 'windows'],
        successKey: 'waitlist.joined',
    });

export const useLeaveWaitlist = () =>
    useApiMutation({ request: leaveWaitlist, changes: ['waitlist'], successKey: 'waitlist.left' });
