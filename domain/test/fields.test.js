import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import * as fields from '../schemas/fields.js';

const validateField = (fieldName, input) =>
    fields[fieldName].validate(input, { context: { country: 'GB' } });
const formatInput = input => inspect(input, { maxStringLength: 40 });

for (const [fieldName, input, expected] of [
    ['emailField', ' Ana@Example.com ', 'ana@example.com'],
    ['phoneField', '07700 900123', '+447700900123'],
    ['phoneField', '+1 (415) 555-0134', '+14155550134'],
    ['phoneField', '+1 111 111 1111', '+11111111111'],
    ['newPasswordField', ' spaces ', ' spaces '],
    ['newPasswordField', 'x'.repeat(128), 'x'.repeat(128)],
    ['verificationCodeField', '0012 3456', '00123456'],
    ['dateField', '2028-02-29', '2028-02-29'],
    ['instantField', '2027-03-03T11:00:00+01:00', new Date('2027-03-03T10:00:00Z')],
    ['timeOfDayField', '24:00', '24:00'],
    ['timezoneField', 'europe/london', 'Europe/London'],
    ['countryField', 'gb', 'GB'],
]) {
    test(`${fieldName} accepts ${formatInput(input)}`, () => {
        assert.deepEqual(validateField(fieldName, input), { value: expected });
    });
}

for (const [fieldName, input, expectedType] of [
    ['emailField', 'ana@', 'string.email'],
    ['phoneField', '123', 'phone.invalid'],
    ['newPasswordField', 'x'.repeat(7), 'string.min'],
    ['newPasswordField', 'x'.repeat(129), 'string.max'],
    ['verificationCodeField', '1234567', 'code.format'],
    ['verificationCodeField', '1234567a', 'code.format'],
    ['dateField', '2027-02-29', 'date.invalid'],
    ['dateField', '2027-03-01T00:00:00Z', 'date.invalid'],
    ['instantField', '2027-03-03T10:00:00', 'instant.invalid'],
    ['instantField', '2027-02-30T10:00:00Z', 'instant.invalid'],
    ['timeOfDayField', '24:01', 'time.invalid'],
    ['timeOfDayField', '9:00', 'time.invalid'],
    ['timezoneField', 'Europe/Atlantis', 'timezone.invalid'],
    ['countryField', 'UK', 'country.invalid'],
    ['reasonField', '   ', 'string.empty'],
    ['reasonField', 'a\0b', 'text.nul'],
]) {
    test(`${fieldName} rejects ${formatInput(input)} as ${expectedType}`, () => {
        assert.equal(validateField(fieldName, input).error?.details[0].type, expectedType);
    });
}
