import {
    allowBlank,
    capacityField,
    createEndDateField,
    dateField,
    endTimeField,
    idField,
    timeOfDayField,
    toInstant,
    windowTitleField,
} from '@kettlebook/domain';
import Joi from 'joi';
import { toEndTime } from './timeOfDay';

/** The form holds a date and gym-local times, where the API takes instants. */
export const groupWindowFormSchema = Joi.object({
    title: windowTitleField.required(),
    capacity: capacityField.required(),
    providerId: idField.allow(null),
    date: dateField.required(),
    startTime: timeOfDayField.required(),
    endTime: endTimeField.required(),
    repeatUntil: allowBlank(createEndDateField('date')),
});

export const createBlankWindowValues = date => ({
    title: '',
    capacity: '',
    providerId: null,
    date,
    startTime: '18:00',
    endTime: '19:00',
    repeatUntil: '',
});

export const toWindowValues = ({ title, capacity, providerId, start, end }, gymTime) => ({
    title,
    capacity,
    providerId,
    date: gymTime.toDate(start),
    startTime: gymTime.formatTime(start),
    endTime: toEndTime(gymTime.formatTime(end)),
});

export const toWindowVariables = ({ date, startTime, endTime, ...values }, timezone) => ({
    ...values,
    start: toInstant(date, startTime, timezone),
    end: toInstant(date, endTime, timezone),
});

/** The changed fields only. `start` and `end` go together, if the date or either time changed. */
export const toWindowChanges = ({ date, startTime, endTime }, changedValues, timezone) => {
    const isMoved = changedValues.date || changedValues.startTime || changedValues.endTime;
    return isMoved
        ? toWindowVariables({ ...changedValues, date, startTime, endTime }, timezone)
        : changedValues;
};
