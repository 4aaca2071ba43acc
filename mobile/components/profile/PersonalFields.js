import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import DateTimeField from '../forms/DateTimeField';
import PhoneField from '../forms/PhoneField';
import TextField from '../forms/TextField';

const TYPICAL_BIRTH_DATE = '1990-01-01';

/** @param {{isOwnProfile?: boolean}} props False stops the phone from offering its owner's details. */
const PersonalFields = ({ isDobOptional = false, isOwnProfile = true }) => {
    const { t } = useTranslation();
    const today = useToday();

    return (
        <>
            <TextField
                name="name"
                label={t('profile.name')}
                autoCapitalize="words"
                autoCorrect={false}
                autoComplete={isOwnProfile ? 'name' : 'off'}
            />
            <DateTimeField
                name="dob"
                label={t('profile.dob')}
                isOptional={isDobOptional}
                initialValue={TYPICAL_BIRTH_DATE}
                maxDate={today}
            />
            <PhoneField autoComplete={isOwnProfile ? 'tel' : 'off'} />
        </>
    );
};

export default PersonalFields;
