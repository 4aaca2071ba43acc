import { randomUUID } from 'node:crypto';
import { loadSystemContext } from '../../app/context.js';
import { updatePasswordHash, upsertAccountEmail } from '../../app/models/accounts.js';
import { findUser, insertUser } from '../../app/models/users.js';
import { startAuthSession } from '../../app/services/authSessions.js';
import { hashNewPassword } from '../../app/services/passwords.js';
import { createApiClient, expectSuccess } from './apiClient.js';

/** @typedef {import('@kettlebook/domain/records.js').User & ReturnType<createApiClient> & {password: string}} TestUser */

const PASSWORD = randomUUID();
const PASSWORD_HASH = await hashNewPassword(PASSWORD);

const DAILY_RULES = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    startTime: '09:00',
    endTime: '17:00',
    slotMinutes: 60,
}));

export const createUserFactories = gym => {
    let userCount = 0;

    // Starts a new session whenever the clock has moved, so that moving it signs nobody out.
    const createTokenGetter = userId => {
        let issuedAt;
        let tokensPromise;
        return async () => {
            if (issuedAt !== gym.clock.getTime()) {
                issuedAt = gym.clock.getTime();
                tokensPromise = loadSystemContext({ ...gym.dependencies, db: gym.db }).then(
                    context => startAuthSession(userId, context),
                );
            }
            return (await tokensPromise).accessToken;
        };
    };

    const toTestUser = async userId => {
        await updatePasswordHash(gym.db, userId, PASSWORD_HASH);
        const client = createApiClient(gym.url, createTokenGetter(userId));
        await client.getAccessToken();
        return { ...(await findUser(gym.db, userId)), ...client, password: PASSWORD };
    };

    /** @returns {Promise<TestUser>} A signed-in user who has a password and has received no mail. */
    const createUser = async (role, { email, ...fields } = {}) => {
        userCount += 1;
        const address = email ?? `${role}${userCount}@example.com`;
        const { id } = await expectSuccess(
            gym.staff.post('/users', {
                role,
                name: `Test ${role} ${userCount}`,
                phone: '07700 900000',
                ...fields,
            }),
        );
        await upsertAccountEmail(gym.db, id, address);
        return toTestUser(id);
    };

    return {
        createUser,

        createFirstStaff: async () => {
            const { id } = await insertUser(gym.db, {
                role: 'staff',
                name: 'Front Desk',
                now: gym.clock.getTime(),
            });
            await upsertAccountEmail(gym.db, id, 'desk@example.com');
            return toTestUser(id);
        },

        /** By default a trainer with hourly slots from 09:00 to 17:00 every day. */
        createProvider: async ({ role = 'trainer', rules = DAILY_RULES, ...fields } = {}) => {
            const provider = await createUser(role, fields);
            await expectSuccess(gym.staff.put(`/providers/${provider.id}/availability`, { rules }));
            return provider;
        },

        /** An onboarded member, by default with a membership and 10 credits for all of 2027. */
        createMember: async ({ hasMembership = true, creditCount = 10, ...fields } = {}) => {
            const member = await createUser('member', fields);
            const { name, phone } = member;
            await expectSuccess(
                member.post('/users/me/onboarding', {
                    name,
                    phone,
                    dob: '1990-01-01',
                    declarationAccepted: true,
                }),
            );
            return {
                ...member,
                membership: hasMembership ? await gym.createMembership(member) : null,
                batch:
                    creditCount > 0 ? await gym.createBatch(member, { total: creditCount }) : null,
            };
        },
    };
};
