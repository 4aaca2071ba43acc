import {
    ACCESSIBLE,
    STORAGE_TYPE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const service = 'app.kettlebook.credentials';

/** @type {import('../credentialStore').CredentialStore} */
export const keychainCredentialStore = {
    load: async () => {
        const entry = await getGenericPassword({ service });
        return entry ? JSON.parse(entry.password) : null;
    },
    save: credentials =>
        setGenericPassword(credentials.userId, JSON.stringify(credentials), {
            service,
            // Excluded from iOS backups, and writable if the phone locks during a token refresh.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            // Encrypted with an Android Keystore key that needs no biometric prompt.
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
    clear: () => resetGenericPassword({ service }),
};
