import { program } from 'commander';
import { changeEmail, createAccount, createStaff } from './app/commands/accounts.js';
import { createCommandAction } from './app/commands/commandAction.js';

program.name('npm run console --').description('Administers the database at DATABASE_URL.');

program
    .command('create-staff')
    .description("create a general Staff account and set the gym's timezone and country")
    .requiredOption('--email <address>')
    .requiredOption('--name <name>')
    .requiredOption('--timezone <zone>', 'an IANA timezone, such as Europe/London')
    .requiredOption('--country <code>', 'a two-letter country code, such as GB')
    .action(createCommandAction(createStaff));

program
    .command('create-account')
    .description('create a sign-in that has no profile yet')
    .requiredOption('--email <address>')
    .action(createCommandAction(createAccount));

program
    .command('change-email')
    .description("change an account's e-mail when its owner has lost access to it")
    .requiredOption('--email <address>')
    .requiredOption('--new-email <address>')
    .action(createCommandAction(changeEmail));

try {
    await program.parseAsync();
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
