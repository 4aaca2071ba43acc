import { synchronizeRole } from './authSession';
import { apiClient } from './client';

export const fetchProfile = async () => {
    const user = await apiClient.get('/users/me');
    await synchronizeRole(user.role);
    return user;
};
