import {
    fetchMemberWaitlist,
    fetchWindowWaitlist,
    joinWaitlist,
    leaveWaitlist,
} from '../api/waitlist';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, useMemberQuery } from './useApiQuery';

export const useMemberWaitlist = memberId =>
    useMemberQuery({ resource: 'waitlist', request: fetchMemberWaitlist, memberId });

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
