import { useProviders } from '../../src/hooks/providers';
import ChoiceField from '../forms/ChoiceField';
import SelectField from '../forms/SelectField';
import QueryContent from '../ui/QueryContent';

const MAX_CHIP_COUNT = 6;

/** Chooses `providerId`. The last option, `nullLabel`, sets it to null. */
const ProviderField = ({ label, nullLabel }) => {
    const providersQuery = useProviders();

    const renderField = providers => {
        const Field = providers.length > MAX_CHIP_COUNT ? SelectField : ChoiceField;
        const options = [
            ...providers.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: nullLabel },
        ];
        return <Field name="providerId" label={label} options={options} />;
    };

    return (
        <QueryContent query={providersQuery} skeletonRowCount={1}>
            {renderField}
        </QueryContent>
    );
};

export default ProviderField;
