import { moveTermEndDate } from '@kettlebook/domain';
import { useFormContext } from 'react-hook-form';
import DateTimeField from './DateTimeField';

/** A date that moves the field `endName` along with it, until the user picks that one themself. */
const StartDateField = ({ endName, ...fieldProps }) => {
    const { getFieldState, getValues, setValue } = useFormContext();

    const moveEndDate = (newStartDate, startDate) => {
        if (!getFieldState(endName).isTouched) {
            const term = { startDate, endDate: getValues(endName) };
            setValue(endName, moveTermEndDate(term, newStartDate), { shouldDirty: true });
        }
    };

    return <DateTimeField {...fieldProps} onChange={moveEndDate} />;
};

export default StartDateField;
