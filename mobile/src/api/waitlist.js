import { apiClient, fetchItems } from './client';

export const fetchMemberWaitlist = params => fetchItems('/waitlist', params);

export const fetchWindowWaitlist = ({ id }) => fetchItems(`/group-windows/${id}/waitlist`);

export const joinWaitlist = ({ id, memberId }) =>
    apiClient.post(`/group-windows/${id}/waitlist`, { memberId });

export const leaveWaitlist = ({ id, memberId }) =>
    apiClient.delete(`/group-windows/${id}/waitlist`, { params: { memberId } });
