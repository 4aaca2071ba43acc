import {
    fetchMemberWaitlist,
    fetchWindowWaitlist,
    joinWaitlist,
    leaveWaitlist,
} from '../api/waitlist';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** @param {string} [memberId] Omitted for the signed-in member. */
export const useMemberWaitlist = memberId =>
    useApiQuery({
        resource: 'waitlist',
        request: fetchMemberWaitlist,
        params: { memberId },
        persistence: memberId ? 'recent' : 'always',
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
