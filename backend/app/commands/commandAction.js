import { loadDatabaseUrl } from '../../config/environment.js';
import { connectDatabase } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrate.js';
import { systemClock } from '../clock.js';
import { loadSystemContext } from '../context.js';
import { createLogger } from '../logger.js';

/**
 * Adapts `runCommand(input, context)` to a Commander action that migrates and opens the database.
 * `input` holds the options, and the positional arguments as `args`.
 */
export const createCommandAction =
    runCommand =>
    async (...actionArguments) => {
        const command = actionArguments.at(-1);
        const databaseUrl = loadDatabaseUrl(process.env);
        const logger = createLogger('warn', process.stderr);
        await migrateDatabase(databaseUrl, logger);

        const db = connectDatabase(databaseUrl, logger);
        try {
            const context = await loadSystemContext({ db, clock: systemClock });
            await runCommand({ ...command.opts(), args: command.args }, context);
        } finally {
            await db.close();
        }
    };
