import Joi from 'joi';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import moment from 'moment-timezone';
import { DATE_FORMAT, countDays, isCalendarDate } from '../gymTime.js';

/**
 * Pass as Joi's `context` option when a schema includes a phone number or a date of birth.
 * @typedef {{country: string, today: import('../gymTime.js').CalendarDate}} ValidationContext
 */

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const VERIFICATION_CODE_LENGTH = 8;
const MAX_PAGE = 100000;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const isValidDate = value => isCalendarDate(value) && MIN_DATE <= value && value <= MAX_DATE;

/** Adds a predicate to `schema`. Its failure has the Joi error type `type`, which the app translates. */
export const addRule = (schema, { type, message, isValid }) =>
    schema
        .custom((value, helpers) => {
            const scope = { siblings: helpers.state.ancestors[0], context: helpers.prefs.context };
            return isValid(value, scope) ? value : helpers.error(type);
        })
        .message({ [type]: `{{#label}} ${message}` });

// PostgreSQL's text type cannot store U+0000.
const storableString = addRule(Joi.string().trim(), {
    type: 'text.nul',
    message: 'must not contain a NUL character',
    isValid: value => !value.includes('\0'),
});

export const createTextField = maxLength => storableString.max(maxLength);

/** A form submits an empty input as '', and the API stores it as null. */
export const allowBlank = schema =>
    Joi.alternatives().conditional(Joi.string().trim().valid('', null), {
        then: Joi.any().custom(() => null),
        otherwise: schema,
    });

export const idField = Joi.string().lowercase().guid({ separator: '-', wrapper: false });

export const pageField = Joi.number().integer().min(1).max(MAX_PAGE).default(1);

export const versionField = Joi.number().integer().min(1);

export const emailField = createTextField(254).lowercase().email({ tlds: false });

export const currentPasswordField = Joi.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordField = currentPasswordField.min(MIN_PASSWORD_LENGTH);

export const verificationCodeField = addRule(Joi.string().replace(/[\s-]/g, ''), {
    type: 'code.format',
    message: `must be ${VERIFICATION_CODE_LENGTH} digits`,
    isValid: value => /^\d+$/.test(value) && value.length === VERIFICATION_CODE_LENGTH,
});

/** Converts to E.164. A number without `+` is parsed in the context's country. */
export const phoneField = createTextField(40)
    .custom((value, helpers) => {
        const phoneNumber = parsePhoneNumberFromString(value, helpers.prefs.context.country);
        return phoneNumber?.isPossible() ? phoneNumber.number : helpers.error('phone.invalid');
    })
    .message({ 'phone.invalid': '{{#label}} must be a phone number of a possible length' });

export const dateField = addRule(Joi.string().trim(), {
    type: 'date.invalid',
    message: `must be a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`,
    isValid: isValidDate,
});

export const pastDateField = addRule(dateField, {
    type: 'date.future',
    message: 'must not be in the future',
    isValid: (value, { context }) => value <= context.today,
});

/** The inclusive end of a date range that starts at the sibling field `startKey`. */
export const createEndDateField = (startKey, maxDayCount = Infinity) =>
    dateField
        .custom((endDate, helpers) => {
            const startDate = helpers.state.ancestors[0][startKey];
            // NaN if either date is invalid, which that field reports itself.
            const dayCount = typeof startDate === 'string' ? countDays(startDate, endDate) : NaN;
            if (dayCount < 1) {
                return helpers.error('date.order');
            }
            return dayCount > maxDayCount
                ? helpers.error('date.range', { limit: maxDayCount })
                : endDate;
        })
        .message({
            'date.order': `{{#label}} must not be before "${startKey}"`,
            'date.range': `{{#label}} must be within {{#limit}} days of "${startKey}"`,
        });

/** Converts to a Date. The offset is required, because the process timezone is not the gym's. */
export const instantField = Joi.string()
    .custom((value, helpers) => {
        const isValid =
            INSTANT_PATTERN.test(value) &&
            isValidDate(value.slice(0, DATE_FORMAT.length)) &&
            !Number.isNaN(Date.parse(value));
        return isValid ? new Date(value) : helpers.error('instant.invalid');
    })
    .message({ 'instant.invalid': '{{#label}} must be an ISO 8601 instant with a UTC offset' });

export const endInstantField = addRule(instantField, {
    type: 'time.order',
    message: 'must be after "start"',
    isValid: (value, { siblings }) => !(siblings.start instanceof Date) || siblings.start < value,
});

export const timeOfDayField = addRule(Joi.string().trim(), {
    type: 'time.invalid',
    message: 'must be an HH:mm time from 00:00 to 24:00',
    isValid: value => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value),
});

/** Converts to the IANA spelling, so `europe/london` becomes `Europe/London`. */
export const timezoneField = createTextField(64)
    .custom(
        (value, helpers) =>
            moment.tz.names().find(name => name.toLowerCase() === value.toLowerCase()) ??
            helpers.error('timezone.invalid'),
    )
    .message({ 'timezone.invalid': '{{#label}} must be an IANA timezone such as Europe/London' });

export const countryField = addRule(Joi.string().trim().uppercase(), {
    type: 'country.invalid',
    message: 'must be an ISO 3166-1 alpha-2 country code such as GB',
    isValid: value => isSupportedCountry(value),
});

export const reasonField = createTextField(500);

/** What to do with the bookings that an AFFECTS_BOOKINGS error listed. */
export const affectedField = Joi.string().valid('cancel', 'keep');
