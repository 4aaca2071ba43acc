import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { getSessionSubtitle, getSessionTitle } from '../../src/utils/sessionText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import BookingStatusPill from './BookingStatusPill';
import DateBadge from './DateBadge';

/** A member's session in a list. `pill` replaces the booking status. */
const SessionCard = ({ session, pill, onPress, children }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    return (
        <Card onPress={onPress}>
            <Row>
                <DateBadge
                    date={gymTime.toDate(session.start)}
                    tone={session.status === 'cancelled' ? 'muted' : 'primary'}
                />
                <Column gap={2} fill>
                    <Row gap={4} justify="space-between" wrap>
                        <AppText variant="labelMedium" color="muted">
                            {gymTime.formatTimeRange(session)}
                        </AppText>
                        {pill ?? <BookingStatusPill status={session.status} />}
                    </Row>
                    <AppText variant="titleMedium">{getSessionTitle(session)}</AppText>
                    <AppText variant="bodySmall" color="muted">
                        {getSessionSubtitle(session, t)}
                    </AppText>
                </Column>
            </Row>
            {children}
        </Card>
    );
};

export default SessionCard;
