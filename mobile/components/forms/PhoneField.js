import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import MaskInput from 'react-native-mask-input';
import { useGym } from '../../src/hooks/useGym';
import TextField from './TextField';

// Derived from the typed digits, because a fixed mask fits only one country's numbers.
const createMask = (text, country) =>
    Array.from(formatIncompletePhoneNumber(text, country), character =>
        /\d/.test(character) ? /\d/ : character,
    );

const PhoneField = props => {
    const { t } = useTranslation();
    const { country } = useGym().settings;
    const renderInput = inputProps => (
        <MaskInput {...inputProps} mask={(text = '') => createMask(text, country)} />
    );

    return (
        <TextField
            name="phone"
            label={t('profile.phone')}
            inputMode="tel"

            render={renderInput}
            {...props}
        />
    );
};

export default PhoneField;
