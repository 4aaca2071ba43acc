import { synchronizeRole } from './authSession';
import { MULTIPART_OPTIONS, apiClient } from './client';

export const fetchProfile = async () => {
    const user = await apiClient.get('/users/me');
    await synchronizeRole(user.role);
    return user;
};

export const updateProfile = profile => apiClient.put('/users/me', profile);

export const completeOnboarding = details => apiClient.post('/users/me/onboarding', details);

export const changePassword = passwords => apiClient.post('/users/me/password', passwords);

export const requestEmailChange = body => apiClient.post('/users/me/email', body);

export const confirmEmailChange = body => apiClient.post('/users/me/email/confirm', body);

/** A null `photo` removes the current one. */
export const saveProfilePhoto = ({ photo }) => {
    if (!photo) {
        return apiClient.delete('/users/me/photo');
    }
    const formData = new FormData();
    formData.append('photo', photo.formDataPart);
    return apiClient.put('/users/me/photo', formData, MULTIPART_OPTIONS);
};
