import { systemClock } from './app/clock.js';
import { createLogger } from './app/logger.js';
import { createSmtpMailer } from './app/mail/smtpMailer.js';
import { startServer } from './app/startServer.js';
import { loadConfig } from './config/environment.js';

try {
    const config = loadConfig(process.env);
    const server = await startServer({
        config,
        clock: systemClock,
        logger: createLogger(config.logLevel),
        mailer: createSmtpMailer(config),
    });
    process.on('SIGINT', server.stop);
    process.on('SIGTERM', server.stop);
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
