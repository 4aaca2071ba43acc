import { systemClock } from '../app/clock.js';
import { createLogger } from '../app/logger.js';
import { createSmtpMailer } from '../app/mail/smtpMailer.js';
import { startServer } from '../app/startServer.js';
import { loadConfig } from '../config/environment.js';
import { seedDemoGym } from './demoGym/index.js';
import { createLocalEnvironment } from './environment.js';
import { startMailInbox } from './mailInbox.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/** The backend's dev entry: the demo gym in a temporary database, with mail sent to a local inbox. */
export const startDevBackend = async ({ port, host = '127.0.0.1', clock = systemClock }) => {
    const database = await createTemporaryDatabase('dev');
    const inbox = await startMailInbox();
    const config = loadConfig({
        ...createLocalEnvironment({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl }),
        HOST: host,
        PORT: port,
        PUBLIC_URL: `http://localhost:${port}`,
    });
    const dependencies = {
        config,
        clock,
        logger: createLogger('warn'),
        mailer: createSmtpMailer(config),
    };

    let server;
    const stop = async () => {
        await server?.stop();
        await inbox.stop();
        await database.drop();
    };
    try {
        await seedDemoGym(dependencies);
        server = await startServer(dependencies);
    } catch (error) {
        await stop();
        throw error;
    }
    return { url: `http://127.0.0.1:${server.port}`, messages: inbox.messages, stop };
};
