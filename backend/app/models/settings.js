import sql from 'sql-template-tag';
import { assignDefinedColumns } from './fragments.js';

/** The settings that rules depend on, which every request reads. */
export const RULE_SETTINGS_COLUMNS = sql`
    timezone, country, cancel_lead_hours AS "cancelLeadHours", auto_confirm AS "autoConfirm"`;

const SETTINGS_COLUMNS = sql`name, ${RULE_SETTINGS_COLUMNS}, health_declaration AS "healthDeclaration"`;

export const findSettings = db => db.queryRow(sql`SELECT ${SETTINGS_COLUMNS} FROM settings`);

export const initializeSettings = (db, { timezone, country }) =>
    db.execute(sql`
        INSERT INTO settings (timezone, country) VALUES (${timezone}, ${country})
        ON CONFLICT DO NOTHING`);

export const updateSettings = (db, changes) =>
    db.queryRow(sql`
        UPDATE settings SET ${assignDefinedColumns({
            name: changes.name,
            timezone: changes.timezone,
            country: changes.country,
            cancel_lead_hours: changes.cancelLeadHours,
            auto_confirm: changes.autoConfirm,
            health_declaration: changes.healthDeclaration,
        })}
        RETURNING ${SETTINGS_COLUMNS}`);
