import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useGym } from '../../src/hooks/useGym';
import { formatDate } from '../../src/utils/formatting';
import { getSessionSubtitle, getSessionTitle } from '../../src/utils/sessionText';
import Column from '../ui/Column';
import DetailRow from '../ui/DetailRow';
import IconBadge from '../ui/IconBadge';
import ItemSummary from '../ui/ItemSummary';
import UserAvatar from '../ui/UserAvatar';
import BookingStatusPill from './BookingStatusPill';

/** Who and when, for a booking, a group window or a selected slot. */
const SessionSummary = ({ session }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    return (
        <Column>
            <ItemSummary
                leading={
                    session.title ? (
                        <IconBadge icon="account-group-outline" />
                    ) : (
                        <UserAvatar user={session.provider} />
                    )
                }
                title={getSessionTitle(session)}
                subtitle={getSessionSubtitle(session, t)}
            />
            <Divider />
            <DetailRow
                icon="calendar-outline"
                text={formatDate(gymTime.toDate(session.start), 'dddd D MMMM YYYY')}
            />
            <DetailRow
                icon="clock-outline"
                text={gymTime.formatTimeRange(session)}
                trailing={session.status && <BookingStatusPill status={session.status} />}
            />
        </Column>
    );
};

export default SessionSummary;
