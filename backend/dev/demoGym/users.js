import { createCreditBatch } from '../../app/controllers/credits.js';
import { createMembership } from '../../app/controllers/memberships.js';
import { completeOnboarding } from '../../app/controllers/profile.js';
import { setAvailability } from '../../app/controllers/providers.js';
import { createUser } from '../../app/controllers/users.js';
import { updatePasswordHash } from '../../app/models/accounts.js';
import { hashNewPassword } from '../../app/services/passwords.js';
import {
    DEMO_MEMBERS,
    DEMO_NEW_MEMBER,
    DEMO_PASSWORD,
    DEMO_PROVIDERS,
    DEMO_STAFF,
    toDemoEmail,
} from './people.js';

const GYM_AGE_DAYS = 90;
const PLAN_NAMES = ['Unlimited', 'Off-peak', 'Annual'];
// An expired batch, one about to expire and a long one. The numbers are day offsets from today.
const CREDIT_BATCHES = [
    { total: 8, firstDay: -90, lastDay: -15 },
    { total: 12, firstDay: -30, lastDay: 5 },
    { total: 10, firstDay: -7, lastDay: 75 },
];

/** @returns {Promise<Record<string, object>>} Users by login. */
export const seedUsers = async ({ db, actAs, getDate, getDaysAgo }) => {
    const openedAt = getDaysAgo(GYM_AGE_DAYS);
    const passwordHash = await hashNewPassword(DEMO_PASSWORD);
    const users = {};

    const addUser = async ({ login, role, name, speciality }) => {
        const phone = `+447700900${200 + Object.keys(users).length}`;
        const input = { role, name, speciality, phone, email: toDemoEmail(login) };
        users[login] = await actAs(users.staff, openedAt)(createUser, input);
        await updatePasswordHash(db, users[login].id, passwordHash);
        return users[login];
    };

    const callAsStaff = actAs(await addUser({ ...DEMO_STAFF, role: 'staff' }), openedAt);
    await addUser({ ...DEMO_NEW_MEMBER, role: 'member' });

    for (const { rules, ...person } of DEMO_PROVIDERS) {
        const { id } = await addUser(person);
        await callAsStaff(setAvailability, { id, rules });
    }

    for (const [index, { dob, ...person }] of DEMO_MEMBERS.entries()) {
        const member = await addUser({ ...person, role: 'member' });
        users[person.login] = await actAs(member, openedAt)(completeOnboarding, { ...member, dob });
        await callAsStaff(createMembership, {
            memberId: member.id,
            planName: PLAN_NAMES[index % PLAN_NAMES.length],
            startDate: getDate(-GYM_AGE_DAYS),
            endDate: getDate(274 - index * 29),
        });
        for (const { total, firstDay, lastDay } of CREDIT_BATCHES) {
            await callAsStaff(createCreditBatch, {
                memberId: member.id,
                total,
                validFrom: getDate(firstDay),
                validUntil: getDate(lastDay),
            });
        }
    }
    return users;
};
