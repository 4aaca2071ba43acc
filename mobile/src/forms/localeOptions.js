import englishNames from 'i18n-iso-countries/langs/en.json';
import { isSupportedCountry } from 'libphonenumber-js';
import moment from 'moment-timezone';

export const listCountryOptions = () =>
    Object.entries(englishNames.countries)
        .filter(([code]) => isSupportedCountry(code))
        .map(([code, names]) => ({ value: code, label: [names].flat()[0] }))
        .sort((first, second) => first.label.localeCompare(second.label));

export const listTimezoneOptions = () =>
    moment.tz.names().map(name => ({ value: name, label: name.replaceAll('_', ' ') }));
