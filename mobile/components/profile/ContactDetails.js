import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../src/utils/formatting';
import DetailRow from '../ui/DetailRow';

const ContactDetails = ({ user }) => {
    const { t } = useTranslation();

    return (
        <>
            {user.email ? <DetailRow icon="email-outline" text={user.email} /> : null}
            {user.phone ? (
                <DetailRow icon="phone-outline" text={formatIncompletePhoneNumber(user.phone)} />
            ) : null}
            {user.dob ? (
                <DetailRow
                    icon="cake-variant-outline"
                    text={t('profile.bornOn', { date: formatDate(user.dob) })}
                />
            ) : null}
        </>
    );
};

export default ContactDetails;
