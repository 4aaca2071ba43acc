/** The header that the export writes and the report shows for each field. */
export const FIELD_LABELS = {
    name: 'Name',
    firstName: 'First name',
    lastName: 'Last name',
    email: 'Email',
    phone: 'Phone',
    dob: 'Date of birth',
    memberNo: 'Member number',
    planName: 'Plan',
    startDate: 'Membership start',
    endDate: 'Membership end',
    status: 'Membership status',
    total: 'Credits',
    validUntil: 'Credits expire',
};

const PERSON = '(member|client|customer)';
const PLAN = '(membership|plan|contract|subscription)';
const CREDITS = '(credits?|sessions?|visits?|classes|sessioncredits|classcredits)';
const NUMBER = '(number|no|num|nr)';
const START = '(starts?|started|begins?|from|activation)(date|on)?';
const END = '(ends?|expiry|expires?|expiration|exp|until|validuntil|validto)(date|on)?';

/**
 * Patterns for a whole header, in lower case and without spaces or punctuation. If several columns
 * match one field, the earlier pattern wins.
 */
export const HEADER_PATTERNS = {
    name: [`${PERSON}?fullname`, `${PERSON}s?name`, 'name', PERSON],
    firstName: [`${PERSON}?(first|given|fore)names?`, 'first'],
    lastName: [`${PERSON}?(last|family|sur)name`, 'last'],
    email: [`(${PERSON}|primary|contact)?email(address)?`, 'mail'],
    phone: [
        `${PERSON}?(mobile|mob|cell)(phone)?${NUMBER}?|phone(mobile|cell)`,
        `(${PERSON}|primary|contact)?(phone|telephone|tel)${NUMBER}?|contact${NUMBER}`,
        `home(phone|telephone|tel)${NUMBER}?|phonehome|landline`,
        `work(phone|telephone|tel)${NUMBER}?|phonework`,
    ],
    dob: [`${PERSON}?(dateofbirth|birthdate|birthday|dob|born)`],
    memberNo: [`(${PERSON}|membership)${NUMBER}`, `barcode(id|${NUMBER})?`, `${PERSON}id`, 'id'],
    planName: [
        `(current)?membership(name|type|plan|tier|level)?`,
        `(current)?${PLAN}(name|type)?`,
        'pricingoption(name)?|package',
    ],
    startDate: [`${PLAN}${START}`, `${START}|validfrom`],
    endDate: [`${PLAN}(${END}|to)`, `${END}|to`],
    status: [`${PLAN}status`, `${PERSON}?status`],
    total: [
        `${CREDITS}(left|remaining|balance|available)|(remaining|available|unused)${CREDITS}`,
        'remaining',
        'credits|sessioncredits|classcredits',
    ],
    validUntil: [`(${CREDITS}|pack|classpack)${END}`],
};
