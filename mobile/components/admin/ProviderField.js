import { useProviders } from '../../src/hooks/providers';
import ChoiceField from '../forms/ChoiceField';
import QueryContent from '../ui/QueryContent';

/** Chooses `providerId`. The last option, `nullLabel`, sets it to null. */
const ProviderField = ({ label, nullLabel }) => {
    const providersQuery = useProviders();

    return (
        <QueryContent query={providersQuery} skeletonRowCount={1}>
            {providers => (
                <ChoiceField
                    name="providerId"
                    label={label}
                    options={[
                        ...providers.map(({ id, name }) => ({ value: id, label: name })),
                        { value: null, label: nullLabel },
                    ]}
                />
            )}
        </QueryContent>
    );
};

export default ProviderField;
