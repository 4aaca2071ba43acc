import { HOUR_MS, formatInstant } from '@kettlebook/domain';
import Joi from 'joi';
import { runInTransaction } from '../context.js';
import { validateInput } from '../errors.js';
import { lockInvitations, scheduleInvitations } from '../models/invitations.js';
import { enqueueBulkJobs } from '../models/jobs.js';
import { requireSettings } from './requireSettings.js';
import { formatCount, printLine } from './terminal.js';

export const DEFAULT_INVITATIONS_PER_HOUR = 300;
const MAX_INVITATIONS_PER_HOUR = 36000;

const countField = Joi.number().integer().min(1);
const optionsSchema = Joi.object({
    perHour: countField.max(MAX_INVITATIONS_PER_HOUR).required().label('--per-hour'),
    limit: countField.label('--limit'),
}).unknown();

export const sendInvitations = async (input, context) => {
    const { timezone } = requireSettings(context);
    const { perHour, limit } = validateInput(optionsSchema, input);

    const jobs = await runInTransaction(context, async ({ db, now }) => {
        await lockInvitations(db);
        const invitations = await scheduleInvitations(db, {
            now,
            intervalMs: HOUR_MS / perHour,
            limit,
        });
        const invitationJobs = invitations.map(({ userId, sendAt }) => ({
            payload: { userId },
            runAt: sendAt,
        }));
        if (invitationJobs.length > 0) {
            await enqueueBulkJobs(db, 'sendInvitation', invitationJobs);
        }
        return invitationJobs;
    });

    if (jobs.length === 0) {
        printLine('No imported member is waiting for an invitation.');
        return;
    }
    const endTime = formatInstant(jobs.at(-1).runAt, timezone, 'D MMMM YYYY [at] HH:mm');
    printLine(`Queued ${formatCount(jobs.length, 'invitation')}, at ${perHour} an hour.`);
    printLine(`Keep the server running: it sends the last one on ${endTime}.`);
};
