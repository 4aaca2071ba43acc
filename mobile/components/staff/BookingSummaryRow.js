import { needsRearranging } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { joinDetails } from '../../src/utils/formatting';
import BookingStatusPill from '../booking/BookingStatusPill';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import UserAvatar from '../ui/UserAvatar';

/** A booking as employees see it: the member first. */
const BookingSummaryRow = ({ booking, showsDate = true }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const now = useNow();

    return (
        <Row>
            <UserAvatar user={booking.member} size={44} />
            <Column gap={2} fill>
                <Row gap={4} justify="space-between" wrap>
                    <AppText variant="labelMedium" color="muted">
                        {showsDate
                            ? gymTime.formatDateTime(booking.start)
                            : gymTime.formatTimeRange(booking)}
                    </AppText>
                    <BookingStatusPill status={booking.status} />
                </Row>
                <AppText variant="titleMedium">{booking.member.name}</AppText>
                <AppText variant="bodySmall" color="muted">
                    {joinDetails(
                        booking.title ?? t('sessions.type.trainer'),
                        booking.provider?.name,
                    )}
                </AppText>
                {needsRearranging(booking, now) && (
                    <AppText variant="labelMedium" color="warning">
                        {t('bookings.suspended')}
                    </AppText>
                )}
            </Column>
        </Row>
    );
};

export default BookingSummaryRow;
