const STORAGE_KEY = 'kettlebook.fakeKeystore';

/**
 * Unencrypted, because a browser has no keystore.
 * @type {import('../../src/services/credentialStore').CredentialStore}
 */
export const localStorageCredentialStore = {
    load: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
    save: async credentials => localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    clear: async () => localStorage.removeItem(STORAGE_KEY),
};
