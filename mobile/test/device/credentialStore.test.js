import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

const mockFiles = new Map();
jest.mock('react-native-file-access', () => ({
    Dirs: { DocumentDir: '/app/documents' },
    FileSystem: {
        exists: async path => mockFiles.has(path),
        writeFile: async (path, text) => mockFiles.set(path, text),
    },
}));

// Only the native module is replaced, so the library's own JavaScript and constants are used.
const entries = new Map();
const nativeKeychain = {
    setGenericPasswordForOptions: jest.fn(async ({ service, storage }, username, password) => {
        entries.set(service, { service, storage, username, password });
        return { service, storage };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => entries.delete(service)),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { keychainCredentialStore } = require('../../src/services/device/keychainCredentialStore');

const CREDENTIALS = {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    userId: 'user-1',
    role: 'member',
};

beforeEach(() => {
    entries.clear();
    mockFiles.clear();
});

test('a new installation has no credentials', async () => {
    expect(await keychainCredentialStore.load()).toBeNull();
});

test('saved credentials are loaded', async () => {
    await keychainCredentialStore.save(CREDENTIALS);

    expect(await keychainCredentialStore.load()).toEqual(CREDENTIALS);
});

test('cleared credentials are not loaded', async () => {
    await keychainCredentialStore.save(CREDENTIALS);

    await keychainCredentialStore.clear();

    expect(await keychainCredentialStore.load()).toBeNull();
});

test('the entry is bound to the device and needs no biometric prompt', async () => {
    await keychainCredentialStore.save(CREDENTIALS);

    expect(nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
});

test('no token is written outside the keystore', async () => {
    await keychainCredentialStore.save(CREDENTIALS);

    expect([...mockFiles.values()]).toEqual(['']);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an entry that outlived an uninstall is deleted', async () => {
    await keychainCredentialStore.save(CREDENTIALS);
    mockFiles.clear();

    expect(await keychainCredentialStore.load()).toBeNull();
    expect(entries.size).toBe(0);
});

test('save rejects when the library returns false', async () => {
    nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(keychainCredentialStore.save(CREDENTIALS)).rejects.toThrow('returned false');
});

test('save rejects when the keystore fails', async () => {
    const error = new Error('Could not encrypt data');
    nativeKeychain.setGenericPasswordForOptions.mockRejectedValueOnce(error);

    await expect(keychainCredentialStore.save(CREDENTIALS)).rejects.toBe(error);
});

test('a failed read keeps the entry for the next launch', async () => {
    await keychainCredentialStore.save(CREDENTIALS);
    const error = new Error('User interaction is not allowed.');
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(error);

    await expect(keychainCredentialStore.load()).rejects.toBe(error);
    expect(await keychainCredentialStore.load()).toEqual(CREDENTIALS);
});
