import DeviceDateTimePicker from '../../src/services/device/DeviceDateTimePicker';

export const createFakeCredentialStore = user => {
    let storedCredentials = user
        ? { accessToken: 'access-1', refreshToken: 'refresh-1', userId: user.id, role: user.role }
        : null;
    return {
        load: async () => storedCredentials,
        save: async credentials => {
            storedCredentials = credentials;
        },
        clear: async () => {
            storedCredentials = null;
        },
    };
};

/** @returns {import('../../src/services').Services} */
export const createFakeServices = user => ({
    apiUrl: 'https://gym.example.com',
    credentialStore: createFakeCredentialStore(user),
    photoPicker: { pickPhotos: jest.fn(), openSettings: jest.fn() },
    DateTimePicker: DeviceDateTimePicker,
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
});
