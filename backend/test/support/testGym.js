import sql, { raw } from 'sql-template-tag';
import { createLogger } from '../../app/logger.js';
import { createSmtpMailer } from '../../app/mail/smtpMailer.js';
import { initializeSettings } from '../../app/models/settings.js';
import { startServer } from '../../app/startServer.js';
import { loadConfig } from '../../config/environment.js';
import { connectDatabase } from '../../database/connection.js';
import { createLocalEnvironment } from '../../dev/environment.js';
import { startMailInbox } from '../../dev/mailInbox.js';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.js';
import { createApiClient } from './apiClient.js';
import { createMailReader } from './mailReader.js';
import { createRecordFactories } from './recordFactories.js';
import { createUserFactories } from './userFactories.js';

/** A Monday. Europe/London is at UTC until 2027-03-28, so gym times equal UTC times. */
const DEFAULT_TIME = '2027-03-01T08:00:00Z';

const createFakeClock = () => {
    let currentTime = new Date(DEFAULT_TIME);
    return {
        getTime: () => currentTime,
        setTime: instant => {
            currentTime = new Date(instant);
        },
    };
};

// Much faster than TRUNCATE on small tables. Foreign keys are checked after the whole statement.
const deleteAllRows = async db => {
    const { deletions } = await db.queryRow(sql`
        SELECT string_agg(format('%1$s_rows AS (DELETE FROM %1$I)', tablename), ', ') AS deletions
        FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`);
    await db.execute(sql`WITH ${raw(deletions)} SELECT`);
};

/**
 * The real server on a temporary database, with a real SMTP inbox and a clock that only `setTime`
 * moves. Call `reset` before each test.
 */
export const startTestGym = async ({ logger = createLogger('error') } = {}) => {
    const database = await createTemporaryDatabase('test');
    const inbox = await startMailInbox();
    const environment = createLocalEnvironment({
        databaseUrl: database.url,
        smtpUrl: inbox.smtpUrl,
    });
    const config = loadConfig(environment);
    const clock = createFakeClock();
    const dependencies = { config, clock, logger, mailer: createSmtpMailer(config) };
    const server = await startServer(dependencies);
    const db = connectDatabase(database.url, logger);
    const url = `http://127.0.0.1:${server.port}`;

    const mailReader = createMailReader(db, inbox);

    const gym = {
        url,
        db,
        database,
        dependencies,
        environment,
        inbox,
        clock,
        anonymous: createApiClient(url),
        ...mailReader,
        deleteAllRows: () => deleteAllRows(db),

        /** Leaves only the settings and one general Staff user, `gym.staff`. */
        reset: async ({ timezone = 'Europe/London', country = 'GB', now = DEFAULT_TIME } = {}) => {
            await mailReader.waitForJobs();
            await deleteAllRows(db);
            await initializeSettings(db, { timezone, country });
            inbox.messages.length = 0;
            clock.setTime(now);
            gym.staff = await gym.createFirstStaff();
        },

        stop: async () => {
            await server.stop();
            await db.close();
            await inbox.stop();
            await database.drop();
        },
    };
    return Object.assign(gym, createUserFactories(gym), createRecordFactories(gym));
};
