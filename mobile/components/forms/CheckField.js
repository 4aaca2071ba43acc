import { useController } from 'react-hook-form';
import CheckRow from './CheckRow';

const CheckField = ({ name, ...rowProps }) => {
    const { field } = useController({ name });
    return <CheckRow {...rowProps} isChecked={field.value} onChange={field.onChange} />;
};

export default CheckField;
