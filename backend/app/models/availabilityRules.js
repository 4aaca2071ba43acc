import sql from 'sql-template-tag';

const HOURS_COLUMNS = sql`
    weekday, left(start_time::text, 5) AS "startTime", left(end_time::text, 5) AS "endTime",
    slot_minutes AS "slotMinutes"`;

/** A provider's rules without their ids. */
export const selectWeeklyHours = providerId =>
    sql`SELECT ${HOURS_COLUMNS} FROM availability_rules WHERE provider_id = ${providerId}`;

export const findAvailabilityRules = (db, providerId) =>
    db.queryRows(sql`
        SELECT id, provider_id AS "providerId", ${HOURS_COLUMNS} FROM availability_rules
        WHERE provider_id = ${providerId}
        ORDER BY weekday, start_time`);

export const replaceAvailabilityRules = async (db, providerId, rules) => {
    await db.execute(sql`DELETE FROM availability_rules WHERE provider_id = ${providerId}`);
    await db.execute(sql`
        INSERT INTO availability_rules (provider_id, weekday, start_time, end_time, slot_minutes)
        SELECT ${providerId}, weekday, "startTime", "endTime", "slotMinutes"
        FROM json_to_recordset(${JSON.stringify(rules)})
            AS rule (weekday smallint, "startTime" time, "endTime" time, "slotMinutes" smallint)`);
};
