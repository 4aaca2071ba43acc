import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services What an entry point injects into `<App>`.
 * @property {string} apiUrl The backend's absolute base URL.
 * @property {import('./credentialStore').CredentialStore} credentialStore
 * @property {import('./photoPicker').PhotoPicker} photoPicker
 * @property {import('./dateTimePicker').DateTimePicker} DateTimePicker
 * @property {import('./fileSaver').FileSaver} fileSaver
 * @property {import('./crashReporter').CrashReporter} crashReporter
 * @property {import('./pushService').PushService} [pushService] The app is complete without one.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
