import { useController } from 'react-hook-form';
import { formatSignedNumber } from '../../src/utils/formatting';
import Stepper from '../ui/Stepper';
import FieldFrame from './FieldFrame';

/** A signed integer. Buttons rather than a keypad, because iOS's numeric keypad has no minus key. */
const StepperField = ({ name, label, minValue }) => {
    const { field, fieldState } = useController({ name });
    const { value, onChange } = field;

    return (
        <FieldFrame label={label} error={fieldState.error}>
            <Stepper
                value={value}
                text={value === 0 ? value : formatSignedNumber(value)}
                minValue={minValue}
                onChange={onChange}
            />
        </FieldFrame>
    );
};

export default StepperField;
