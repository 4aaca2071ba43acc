import { toNestErrors } from '@hookform/resolvers';
import { toFieldErrors, toGymDate } from '@kettlebook/domain';
import { useContext, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { toServerTime } from '../store/clockStore';
import { GymContext } from './useGym';

// The Joi resolver of @hookform/resolvers drops each error's `limit`, which the messages need.
const createResolver = (schema, settings) => (values, context, options) => {
    const { value, error } = schema.validate(values, {
        abortEarly: false,
        context: settings && {
            country: settings.country,
            today: toGymDate(toServerTime(Date.now()), settings.timezone),
        },
    });
    return error
        ? { values: {}, errors: toNestErrors(toFieldErrors(error), options) }
        : { values: value, errors: {} };
};

/** A react-hook-form form that a schema from @kettlebook/domain validates. */
export const useSchemaForm = ({ schema, defaultValues }) => {
    const settings = useContext(GymContext)?.settings;
    return useForm({ defaultValues, resolver: createResolver(schema, settings) });
};

/**
 * A form that submits to `mutation`. The server's field errors appear beside their fields, any other
 * failure is returned as `submitError`, and the values are kept in both cases.
 * @param {object} options
 * @param {import('./useApiMutation').ApiMutation} options.mutation
 * @param {(allValues: object, changedValues: object) => ?object | Promise<?object>} [options.toVariables]
 *   Null cancels. An edit sends `changedValues`, so that it does not undo someone else's changes.
 * @param {Record<string, string>} [options.formFieldsByApiField] For fields whose names differ.
 */
export const useApiForm = ({
    schema,
    defaultValues,
    mutation,
    toVariables = values => values,
    formFieldsByApiField = {},
    onSuccess,
    onInvalid,
}) => {
    const form = useSchemaForm({ schema, defaultValues });
    const { dirtyFields } = form.formState;
    const [submitError, setSubmitError] = useState(null);
    const isSavedRef = useRef(false);

    const handleSuccess = (result, variables) => {
        isSavedRef.current = true;
        onSuccess?.(result, variables);
    };

    const handleError = error => {
        const fieldErrors = Object.entries(error.details?.fields ?? {})
            .map(([name, fieldError]) => [formFieldsByApiField[name] ?? name, fieldError])
            .filter(([name]) => form.getValues(name) !== undefined);
        fieldErrors.forEach(([name, fieldError]) =>
            form.setError(name, fieldError, { shouldFocus: true }),
        );
        if (fieldErrors.length === 0) {
            setSubmitError(error);
        }
    };

    const submit = form.handleSubmit(async values => {
        setSubmitError(null);
        const changedValues = Object.fromEntries(
            Object.entries(values).filter(([name]) => dirtyFields[name]),
        );
        const variables = await toVariables(values, changedValues);
        if (variables) {
            await mutation.submit(variables, { onSuccess: handleSuccess, onError: handleError });
        }
    }, onInvalid);

    return { ...form, mutation, submit, submitError, isSavedRef };
};
