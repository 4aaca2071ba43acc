import {
    changePassword,
    completeOnboarding,
    confirmEmailChange,
    fetchProfile,
    requestEmailChange,
    saveProfilePhoto,
    updateProfile,
} from '../api/profile';
import { useAuthStore } from '../store/authStore';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useProfile = () =>
    useApiQuery({
        resource: 'profile',
        request: fetchProfile,
        persistence: 'always',
        initialData: useAuthStore(state => state.initialData.user),
    });

export const useProfileMutation = (request, successKey) =>
    useApiMutation({
        request,
        successKey,
        changes: ['member'],
        updateCache: (queryClient, user) =>
            queryClient.setQueriesData({ queryKey: ['profile'] }, user),
    });

export const useUpdateProfile = () => useProfileMutation(updateProfile, 'profile.detailsSaved');

export const useCompleteOnboarding = () =>
    useProfileMutation(completeOnboarding, 'onboarding.completed');

export const useSaveProfilePhoto = () =>
    useProfileMutation(saveProfilePhoto, user =>
        user.photoUrl ? 'photos.saved' : 'photos.removed',
    );

export const useConfirmEmailChange = () =>
    useProfileMutation(confirmEmailChange, 'profile.emailChanged');

export const useRequestEmailChange = () =>
    useApiMutation({ request: requestEmailChange, successKey: 'auth.codeRequested' });

export const useChangePassword = () =>
    useApiMutation({ request: changePassword, successKey: 'profile.passwordChanged' });
