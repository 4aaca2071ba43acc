import { getStatusChangeError } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import AppButton from '../ui/AppButton';
import Row from '../ui/Row';
import BookingStatusButton from './BookingStatusButton';

const TARGET_STATUSES = ['confirmed', 'attended', 'no_show'];

/** The actions that the booking allows now, or nothing. */
const StaffBookingActions = ({ booking, style }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const isOffline = useIsOffline();

    if (getStatusChangeError(booking, 'cancelled', now)) {
        return null;
    }
    return (
        <Row gap={0} wrap style={style}>
            {TARGET_STATUSES.filter(status => !getStatusChangeError(booking, status, now)).map(
                status => (
                    <BookingStatusButton
                        key={status}
                        booking={booking}
                        status={status}
                        style={styles.button}
                    />
                ),
            )}
            <AppButton
                variant="text"
                isCompact
                isDestructive
                label={t('bookings.cancel')}
                disabled={isOffline}
                onPress={() => navigation.navigate('CancelBooking', { booking })}
                style={styles.button}
            />
        </Row>
    );
};

// Spare width pads the buttons, so that three also fit one line at 320 points.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default StaffBookingActions;
