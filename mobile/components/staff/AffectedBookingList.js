import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { joinDetails } from '../../src/utils/formatting';
import { getSessionTitle } from '../../src/utils/sessionText';
import AppText from '../ui/AppText';
import DetailRow from '../ui/DetailRow';
import PhoneCallout from './PhoneCallout';

const MAX_LISTED_COUNT = 30;

const AffectedBookingList = ({ bookings, membersWithoutEmail }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const unlistedCount = bookings.length - MAX_LISTED_COUNT;

    return (
        <>
            {membersWithoutEmail.length > 0 && <PhoneCallout members={membersWithoutEmail} />}
            {bookings.slice(0, MAX_LISTED_COUNT).map(booking => (
                <DetailRow
                    key={booking.id}
                    icon="account-outline"
                    text={booking.member.name}
                    caption={joinDetails(
                        gymTime.formatDateTime(booking.start),
                        getSessionTitle(booking),
                    )}
                />
            ))}
            {unlistedCount > 0 && (
                <AppText color="muted">{t('affected.more', { number: unlistedCount })}</AppText>
            )}
        </>
    );
};

export default AffectedBookingList;
