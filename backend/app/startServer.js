import { once } from 'node:events';
import { connectDatabase } from '../database/connection.js';
import { applyServerSessionSettings } from '../database/pool.js';
import { migrateDatabase } from '../database/migrate.js';
import { createApp } from './createApp.js';
import { closeHttpServer, createHttpServer } from './httpServer.js';
import { startWorker } from './jobs/worker.js';
import { startLiveServer } from './live/liveServer.js';

/**
 * Migrates the database, then starts the API, the live socket and the job worker.
 * @param {import('./context.js').Dependencies} injectedDependencies
 * @returns {Promise<{port: number, stop: () => Promise<void>}>} `stop` waits for work in flight.
 */
export const startServer = async injectedDependencies => {
    const { config, logger } = injectedDependencies;
    await migrateDatabase(config.databaseUrl, logger);

    const db = connectDatabase(config.databaseUrl, logger, applyServerSessionSettings);
    const dependencies = { ...injectedDependencies, db };
    const worker = startWorker(dependencies);
    const httpServer = createHttpServer(createApp(dependencies));
    const liveServer = await startLiveServer(httpServer, dependencies);
    await once(httpServer.listen(config.port, config.host), 'listening');

    const { port } = httpServer.address();
    logger.info({ port }, 'Server listening');

    const shutDown = async () => {
        await liveServer.stop();
        await closeHttpServer(httpServer);
        await worker.stop();
        await db.close();
    };
    let shutdownPromise;
    return { port, stop: () => (shutdownPromise ??= shutDown()) };
};
