import { useController } from 'react-hook-form';
import ChoiceChips from '../ui/ChoiceChips';
import FieldFrame from './FieldFrame';

const ChoiceField = ({ name, label, options }) => {
    const { field, fieldState } = useController({ name });

    return (
        <FieldFrame label={label} error={fieldState.error}>
            <ChoiceChips
                label={label}
                options={options}
                selectedValue={field.value}
                onSelect={field.onChange}
            />
        </FieldFrame>
    );
};

export default ChoiceField;
