import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { HTTP_STATUS_BY_ERROR_CODE } from '@kettlebook/domain';
import { i18n } from '../src/i18n';

// The first is answered with a prompt, and the second is treated as OFFLINE.
const CODES_WITHOUT_MESSAGE = ['AFFECTS_BOOKINGS', 'UNAVAILABLE'];

const readSources = directoryName => {
    const directory = path.join(__dirname, '..', directoryName);
    return readdirSync(directory, { recursive: true })
        .filter(name => name.endsWith('.js'))
        .map(name => readFileSync(path.join(directory, name), 'utf8'));
};

test('every literal translation key has a text', () => {
    const source = ['components', 'navigation', 'screens', 'src'].flatMap(readSources).join('\n');
    const sectionNames = Object.keys(i18n.getResourceBundle('en')).join('|');
    const keys = source.match(new RegExp(`(?<=')(${sectionNames})\\.[\\w.]+(?=')`, 'g'));

    expect(keys.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('every API error code has a message', () => {
    const codes = Object.keys(HTTP_STATUS_BY_ERROR_CODE);

    expect(codes.filter(code => !i18n.exists(`errors.${code}`))).toEqual(CODES_WITHOUT_MESSAGE);
});
