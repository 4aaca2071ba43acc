import { DATE_ORDERS } from '@kettlebook/domain/dateSpellings.js';
import { Option, program } from 'commander';
import { changeEmail, createAccount, createStaff } from './app/commands/accounts.js';
import { createCommandAction } from './app/commands/commandAction.js';
import { exportBookings } from './app/commands/exportBookings.js';
import { exportMembers } from './app/commands/exportMembers.js';
import { DEFAULT_INVITATIONS_PER_HOUR, sendInvitations } from './app/commands/invitations.js';
import { importMembers } from './app/commands/memberImport/importMembers.js';
import { printError } from './app/commands/terminal.js';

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

program
    .command('import-members')
    .description('import members, memberships and opening credits; a dry run without --apply')
    .argument('<file>', 'a CSV file in UTF-8')
    .option('--apply', 'save the rows')
    .addOption(
        new Option(
            '--date-order <order>',
            'whether 03/04/1990 has the day or the month first',
        ).choices(DATE_ORDERS),
    )
    .action(createCommandAction(importMembers));

program
    .command('send-invitations')
    .description('queue one invitation for each imported member; the running server sends them')
    .option('--per-hour <count>', 'the sending rate', DEFAULT_INVITATIONS_PER_HOUR)
    .option('--limit <count>', 'invite at most this many members now')
    .action(createCommandAction(sendInvitations));

program
    .command('export-members')
    .description('write the members, with their current membership and credits, as CSV')
    .argument('<file>', 'the file to create')
    .action(createCommandAction(exportMembers));

program
    .command('export-bookings')
    .description('write the bookings as CSV')
    .argument('<file>', 'the file to create')
    .option('--from <date>', 'the first session date, as YYYY-MM-DD')
    .option('--to <date>', 'the last session date, as YYYY-MM-DD')
    .action(createCommandAction(exportBookings));

try {
    await program.parseAsync();
} catch (error) {
    printError(error.message);
    process.exitCode = 1;
}
