import { toGymDate } from '@kettlebook/domain';
import { notifyListeners } from './models/liveEvents.js';
import { findSettings } from './models/settings.js';

/**
 * @typedef {object} Dependencies What an entry point injects.
 * @property {import('../config/environment.js').Config} config
 * @property {import('./clock.js').Clock} clock
 * @property {import('./mail/smtpMailer.js').Mailer} mailer
 * @property {import('pino').Logger} logger
 *
 * @typedef {{id: string, role: string, onboarded: boolean, sessionId: string}} Caller
 *
 * @typedef {object} Context The last argument of every controller, service, job and command.
 * @property {import('../database/connection.js').Queryable} db
 * @property {import('../config/environment.js').Config} config
 * @property {Date} now Read once, so that every rule in a request sees the same time.
 * @property {?Caller} caller Null outside a signed-in request.
 * @property {import('@kettlebook/domain/records.js').Settings} [settings] Absent on public
 *   routes. A request has only the fields of RULE_SETTINGS_COLUMNS.
 * @property {import('@kettlebook/domain').CalendarDate} [today] Absent on public routes.
 * @property {(envelope: import('./live/events.js').Envelope) => void} [publish] Only in a
 *   transaction. The envelope is sent when it commits.
 */

/** @returns {Context} */
export const createContext = ({ db, config }, { now, caller = null, settings }) => ({
    db,
    config,
    now,
    caller,
    settings,
    today: settings && toGymDate(now, settings.timezone),
});

/** The context of a job or console command. */
export const loadSystemContext = async dependencies =>
    createContext(dependencies, {
        now: dependencies.clock.getTime(),
        settings: await findSettings(dependencies.db),
    });

/** Calls `work` with a copy of `context` whose `db` is one transaction and which can `publish`. */
export const runInTransaction = (context, work) =>
    context.db.runTransaction(async db => {
        const envelopes = [];
        const result = await work({
            ...context,
            db,
            publish: envelope => envelopes.push(envelope),
        });
        if (envelopes.length > 0) {
            await notifyListeners(db, envelopes);
        }
        return result;
    });
