import {
    createEndDateField,
    dateField,
    endTimeField,
    idField,
    timeOfDayField,
    toInstant,
} from '@kettlebook/domain';
import Joi from 'joi';

/** The form holds dates and gym-local times, where the API takes instants. */
export const timeOffFormSchema = Joi.object({
    providerId: idField.allow(null),
    startDate: dateField.required(),
    endDate: createEndDateField('startDate').required(),
    startTime: timeOfDayField.required(),
    endTime: Joi.when('endDate', {
        is: Joi.ref('startDate'),
        then: endTimeField,
        otherwise: timeOfDayField,
    }),
});

export const toTimeOffVariables = (
    { providerId, startDate, startTime, endDate, endTime },
    timezone,
) => ({
    providerId,
    start: toInstant(startDate, startTime, timezone),
    end: toInstant(endDate, endTime, timezone),
});
