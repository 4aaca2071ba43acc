import { randomUUID } from 'node:crypto';
import { quoteText } from '../terminal.js';
import { describeCorruption } from './corruption.js';
import { FIELD_LABELS } from './headerNames.js';
import { matchPerson } from './matching.js';
import { DETAIL_FIELDS, describePerson } from './personIndex.js';

const planNewMember = ({ line, values }, { personIndex, accountIdsByEmail }) => {
    const { name, email, phone, dob, memberNo } = values;
    const emailOwner = personIndex.findByEmail(email);
    // An account and its profile share an id, so taking the id attaches the account.
    const accountId = emailOwner ? undefined : accountIdsByEmail.get(email);
    return {
        person: {
            id: accountId ?? randomUUID(),
            role: 'member',
            line,
            name,
            email,
            phone,
            dob,
            memberNo,
            memberships: [],
            batches: [],
        },
        isNewMember: true,
        isNewAccount: Boolean(email) && !emailOwner && !accountId,
        notes: [
            !email && 'Has no e-mail, so has no login.',
            emailOwner && `Shares ${email} with ${describePerson(emailOwner)}, so has no login.`,
            accountId && `Gets the existing login ${email}.`,
        ],
    };
};

const planExistingMember = ({ values }, person) => ({
    person,
    notes: DETAIL_FIELDS.filter(field => values[field] && values[field] !== person[field]).map(
        field =>
            `${FIELD_LABELS[field]} ${quoteText(values[field])} is not saved: an import does not edit a member's details.`,
    ),
});

/** @returns {object} `error`, or the `person`, `isNewMember`, `isNewAccount` and `notes` of the row. */
export const planMember = (row, state) => {
    const match = matchPerson(row.values, state.personIndex);
    if (match.person) {
        return planExistingMember(row, match.person);
    }
    // Only a new name is checked, because an export contains any name that the app accepted.
    const error = match.error ?? describeCorruption({ name: row.values.name });
    return error ? { error } : planNewMember(row, state);
};
