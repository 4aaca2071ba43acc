import sql from 'sql-template-tag';

const COLUMNS = sql`id, provider_id AS "providerId", starts_at AS start, ends_at AS end`;

export const findTimeOff = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS} FROM time_off WHERE id = ${id}`);

export const insertTimeOff = (db, { providerId, start, end }) =>
    db.queryRow(sql`
        INSERT INTO time_off (provider_id, starts_at, ends_at)
        VALUES (${providerId}, ${start}, ${end})
        RETURNING ${COLUMNS}`);
