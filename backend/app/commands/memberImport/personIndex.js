import { quoteText } from '../terminal.js';
import { normalizeText } from './cells.js';

/**
 * @typedef {object} Person A stored user, or a member that an earlier row of the file creates.
 * @property {string} id
 * @property {string} role
 * @property {string} name
 * @property {?string} [memberNo]
 * @property {number} [line] Set only if the file creates this person.
 */

export const DETAIL_FIELDS = ['email', 'phone', 'dob'];

export const describePerson = ({ name, line, role, memberNo }) => {
    if (line) {
        return `${quoteText(name)} (line ${line})`;
    }
    return `${quoteText(name)} (${role === 'member' ? `member ${memberNo}` : 'an employee'})`;
};

/** Ignores case, accents, punctuation and word order. */
export const toNameKey = name =>
    normalizeText(name)
        .toUpperCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|['’]/g, '')
        .split(/[\s\p{P}]+/u)
        .filter(Boolean)
        .sort()
        .join(' ');

const listKnownFields = person => DETAIL_FIELDS.filter(field => person[field]);

// A spreadsheet drops the leading zeros of a number when it saves a file.
const toNumberKey = (nameKey, memberNo) =>
    `${nameKey}\n${memberNo.toUpperCase().replace(/^0+/, '')}`;

const appendToList = (listsByKey, key, item) => {
    if (listsByKey.has(key)) {
        listsByKey.get(key).push(item);
    } else {
        listsByKey.set(key, [item]);
    }
};

/** Lookups that stay fast when thousands of people have one name. */
export const createPersonIndex = storedUsers => {
    const byEmail = new Map();
    const byNumber = new Map();
    const byNameAndNumber = new Map();
    const byNameAndDetail = new Map();
    // Under each name, one person for each combination of known details.
    const samplesByName = new Map();

    const addPerson = person => {
        const nameKey = toNameKey(person.name);
        if (person.email && !byEmail.has(person.email)) {
            byEmail.set(person.email, person);
        }
        if (person.memberNo) {
            byNumber.set(person.memberNo, person);
            byNameAndNumber.set(toNumberKey(nameKey, person.memberNo), person);
        }
        if (person.role !== 'member' || person.isDeleted) {
            return;
        }
        const knownFields = listKnownFields(person);
        for (const field of knownFields) {
            appendToList(byNameAndDetail, `${nameKey}\n${person[field]}`, person);
        }
        const samples = samplesByName.get(nameKey) ?? [];
        if (!samples.some(sample => listKnownFields(sample).join() === knownFields.join())) {
            appendToList(samplesByName, nameKey, person);
        }
    };

    storedUsers.forEach(addPerson);
    return {
        addPerson,
        findByEmail: email => byEmail.get(email),
        findByNumber: ({ name, memberNo }) =>
            byNumber.get(memberNo) ?? byNameAndNumber.get(toNumberKey(toNameKey(name), memberNo)),

        /** Members of the same name who share a detail with `values`, or have none to compare. */
        findCandidates: values => {
            const nameKey = toNameKey(values.name);
            const knownFields = listKnownFields(values);
            const matching = knownFields.flatMap(
                field => byNameAndDetail.get(`${nameKey}\n${values[field]}`) ?? [],
            );
            const incomparable = (samplesByName.get(nameKey) ?? []).filter(sample =>
                knownFields.every(field => !sample[field]),
            );
            return [...new Set([...matching, ...incomparable])];
        },
    };
};
