import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import Callout from '../ui/Callout';

/** For a member without an e-mail, whom no notification of a cancellation reaches. */
const PhoneCallout = ({ name, phone }) => {
    const { t } = useTranslation();
    const message = phone
        ? t('bookings.callMember', { name, phone: formatIncompletePhoneNumber(phone) })
        : t('bookings.unreachableMember', { name });

    return <Callout tone="warning" message={message} />;
};

export default PhoneCallout;
