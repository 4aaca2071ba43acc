import { isMember } from '@kettlebook/domain';
import { quoteText } from '../terminal.js';
import { normalizeText } from './cells.js';
import { DETAIL_FIELDS, describePerson, toNameKey } from './personIndex.js';

export const isSameText = (first, second) =>
    normalizeText(first).toUpperCase() === normalizeText(second).toUpperCase();

const isFieldDifferent = (field, values, person) =>
    Boolean(values[field] && person[field]) && values[field] !== person[field];

const hasDifferentDetail = (values, person) =>
    DETAIL_FIELDS.some(field => isFieldDifferent(field, values, person));

const hasEqualDetail = (values, person) =>
    DETAIL_FIELDS.some(field => values[field] && values[field] === person[field]);

// Families share e-mails, phones and sometimes names, so no single field identifies a person.
const isSamePerson = (values, person) =>
    hasEqualDetail(values, person) &&
    !hasDifferentDetail(values, person) &&
    isSameText(values.name, person.name);

const checkNumberOwner = (values, owner) => {
    const subject = `Member number ${quoteText(values.memberNo)}`;
    if (owner.isDeleted) {
        return { error: `${subject} belongs to a deleted account. Delete the row or its number.` };
    }
    const isOtherPerson =
        !isMember(owner) ||
        toNameKey(values.name) !== toNameKey(owner.name) ||
        (isFieldDifferent('dob', values, owner) && (owner.line || !hasEqualDetail(values, owner)));
    return isOtherPerson
        ? {
              error: `${subject} belongs to ${describePerson(owner)}. Give ${quoteText(values.name)} another number or, if they are one person, the same name and date of birth.`,
          }
        : { person: owner };
};

const matchWithNumber = (values, personIndex) => {
    const owner = personIndex.findByNumber(values);
    if (owner) {
        return checkNumberOwner(values, owner);
    }
    // Two numbers in one file are two people, but the desk may have added this one already.
    const duplicate = personIndex
        .findCandidates(values)
        .find(person => !person.line && isSamePerson(values, person));
    return duplicate
        ? {
              error: `Member number ${quoteText(values.memberNo)} is new, but the details are those of ${describePerson(duplicate)}. Use that number or, for another person, a detail that differs.`,
          }
        : {};
};

// A stored member with this e-mail could be the same person under another spelling of their name.
const findPossiblyRenamed = (values, personIndex) => {
    const owner = personIndex.findByEmail(values.email);
    const isPossible =
        owner && !owner.line && isMember(owner) && !hasDifferentDetail(values, owner);
    return isPossible ? owner : undefined;
};

const matchWithoutNumber = (values, personIndex) => {
    const candidates = personIndex.findCandidates(values);
    const matches = candidates.filter(person => isSamePerson(values, person));
    if (matches.length === 1) {
        return { person: matches[0] };
    }
    const candidate = candidates[0] ?? findPossiblyRenamed(values, personIndex);
    return candidate
        ? {
              error: `${quoteText(values.name)} may or may not be ${describePerson(candidate)}. In a "Member number" column, give the same number for one person or a new number for another.`,
          }
        : {};
};

/**
 * @returns {{person?: import('./personIndex.js').Person, error?: string}} Neither property is set
 *   if the row is a new member.
 */
export const matchPerson = (values, personIndex) =>
    values.memberNo
        ? matchWithNumber(values, personIndex)
        : matchWithoutNumber(values, personIndex);
