import sql from 'sql-template-tag';
import { selectCreditBatches } from './creditBatches.js';
import { aggregateRows } from './fragments.js';

/** Until the transaction ends, no other one can add a user or take a member number. Reads continue. */
export const lockUsersTable = db => db.execute(sql`LOCK TABLE users IN SHARE ROW EXCLUSIVE MODE`);

export const findUsersForImport = db =>
    db.queryRows(sql`
        SELECT id, role, name, email, phone, dob, member_no AS "memberNo",
            deleted_at IS NOT NULL AS "isDeleted",
            ${aggregateRows(sql`
                SELECT plan_name AS "planName", start_date AS "startDate", end_date AS "endDate",
                    status
                FROM memberships WHERE member_id = users.id`)} AS memberships,
            ${aggregateRows(selectCreditBatches(sql`users.id`))} AS batches
        FROM users LEFT JOIN accounts USING (id)`);

export const findAccountsWithoutProfile = db =>
    db.queryRows(sql`
        SELECT id, email FROM accounts WHERE NOT EXISTS (SELECT FROM users WHERE id = accounts.id)`);

export const findImportedRowHashes = async db =>
    (await db.queryRows(sql`SELECT row_hash AS hash FROM imported_rows`)).map(row => row.hash);

export const insertImportedRowHashes = (db, hashes, now) =>
    db.execute(sql`
        INSERT INTO imported_rows (row_hash, created_at) SELECT unnest(${hashes}::text[]), ${now}
        ON CONFLICT DO NOTHING`);

export const generateMemberNumbers = async (db, count) => {
    const rows = await db.queryRows(sql`
        SELECT generate_member_no() AS "memberNo" FROM generate_series(1, ${count}::integer)`);
    return rows.map(row => row.memberNo);
};

export const insertMembers = (db, members, now) =>
    db.execute(sql`
        INSERT INTO users (id, role, name, phone, dob, member_no, created_at)
        SELECT id, 'member', name, phone, dob, "memberNo", ${now}
        FROM json_to_recordset(${JSON.stringify(members)})
            AS member (id uuid, name text, phone text, dob date, "memberNo" text)`);

export const insertUninvitedAccounts = (db, accounts) =>
    db.execute(sql`
        WITH inserted AS (
            INSERT INTO accounts (id, email)
            SELECT id, email
            FROM json_to_recordset(${JSON.stringify(accounts)}) AS account (id uuid, email text)
            RETURNING id
        )
        INSERT INTO invitations (account_id) SELECT id FROM inserted`);

export const insertMemberships = (db, memberships) =>
    db.execute(sql`
        INSERT INTO memberships (member_id, plan_name, start_date, end_date, status)
        SELECT * FROM json_to_recordset(${JSON.stringify(memberships)}) AS membership
            ("memberId" uuid, "planName" text, "startDate" date, "endDate" date, status text)`);

export const insertOpeningCredits = (db, batches, now) =>
    db.execute(sql`
        WITH inserted AS (
            INSERT INTO credit_batches
                (member_id, total, remaining, valid_from, valid_until, created_at)
            SELECT "memberId", total, total, "validFrom", "validUntil", ${now}
            FROM json_to_recordset(${JSON.stringify(batches)})
                AS batch ("memberId" uuid, total integer, "validFrom" date, "validUntil" date)
            RETURNING id, total, created_at
        )
        INSERT INTO credit_ledger (batch_id, kind, delta, reason, created_at)
        SELECT id, 'grant', total, 'Opening balance', created_at FROM inserted`);
