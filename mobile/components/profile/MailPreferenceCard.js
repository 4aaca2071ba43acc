import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../src/hooks/profile';
import { useGym } from '../../src/hooks/useGym';
import CheckRow from '../forms/CheckRow';
import Card from '../ui/Card';

const MailPreferenceCard = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const updateProfile = useUpdateProfile();

    return (
        <Card>
            <CheckRow
                label={t('notifications.optionalMail')}
                hint={t('notifications.optionalMailHint')}
                isChecked={user.receivesOptionalMail}
                disabled={updateProfile.isDisabled || updateProfile.isPending}
                onChange={receivesOptionalMail => updateProfile.submit({ receivesOptionalMail })}
            />
        </Card>
    );
};

export default MailPreferenceCard;
