import { PROVIDER_ROLES } from '@kettlebook/domain';
import sql, { raw } from 'sql-template-tag';
import { assignDefinedColumns } from './fragments.js';

export const selectPhotoUrl = table => raw(`'/photos/' || ${table}.photo_id`);

/** The Provider record of the `users` row joined as `provider`, or NULL if there is none. */
export const PROVIDER_JSON = sql`
    CASE WHEN provider.id IS NOT NULL THEN json_build_object(
        'id', provider.id, 'role', provider.role, 'name', provider.name,
        'speciality', provider.speciality, 'photoUrl', ${selectPhotoUrl('provider')}
    ) END`;

/** The summary of the `users` row joined as `member`. */
export const MEMBER_JSON = sql`
    json_build_object(
        'id', member.id, 'name', member.name, 'memberNo', member.member_no,
        'photoUrl', ${selectPhotoUrl('member')}
    )`;

// The first condition lets PostgreSQL use the index of employees.
export const IS_PROVIDER = sql`role <> 'member' AND role = ANY(${PROVIDER_ROLES})`;

export const USER_COLUMNS = sql`
    users.id, role, name, email, phone, dob, ${selectPhotoUrl('users')} AS "photoUrl",
    member_no AS "memberNo", speciality, onboarded, active,
    receives_optional_mail AS "receivesOptionalMail",
    deletion_requested_at AS "deletionRequestedAt", deleted_at AS "deletedAt",
    password_hash IS NOT NULL AS "hasPassword", users.created_at AS "createdAt"`;

const SELECT_USERS = sql`SELECT ${USER_COLUMNS} FROM users LEFT JOIN accounts USING (id)`;

export const findUser = (db, id) => db.queryRow(sql`${SELECT_USERS} WHERE id = ${id}`);

/** The fields that a permission check needs. */
export const findUserIdentity = (db, id) =>
    db.queryRow(sql`SELECT role, member_no AS "memberNo" FROM users WHERE id = ${id}`);

export const findUsersWithoutEmail = (db, ids) =>
    db.queryRows(sql`
        SELECT id, name, phone FROM users LEFT JOIN accounts USING (id)
        WHERE id = ANY(${ids}) AND email IS NULL
        ORDER BY name`);

export const findEmployees = db =>
    db.queryRows(sql`${SELECT_USERS} WHERE role <> 'member' ORDER BY active DESC, name, id`);

export const findActiveProviders = db =>
    db.queryRows(sql`
        SELECT id, role, name, speciality, ${selectPhotoUrl('users')} AS "photoUrl"
        FROM users
        WHERE ${IS_PROVIDER} AND active
        ORDER BY name, id`);

export const hasOtherActiveStaff = async (db, userId) =>
    Boolean(
        await db.queryRow(sql`
            SELECT FROM users WHERE role = 'staff' AND active AND id <> ${userId} LIMIT 1`),
    );

export const insertUser = (db, { role, name, phone, dob, speciality, now }) =>
    db.queryRow(sql`
        INSERT INTO users (role, name, phone, dob, speciality, member_no, created_at)
        VALUES (${role}, ${name}, ${phone}, ${dob}, ${speciality},
            CASE WHEN ${role === 'member'} THEN generate_member_no() END, ${now})
        RETURNING id`);

export const updateUser = (db, id, changes) =>
    db.execute(sql`
        UPDATE users
        SET ${assignDefinedColumns({
            role: changes.role,
            name: changes.name,
            phone: changes.phone,
            dob: changes.dob,
            speciality: changes.speciality,
            onboarded: changes.onboarded,
            active: changes.active,
            receives_optional_mail: changes.receivesOptionalMail,
            deletion_requested_at: changes.deletionRequestedAt,
        })},
            member_no = coalesce(
                member_no, CASE WHEN ${changes.role === 'member'} THEN generate_member_no() END)
        WHERE id = ${id}`);

/** Keeps the first acceptance, so that a retried request does not change its time or text. */
export const insertHealthDeclaration = (db, { memberId, text, now }) =>
    db.execute(sql`
        INSERT INTO health_declarations (member_id, text, accepted_at)
        VALUES (${memberId}, ${text}, ${now})
        ON CONFLICT DO NOTHING`);
