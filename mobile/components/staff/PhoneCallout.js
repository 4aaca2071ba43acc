import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/utils/formatting';
import Callout from '../ui/Callout';

const NO_BREAK_SPACE = '\u00a0';

const formatUnbrokenPhone = phone =>
    formatIncompletePhoneNumber(phone).replace(/ /g, NO_BREAK_SPACE);

const describeMember = ({ name, phone }) => joinDetails(name, phone && formatUnbrokenPhone(phone));

/** For members without an e-mail, who receive no notification of a cancellation. */
const PhoneCallout = ({ members }) => {
    const { t } = useTranslation();
    const lines = [t('bookings.noEmail'), ...members.map(describeMember)];

    return <Callout tone="warning" message={lines.join('\n')} />;
};

export default PhoneCallout;
