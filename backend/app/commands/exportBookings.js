import {
    MAX_DATE,
    MIN_DATE,
    createEndDateField,
    dateField,
    formatInstant,
    getDateRangeInterval,
    toGymDate,
} from '@kettlebook/domain';
import Joi from 'joi';
import { validateInput } from '../errors.js';
import { streamBookings } from '../models/csvExports.js';
import { writeCsvFile } from './csvFile.js';
import { requireSettings } from './requireSettings.js';
import { formatCount, printLine } from './terminal.js';

const optionsSchema = Joi.object({
    from: dateField.default(MIN_DATE),
    to: createEndDateField('from').default(MAX_DATE),
}).unknown();

const createColumns = timezone => ({
    Date: booking => toGymDate(booking.start, timezone),
    Start: booking => formatInstant(booking.start, timezone, 'HH:mm'),
    End: booking => formatInstant(booking.end, timezone, 'HH:mm'),
    Member: booking => booking.memberName,
    'Member number': booking => booking.memberNo,
    Provider: booking => booking.providerName,
    Type: booking => (booking.type === 'group' ? 'group' : 'one-to-one'),
    'Group window': booking => booking.title,
    Status: booking => booking.status.replace('_', '-'),
    'Credit returned': booking => (booking.creditRestored ? 'yes' : 'no'),
    'Cancellation reason': booking => booking.cancelReason,
});

export const exportBookings = async ({ args: [filePath], ...options }, context) => {
    const { timezone } = requireSettings(context);
    const { from, to } = validateInput(optionsSchema, options);
    const interval = getDateRangeInterval(from, to, timezone);
    const rowCount = await context.db.runTransaction(db =>
        writeCsvFile(filePath, streamBookings(db, interval), createColumns(timezone)),
    );
    printLine(`Wrote ${formatCount(rowCount, 'booking')} to ${filePath}.`);
};
