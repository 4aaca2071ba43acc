import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetCode, setPasswordWithCode, signIn, signOut } from '../api/auth';
import { restoreAuthSession } from '../api/authSession';
import { setBaseUrl } from '../api/http';
import { useServices } from '../services';
import { useAuthStore } from '../store/authStore';
import { requestConfirmation } from '../store/feedbackStore';
import { useApiMutation } from './useApiMutation';

/** Restores the stored sign-in on mount, and returns who is signed in. */
export const useRestoredAuth = () => {
    const { apiUrl, credentialStore, crashReporter } = useServices();
    const auth = useAuthStore();

    useEffect(() => {
        setBaseUrl(apiUrl);
        restoreAuthSession(credentialStore).catch(crashReporter.recordError);
    }, [apiUrl, credentialStore, crashReporter]);

    return auth;
};

export const useSignIn = () => useApiMutation({ request: signIn });

export const useRequestResetCode = () =>
    useApiMutation({ request: requestResetCode, successKey: 'auth.codeRequested' });

export const useSetPasswordWithCode = () =>
    useApiMutation({ request: setPasswordWithCode, successKey: 'auth.passwordSet' });

/** Not a mutation, because signing out also works offline. */
export const useSignOut = () => {
    const { t } = useTranslation();

    return async () => {
        const isConfirmed = await requestConfirmation({
            title: t('auth.signOutTitle'),
            message: t('auth.signOutMessage'),
            confirmLabel: t('auth.signOut'),
        });
        if (isConfirmed) {
            await signOut();
        }
    };
};
