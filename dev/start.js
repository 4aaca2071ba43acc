import { DEMO_LOGINS, DEMO_PASSWORD, toDemoEmail } from '../backend/dev/demoGym/people.js';
import { startDevBackend } from '../backend/dev/devBackend.js';
import { startMailInboxPage } from '../backend/dev/mailInboxPage.js';
import { serveBrowserApp } from './browserApp.js';

const API_PORT = Number(process.env.PORT ?? 3000);
// A physical iPhone reaches the API over the network.
const API_HOST = process.argv.includes('--lan') ? '0.0.0.0' : '127.0.0.1';
const INBOX_PORT = API_PORT + 1;
const APP_PORT = 5173;

const printInstructions = ({ app, backend, inboxPage }) => {
    const logins = DEMO_LOGINS.map(
        ({ login, description }) => `  ${toDemoEmail(login).padEnd(22)}${description}`,
    );
    console.log(`
Kettlebook is running. Ctrl-C stops it and drops its database.

  App    ${app.url}
  Inbox  ${inboxPage.url}
  API    ${backend.url}

Sign in with the password ${DEMO_PASSWORD} as:
${logins.join('\n')}
`);
};

// Registered first, so that Ctrl-C during start-up still drops the database.
const shutdownSignal = new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, resolve);
    }
});

const services = {};
try {
    services.backend = await startDevBackend({ port: API_PORT, host: API_HOST });
    services.inboxPage = await startMailInboxPage(services.backend.messages, INBOX_PORT);
    services.app = await serveBrowserApp(services.backend.url, APP_PORT);
    printInstructions(services);
    await shutdownSignal;
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
for (const service of Object.values(services).reverse()) {
    await service.stop();
}
process.exit();
