import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services What an entry point injects into `<App>`.
 * @property {string} apiUrl The backend's absolute base URL.
 * @property {import('./credentialStore').CredentialStore} credentialStore
 * @property {import('./photoPicker').PhotoPicker} photoPicker
 * @property {import('./dateTimePicker').DateTimePicker} DateTimePicker
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
