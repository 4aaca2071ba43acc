import { adjustCreditBatchSchema } from '@kettlebook/domain';
import Joi from 'joi';

export const ADJUSTMENT_DIRECTIONS = ['add', 'remove'];

/** The form holds `delta` without its sign, because iOS's numeric keypad has no minus key. */
export const createAdjustmentFormSchema = ({ remaining }) =>
    adjustCreditBatchSchema.keys({
        direction: Joi.string().valid(...ADJUSTMENT_DIRECTIONS),
        delta: adjustCreditBatchSchema
            .extract('delta')
            .empty('')
            .min(0)
            .when('direction', { is: 'remove', then: Joi.number().max(remaining) }),
    });

export const toAdjustmentVariables = ({ id, direction, delta, reason }, changedValues) => ({
    id,
    delta: direction === 'remove' ? -delta : delta,
    validUntil: changedValues.validUntil,
    reason,
});
