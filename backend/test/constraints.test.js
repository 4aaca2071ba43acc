import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startConcurrently } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

const CHECK_VIOLATION = '23514';
const EXCLUSION_VIOLATION = '23P01';
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

// Every statement fails, so the tests share one set of records: two members, each with their own
// provider, one-to-one booking and group window, at the same times.
const gym = await startTestGym();
await gym.reset();
const [{ member, trainer }] = await Promise.all(
    startConcurrently(2, async () => {
        const users = { member: await gym.createMember(), trainer: await gym.createProvider() };
        await gym.bookSlot(users.member, users.trainer);
        await gym.createWindow({ providerId: users.trainer.id });
        return users;
    }),
);
after(() => gym.stop());

const buildMedicalInsert = ({ weightKg = 80, photoCount = 0 }) => sql`
    WITH record AS (
        INSERT INTO medical_records (member_id, author_id, created_at)
        VALUES (${member.id}, ${trainer.id}, ${gym.clock.getTime()})
        RETURNING *
    )
    INSERT INTO medical_record_versions
        (record_id, version, date, note, weight_kg, photo_ids, edited_by, edited_at)
    SELECT id, 1, '2027-03-01', 'Note', ${weightKg},
        ${Array.from({ length: photoCount }, () => randomUUID())}, author_id, created_at
    FROM record`;

const STATEMENTS_BY_SQLSTATE = {
    [EXCLUSION_VIOLATION]: {
        'overlapping bookings of a member': sql`UPDATE bookings SET member_id = ${member.id}`,
        'overlapping bookings of a provider': sql`UPDATE bookings SET provider_id = ${trainer.id}`,
        'overlapping windows of a provider': sql`UPDATE group_windows SET provider_id = ${trainer.id}`,
        'overlapping memberships': sql`UPDATE memberships SET member_id = ${member.id}`,
    },
    [CHECK_VIOLATION]: {
        'booked_count > capacity': sql`UPDATE group_windows SET booked_count = capacity + 1`,
        'booked_count < 0': sql`UPDATE group_windows SET booked_count = -1`,
        'remaining > total': sql`UPDATE credit_batches SET remaining = total + 1`,
        'remaining < 0': sql`UPDATE credit_batches SET remaining = -1`,
        'total < 1': sql`UPDATE credit_batches SET total = 0, remaining = 0`,
        'valid_until < valid_from': sql`UPDATE credit_batches SET valid_until = valid_from - 1`,
        'end_date < start_date': sql`UPDATE memberships SET end_date = start_date - 1`,
        'a booking of zero duration': sql`UPDATE bookings SET ends_at = starts_at`,
        'an unknown booking status': sql`UPDATE bookings SET status = 'done'`,
        'a booking without a provider or window': sql`UPDATE bookings SET provider_id = NULL`,
        'a refunded no-show': sql`UPDATE bookings SET status = 'no_show', credit_restored = true`,
        'weekday 7': sql`UPDATE availability_rules SET weekday = 7`,
        'a rule of zero duration': sql`UPDATE availability_rules SET end_time = start_time`,
        '20-minute slots': sql`UPDATE availability_rules SET slot_minutes = 20`,
        'an unknown role': sql`UPDATE users SET role = 'owner'`,
        'a member without a number': sql`UPDATE users SET member_no = NULL`,
        'weight_kg < 20': buildMedicalInsert({ weightKg: 19.99 }),
        'weight_kg > 300': buildMedicalInsert({ weightKg: 300.01 }),
        'a medical record with 6 photos': buildMedicalInsert({ photoCount: 6 }),
    },
    [UNIQUE_VIOLATION]: {
        'a duplicate e-mail': sql`UPDATE accounts SET email = 'ana@example.com'`,
        'a duplicate member number': sql`UPDATE users SET member_no = '1'`,
        'a second settings row': sql`INSERT INTO settings (timezone, country) VALUES ('UTC', 'GB')`,
    },
    [FOREIGN_KEY_VIOLATION]: {
        'a booking of an unknown batch': sql`UPDATE bookings SET credit_batch_id = ${randomUUID()}`,
    },
};

for (const [code, statements] of Object.entries(STATEMENTS_BY_SQLSTATE)) {
    for (const [description, statement] of Object.entries(statements)) {
        test(`the database rejects ${description}`, () =>
            assert.rejects(gym.db.execute(statement), { code }));
    }
}
