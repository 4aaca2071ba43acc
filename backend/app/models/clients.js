import sql from 'sql-template-tag';

/** A provider's clients are the members who have a non-cancelled booking with them. */
const CLIENT_RELATIONS = sql`(
    SELECT member_id, provider_id FROM bookings WHERE status <> 'cancelled') AS client_relations`;

export const isClientOfProvider = async (db, { memberId, providerId }) =>
    Boolean(
        await db.queryRow(sql`
            SELECT FROM ${CLIENT_RELATIONS}
            WHERE member_id = ${memberId} AND provider_id = ${providerId} LIMIT 1`),
    );

export const findProviderIdsOfMember = async (db, memberId) => {
    const rows = await db.queryRows(sql`
        SELECT DISTINCT provider_id AS id FROM ${CLIENT_RELATIONS} WHERE member_id = ${memberId}`);
    return rows.map(row => row.id);
};
