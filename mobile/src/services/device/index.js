import { API_URL } from '../../config';
import { createCrashlyticsReporter } from './crashlyticsReporter';
import DeviceDateTimePicker from './DeviceDateTimePicker';
import { deviceFileSaver } from './deviceFileSaver';
import { devicePhotoPicker } from './devicePhotoPicker';
import { keychainCredentialStore } from './keychainCredentialStore';

/** @type {import('..').Services} */
export const deviceServices = {
    apiUrl: API_URL,
    credentialStore: keychainCredentialStore,
    photoPicker: devicePhotoPicker,
    DateTimePicker: DeviceDateTimePicker,
    fileSaver: deviceFileSaver,
    crashReporter: createCrashlyticsReporter(),
};
