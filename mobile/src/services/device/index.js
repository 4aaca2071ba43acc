import { API_URL } from '../../config';
import { keychainCredentialStore } from './keychainCredentialStore';

/** @type {import('..').Services} */
export const deviceServices = {
    apiUrl: API_URL,
    credentialStore: keychainCredentialStore,
};
