import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    // React Native renders text literally, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
});
