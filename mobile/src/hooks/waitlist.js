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

export const useWindowWaitlist = (id, options) =>
    useApiQuery({
        resource: 'waitlist',
        request: fetchWindowWaitlist,
        params: { id },
        persistence: 'recent',
        ...options,
    });

/** Without `memberId`, the entry is the signed-in member's. */
export const useWaitlistEntry = ({ groupWindowId, memberId }) => {
    const ownEntries = useOwnWaitlist().data;
    const windowEntries = useWindowWaitlist(groupWindowId, { enabled: Boolean(memberId) }).data;
    return memberId
        ? windowEntries?.find(entry => entry.memberId === memberId)
        : ownEntries?.find(entry => entry.groupWindowId === groupWindowId);
};

export const useJoinWaitlist = () =>
    useApiMutation({
        request: joinWaitlist,
        changes: ['waitlist', 'windows'],
        successKey: 'waitlist.joined',
    });

export const useLeaveWaitlist = () =>
    useApiMutation({ request: leaveWaitlist, changes: ['waitlist'], successKey: 'waitlist.left' });
