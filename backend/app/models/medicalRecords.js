import sql from 'sql-template-tag';
import { queryPage } from './fragments.js';

const VERSION_COLUMNS = sql`
    version, date, note, weight_kg AS "weightKg", photo_ids AS "photoIds",
    (SELECT name FROM users WHERE id = edited_by) AS "editorName", edited_at AS "editedAt"`;

// Records are read only through this source, so a retracted one is returned to nobody.
const FROM_CURRENT_VERSIONS = sql`
    FROM medical_records
    JOIN medical_record_versions ON record_id = id AND version = current_version
    WHERE retracted_at IS NULL`;

const SELECT_RECORDS = sql`
    SELECT id, member_id AS "memberId", author_id AS "authorId",
        (SELECT name FROM users WHERE id = author_id) AS "authorName", ${VERSION_COLUMNS}
    ${FROM_CURRENT_VERSIONS}`;

export const findMedicalRecord = (db, id) => db.queryRow(sql`${SELECT_RECORDS} AND id = ${id}`);

const selectMedicalRecords = memberId =>
    sql`${SELECT_RECORDS} AND member_id = ${memberId} ORDER BY date DESC, created_at DESC, id`;

export const findMedicalRecords = (db, memberId) => db.queryRows(selectMedicalRecords(memberId));

export const findMedicalRecordPage = (db, { memberId, page }) =>
    queryPage(db, selectMedicalRecords(memberId), page);

/** One row per record, oldest first. `weightKg` is null for a record without a weight. */
export const findRecordWeights = (db, memberId) =>
    db.queryRows(sql`
        SELECT date, weight_kg AS "weightKg" ${FROM_CURRENT_VERSIONS} AND member_id = ${memberId}
        ORDER BY date, created_at`);

export const findRecordVersions = (db, id) =>
    db.queryRows(sql`
        SELECT ${VERSION_COLUMNS} FROM medical_record_versions
        WHERE record_id = ${id} ORDER BY version DESC`);

export const lockMedicalRecord = (db, id) =>
    db.execute(sql`SELECT FROM medical_records WHERE id = ${id} FOR NO KEY UPDATE`);

export const insertMedicalRecord = (db, { memberId, authorId, now }) =>
    db.queryRow(sql`
        INSERT INTO medical_records (member_id, author_id, created_at)
        VALUES (${memberId}, ${authorId}, ${now})
        RETURNING id`);

export const insertCurrentVersion = (
    db,
    { id, version, date, note, weightKg, photoIds, editorId, now },
) =>
    db.execute(sql`
        WITH record AS (UPDATE medical_records SET current_version = ${version} WHERE id = ${id})
        INSERT INTO medical_record_versions
            (record_id, version, date, note, weight_kg, photo_ids, edited_by, edited_at)
        VALUES (${id}, ${version}, ${date}, ${note}, ${weightKg}, ${photoIds}, ${editorId}, ${now})`);

export const markRecordRetracted = (db, { id, reason, actorId, now }) =>
    db.execute(sql`
        UPDATE medical_records
        SET retracted_at = ${now}, retracted_by = ${actorId}, retraction_reason = ${reason}
        WHERE id = ${id}`);
