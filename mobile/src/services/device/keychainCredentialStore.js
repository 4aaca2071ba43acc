import { Dirs, FileSystem } from 'react-native-file-access';
import {
    ACCESSIBLE,
    STORAGE_TYPE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const service = 'app.kettlebook.credentials';

// The iOS keychain outlives an uninstall and files do not, so an entry without this file belongs to
// an earlier installation.
const INSTALLATION_MARKER_PATH = `${Dirs.DocumentDir}/.installed`;

/** @type {import('../credentialStore').CredentialStore} */
export const keychainCredentialStore = {
    load: async () => {
        if (!(await FileSystem.exists(INSTALLATION_MARKER_PATH))) {
            await resetGenericPassword({ service });
            return null;
        }
        const entry = await getGenericPassword({ service });
        return entry ? JSON.parse(entry.password) : null;
    },
    save: async credentials => {
        const result = await setGenericPassword(credentials.userId, JSON.stringify(credentials), {
            service,
            // Never restored to another phone, and writable if the phone locks during a token refresh.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            // Encrypted with an Android Keystore key that needs no biometric prompt.
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!result) {
            throw new Error(`setGenericPassword returned false for service "${service}".`);
        }
        await FileSystem.writeFile(INSTALLATION_MARKER_PATH, '');
    },
    clear: () => resetGenericPassword({ service }),
};
